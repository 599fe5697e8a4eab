import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { syncReminders } from '../../../services/notifications/syncReminders';
import { useRestartApp, useServices, useStores } from '../../../stores/AppContext';
import { useOverlays } from '../../common/hooks/useOverlays';

// A subscriber stays one even while the store is unreachable.
const KEPT_DOCUMENT_NAMES = ['entitlement'];

export function useDeleteAllData() {
  const { t } = useTranslation();
  const { notifier, photoFiles } = useServices();
  const { storage } = useStores();
  const restartApp = useRestartApp();
  const { confirmAction, showToast } = useOverlays();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAllData() {
    await syncReminders(notifier, []);
    await photoFiles.deleteAllPhotos();
    // Last, because the stores ignore every write after it.
    storage.getState().deleteAllDocuments(KEPT_DOCUMENT_NAMES);
  }

  async function requestDeletion() {
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAll.title'),
      message: t('settings.deleteAll.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await deleteAllData();
      restartApp();
    } catch {
      setIsDeleting(false);
      showToast({ tone: 'danger', message: t('settings.deleteAll.failed') });
    }
  }

  return { isDeleting, requestDeletion };
}
