import { useState } from 'react';

import { useDeleteScan } from './useDeleteScan';
import { useSavedScans } from './useSavedScans';

export function useHistory() {
  const [selectedType, setSelectedType] = useState(null);
  const { scans, isLoading, loadOlderScans } = useSavedScans({ type: selectedType });
  const { confirmDeletion, deleteScan } = useDeleteScan();

  async function handleDelete(scan) {
    if (await confirmDeletion()) {
      await deleteScan(scan);
    }
  }

  return {
    scans,
    isLoading,
    selectedType,
    onSelectType: setSelectedType,
    onEndReached: loadOlderScans,
    onDeleteScan: handleDelete,
  };
}
