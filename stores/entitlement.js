import * as z from 'zod';

import {
  createEntitlement,
  isPremiumActive,
  NO_SUBSCRIPTION,
  PLANS,
} from '../domain/premium/entitlement';
import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({
  entitlement: z.object({
    premium: z.boolean(),
    plan: z.enum(PLANS).nullable(),
    expiresAt: z.string().nullable(),
    lastVerified: z.string().nullable(),
  }),
});

export function createEntitlementStore(storage, { billing }) {
  return createPersistedStore({ storage, name: 'entitlement', schema }, (set, get) => {
    function storeSubscription(subscription) {
      const now = new Date();
      set({ entitlement: createEntitlement(subscription, now) });
      return isPremiumActive(subscription, now);
    }

    return {
      entitlement: { ...NO_SUBSCRIPTION, lastVerified: null },

      /** Asks the store. While it is unreachable, the last verified entitlement stays. */
      async verifyEntitlement() {
        const previousEntitlement = get().entitlement;
        const subscription = await billing.getEntitlement().catch(() => null);
        // A purchase that completed in the meantime is newer than this response.
        if (subscription && get().entitlement === previousEntitlement) {
          storeSubscription(subscription);
        }
      },

      /** Both resolve to whether Premium is now active, and reject with a `BillingError`. */
      purchasePlan: async (plan) => storeSubscription(await billing.purchase(plan)),
      restorePurchases: async () => storeSubscription(await billing.restore()),
    };
  });
}
