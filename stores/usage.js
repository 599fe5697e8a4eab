import * as z from 'zod';

import { getUsageOnDay } from '../domain/quota';
import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({
  usage: z.object({ dayKey: z.string().nullable(), scansUsed: z.int(), messagesUsed: z.int() }),
});

export function createUsageStore(storage) {
  return createPersistedStore({ storage, name: 'usage', schema }, (set, get) => ({
    usage: { dayKey: null, scansUsed: 0, messagesUsed: 0 },

    /** `counterName` is `scansUsed` or `messagesUsed`. */
    incrementUsage(counterName, dayKey) {
      const usage = getUsageOnDay(get().usage, dayKey);
      set({ usage: { ...usage, [counterName]: usage[counterName] + 1 } });
    },
  }));
}
