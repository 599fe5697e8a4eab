import * as z from 'zod';

import { createPagedStore } from './persistence/pagedStore';

const recordSchema = z.object({
  id: z.string(),
  type: z.enum(['grass', 'weed', 'health', 'soil']),
  imageFileName: z.string().nullable(),
  createdAt: z.string(),
  status: z.literal('done'),
  result: z.looseObject({}),
  confidence: z.number(),
  saved: z.boolean(),
  advisesHerbicide: z.boolean(),
});

export function createScansStore(storage) {
  return createPagedStore({ storage, name: 'scans', recordSchema });
}
