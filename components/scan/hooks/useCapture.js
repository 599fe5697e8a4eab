import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../../stores/AppContext';
import { useAskAssistant } from '../../assistant/hooks/useAskAssistant';
import { useIsOnline } from '../../common/hooks/useEnvironment';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useCrop } from './useCrop';
import { usePreparedPhoto } from './usePreparedPhoto';
import { useScanQuotaGuard } from './useScanQuotaGuard';
import { useScanRequest } from './useScanRequest';

/** Crops and analyses a picked `photo`, whose cache file is deleted on unmount. */
export function useCapture({ initialType, photo }) {
  const navigation = useNavigation();
  const { haptics, photoFiles } = useServices();
  const { openPaywall } = useOverlays();
  const runWithinQuota = useScanQuotaGuard();
  const askAssistant = useAskAssistant();
  const isOnline = useIsOnline();
  const cropState = useCrop(photo);
  const getPreparedUri = usePreparedPhoto(photo, cropState.edits);
  const [type, setType] = useState(initialType);

  const { isPending, errorCode, startScan, cancelScan } = useScanRequest({
    getPreparedUri,
    onSuccess(scan) {
      haptics.playSuccess();
      navigation.replace('Result', { scanId: scan.id });
    },
    onError(code) {
      if (code === 'dailyLimitReached') {
        openPaywall({ reason: 'dailyLimit' });
      }
    },
  });

  useEffect(
    () => () => {
      photoFiles.deleteTemporaryPhoto(photo.uri);
    },
    [photoFiles, photo.uri],
  );

  return {
    type,
    needsTypeChoice: initialType === null,
    cropState,
    isOnline,
    isPending,
    errorCode,
    onSelectType: setType,
    onAnalyse: () => runWithinQuota(() => startScan(type)),
    onAskAssistant: () => askAssistant({ photoUri: photo.uri, edits: cropState.edits }),
    onCancel: cancelScan,
    onReplacePhoto: (newPhoto) => navigation.setParams({ type, photo: newPhoto }),
  };
}
