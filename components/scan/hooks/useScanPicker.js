import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsOnline } from '../../common/hooks/useEnvironment';
import { useQuota } from '../../common/hooks/useQuota';
import { useScanQuotaGuard } from './useScanQuotaGuard';

export function useScanPicker() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isPremium, remainingScans } = useQuota();
  const runWithinQuota = useScanQuotaGuard();
  const [selectedType, setSelectedType] = useState(null);

  return {
    isOnline,
    isPremium,
    remainingScans,
    selectedType,
    selectType: (type) => runWithinQuota(() => setSelectedType(type)),
    clearType: () => setSelectedType(null),
    openCapture: (photo) => navigation.navigate('Capture', { type: selectedType, photo }),
  };
}
