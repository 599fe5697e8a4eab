import { useEffect, useMemo, useState } from 'react';

import { filterSavedScans } from '../../../domain/scan/scan';
import { useAppStore } from '../../../stores/AppContext';

const DEFAULT_BATCH_SIZE = 20;

/**
 * The saved scans that match, newest first. Stored pages are read until `batchSize` scans match,
 * and `loadOlderScans` asks for as many again.
 */
export function useSavedScans({ type, needsPhoto, batchSize = DEFAULT_BATCH_SIZE }) {
  const { records, hasOlderRecords, loadRecordsUntil } = useAppStore('scans');
  const [minCount, setMinCount] = useState(batchSize);
  const scans = useMemo(
    () => filterSavedScans(records, { type, needsPhoto }),
    [records, type, needsPhoto],
  );
  const isLoading = hasOlderRecords && scans.length < minCount;

  useEffect(() => {
    if (isLoading) {
      loadRecordsUntil(
        (loadedScans) => filterSavedScans(loadedScans, { type, needsPhoto }).length >= minCount,
      );
    }
  }, [isLoading, loadRecordsUntil, type, needsPhoto, minCount]);

  return { scans, isLoading, loadOlderScans: () => setMinCount(scans.length + batchSize) };
}
