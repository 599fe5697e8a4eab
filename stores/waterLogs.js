import * as z from 'zod';

import { createPagedStore } from './persistence/pagedStore';

const recordSchema = z.object({
  id: z.string(),
  level: z.enum(['light', 'medium', 'deep']),
  amountMm: z.number(),
  loggedAt: z.string(),
});

export function createWaterLogsStore(storage) {
  return createPagedStore({ storage, name: 'waterLogs', recordSchema });
}
