import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { createScan } from '../../../domain/scan/scan';
import { useServices, useStores } from '../../../stores/AppContext';
import { useHerbicideDetector } from '../../common/hooks/useHerbicideDetector';
import { useProfile } from '../../common/hooks/useProfile';
import { useQuota } from '../../common/hooks/useQuota';

function throwScanError(code, cause) {
  throw Object.assign(new Error(`Scan failed with code ${code}.`, { cause }), { code });
}

/**
 * Sends a photo for analysis, then stores and counts the scan. `errorCode` is an ApiError's code,
 * `editFailed`, `saveFailed` or null. Cancelling or unmounting drops a late answer.
 */
export function useScanRequest({ getPreparedUri, onSuccess, onError }) {
  const { api, photoFiles } = useServices();
  const stores = useStores();
  const profile = useProfile();
  const { countScan } = useQuota();
  const detectHerbicide = useHerbicideDetector();
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function analysePhoto(type, signal) {
    const photoUri = (await getPreparedUri()) ?? throwScanError('editFailed');
    const result = await api.scanPhoto({ type, photoUri, profile, signal });
    const imageFileName = await photoFiles
      .savePhoto(photoUri)
      .catch((error) => throwScanError('saveFailed', error));
    return { result, imageFileName };
  }

  async function startScan(type) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorCode(null);
    setIsPending(true);

    try {
      const analysis = await analysePhoto(type, signal);
      if (signal.aborted) {
        await photoFiles.deletePhoto(analysis.imageFileName);
        return;
      }
      const scan = createScan({ ...analysis, id: randomUUID(), now: new Date(), detectHerbicide });
      // Stored first, so that a scan is never counted without its result.
      stores.scans.getState().addRecord(scan);
      countScan();
      onSuccess(scan);
    } catch (error) {
      if (!signal.aborted) {
        cancelScan();
        setErrorCode(error.code ?? 'serverError');
        onError(error.code);
      }
    }
  }

  function cancelScan() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setIsPending(false);
  }

  return { isPending, errorCode, startScan, cancelScan };
}
