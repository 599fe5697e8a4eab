import * as z from 'zod';

import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({
  entitlement: z.object({
    premium: z.boolean(),
    plan: z.enum(['weekly', 'yearly']).nullable(),
    expiresAt: z.string().nullable(),
    lastVerified: z.string().nullable(),
  }),
});

export function createEntitlementStore(storage) {
  return createPersistedStore({ storage, name: 'entitlement', schema }, (set) => ({
    entitlement: { premium: false, plan: null, expiresAt: null, lastVerified: null },
    setEntitlement: (entitlement) => set({ entitlement }),
  }));
}
