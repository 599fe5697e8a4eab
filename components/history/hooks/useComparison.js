import { useState } from 'react';

import { chooseComparedScan, getComparedScans } from '../../../domain/scan/comparison';
import { useSavedScans } from './useSavedScans';

/** `comparedScans` is `{ before, after }`, or null with fewer than two photos. */
export function useComparison() {
  const { scans, isLoading, loadOlderScans } = useSavedScans({ needsPhoto: true });
  const [chosenIds, setChosenIds] = useState({});
  const comparedScans = scans.length >= 2 ? getComparedScans(scans, chosenIds) : null;

  return {
    scans,
    isLoading,
    comparedScans,
    onChoose: (side, scan) => setChosenIds(chooseComparedScan(comparedScans, side, scan.id)),
    onEndReached: loadOlderScans,
  };
}
