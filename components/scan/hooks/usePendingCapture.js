import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices, useStores } from '../../../stores/AppContext';

/**
 * At launch, resumes a scan that the last run left unfinished: a result that was neither saved nor
 * discarded, or a photo that was taken while Android had destroyed the activity.
 */
export function usePendingCapture() {
  const navigation = useNavigation();
  const { photoFiles, photoPicker } = useServices();
  const stores = useStores();

  useEffect(() => {
    async function resumeScan() {
      const unsavedScan = stores.scans.getState().records.find((scan) => !scan.saved);
      const photo = await photoPicker.getPendingPhoto();
      if (unsavedScan) {
        navigation.navigate('Result', { scanId: unsavedScan.id });
      }
      if (photo) {
        navigation.navigate('Capture', { type: null, photo });
      } else {
        // A run that was killed during a scan has left its photo in the cache.
        await photoFiles.deleteTemporaryPhotos();
      }
    }
    resumeScan();
  }, [navigation, photoFiles, photoPicker, stores]);
}
