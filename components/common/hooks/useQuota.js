import { toDayKey } from '../../../domain/dates';
import { isPremiumActive } from '../../../domain/premium/entitlement';
import { getRemainingQuota } from '../../../domain/quota';
import { useAppStore, useStores } from '../../../stores/AppContext';
import { useTodayKey } from './useEnvironment';

export function useIsPremium() {
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  return useAppStore('environment', (state) => isPremiumActive(entitlement, state.now));
}

/** The free tier's daily counts. Call `countScan` and `countMessage` only after a success. */
export function useQuota() {
  const stores = useStores();
  const isPremium = useIsPremium();
  const usage = useAppStore('usage', (state) => state.usage);
  const { remainingScans, remainingMessages } = getRemainingQuota(usage, useTodayKey());

  // Reads the stores at call time, as a request can outlast the render that started it.
  function countUsage(counterName) {
    const now = new Date();
    if (!isPremiumActive(stores.entitlement.getState().entitlement, now)) {
      stores.usage.getState().incrementUsage(counterName, toDayKey(now));
    }
  }

  return {
    isPremium,
    remainingScans,
    remainingMessages,
    canScan: isPremium || remainingScans > 0,
    canSendMessage: isPremium || remainingMessages > 0,
    countScan: () => countUsage('scansUsed'),
    countMessage: () => countUsage('messagesUsed'),
  };
}
