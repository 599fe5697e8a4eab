import { useMemo } from 'react';

import { planScanSteps } from '../../../domain/treatments/scanSteps';
import { usePlanContext } from './usePlanContext';

export function useScanSteps(scan) {
  const context = usePlanContext();
  return useMemo(() => planScanSteps({ scan, ...context }), [scan, context]);
}
