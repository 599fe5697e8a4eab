import { useEffect } from 'react';

import { useAppStore } from '../../../stores/AppContext';

/** Finds a scan, reading older pages if needed. `scan` is undefined if it was deleted. */
export function useStoredScan(scanId) {
  const { records, hasOlderRecords, loadRecordsUntil } = useAppStore('scans');
  const scan = records.find(({ id }) => id === scanId);
  const isLoading = !scan && hasOlderRecords;

  useEffect(() => {
    if (isLoading) {
      loadRecordsUntil((scans) => scans.some(({ id }) => id === scanId));
    }
  }, [isLoading, loadRecordsUntil, scanId]);

  return { scan, isLoading };
}
