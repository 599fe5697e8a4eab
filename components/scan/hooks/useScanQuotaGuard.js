import { useOverlays } from '../../common/hooks/useOverlays';
import { useQuota } from '../../common/hooks/useQuota';

/** Returns a function that runs `action` now if a scan is left, and otherwise after a purchase. */
export function useScanQuotaGuard() {
  const { canScan } = useQuota();
  const { openPaywall } = useOverlays();

  return function runWithinQuota(action) {
    if (canScan) {
      action();
    } else {
      openPaywall({ reason: 'scans', onUnlocked: action });
    }
  };
}
