import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseAlternative } from '../../../domain/scan/alternatives';
import { useAppStore, useServices } from '../../../stores/AppContext';
import { useAskAssistant } from '../../assistant/hooks/useAskAssistant';
import { useDeleteScan } from '../../history/hooks/useDeleteScan';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useProfile } from '../../common/hooks/useProfile';
import { useScanAdvice } from './useScanAdvice';

/** A scan that was already saved when it was opened is read-only. */
export function useResult(scan) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoFiles } = useServices();
  const profile = useProfile();
  const { showDialog, showToast } = useOverlays();
  const updateScan = useAppStore('scans', (state) => state.updateRecord);
  const { confirmDeletion, deleteScan } = useDeleteScan();
  const askAssistant = useAskAssistant();
  const advice = useScanAdvice(scan);
  const [isReadOnly] = useState(scan.saved);

  function saveScan() {
    updateScan(scan.id, { saved: true });
    showToast({ message: t('result.savedToHistory') });
  }

  usePreventRemove(!scan.saved, async ({ data }) => {
    const actionId = await showDialog({
      title: t('result.leaveTitle'),
      message: t('result.leaveMessage'),
      actions: [
        { id: 'save', label: t('common.save') },
        { id: 'discard', label: t('common.discard'), variant: 'danger' },
      ],
    });
    if (actionId === null) {
      return;
    }
    navigation.dispatch(data.action);
    if (actionId === 'save') {
      saveScan();
    } else {
      await deleteScan(scan);
    }
  });

  async function handleDelete() {
    if (await confirmDeletion()) {
      navigation.goBack();
      await deleteScan(scan);
    }
  }

  return {
    advice,
    isReadOnly,
    onSave: saveScan,
    onDelete: handleDelete,
    onScanAgain: () => navigation.popTo('ScanPicker'),
    onAskAssistant: () =>
      askAssistant({
        scan: { type: scan.type, result: advice.result },
        photoUri: scan.imageFileName && photoFiles.getPhotoUri(scan.imageFileName),
      }),
    onChangeResult: (result) => updateScan(scan.id, { result }),
    onChooseAlternative: (alternative) =>
      updateScan(scan.id, chooseAlternative(scan, alternative, profile)),
  };
}
