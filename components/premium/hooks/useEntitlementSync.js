import { useEffect } from 'react';

import { isVerificationDue } from '../../../domain/premium/entitlement';
import { useStores } from '../../../stores/AppContext';

/** Verifies the entitlement at launch, and on each clock tick or reconnection while that is due. */
export function useEntitlementSync() {
  const stores = useStores();

  useEffect(() => {
    const { verifyEntitlement } = stores.entitlement.getState();
    verifyEntitlement();
    return stores.environment.subscribe(({ now }) => {
      if (isVerificationDue(stores.entitlement.getState().entitlement, now)) {
        verifyEntitlement();
      }
    });
  }, [stores]);
}
