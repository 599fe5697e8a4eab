import { useRef, useState } from 'react';

import { useStores } from '../../../stores/AppContext';

/**
 * Buys or restores, one request at a time, and calls `onActivated` once Premium is active.
 * `pendingAction` is `purchase`, `restore` or null. `problem` is a `BillingError` code,
 * `nothingToRestore` or null.
 */
export function usePurchase(onActivated) {
  const { purchasePlan, restorePurchases } = useStores().entitlement.getState();
  const [pendingAction, setPendingAction] = useState(null);
  const [problem, setProblem] = useState(null);
  const isPendingRef = useRef(false);

  async function runAction(action, sendRequest, inactiveProblem) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setPendingAction(action);
    setProblem(null);
    const nextProblem = await sendRequest().then(
      (isActive) => (isActive ? null : inactiveProblem),
      (error) => error.code ?? 'storeUnavailable',
    );
    isPendingRef.current = false;
    setPendingAction(null);
    setProblem(nextProblem);
    if (nextProblem === null) {
      onActivated();
    }
  }

  return {
    pendingAction,
    problem,
    purchase: (plan) => runAction('purchase', () => purchasePlan(plan), 'purchaseFailed'),
    restore: () => runAction('restore', restorePurchases, 'nothingToRestore'),
  };
}
