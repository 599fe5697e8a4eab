import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../stores/AppContext';
import { useOverlays } from '../../common/hooks/useOverlays';

/** Returns `{ confirmDeletion, deleteScan }`. `confirmDeletion` resolves to the user's answer. */
export function useDeleteScan() {
  const { t } = useTranslation();
  const { confirmAction } = useOverlays();
  const deleteScan = useAppStore('scans', (state) => state.deleteScan);

  const confirmDeletion = () =>
    confirmAction({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common.delete'),
    });

  return { confirmDeletion, deleteScan };
}
