import * as z from 'zod';

import { createPagedStore } from './persistence/pagedStore';

const recordSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  imageFileName: z.string().nullable(),
  createdAt: z.string(),
});

export function createMessagesStore(storage) {
  return createPagedStore({ storage, name: 'messages', recordSchema });
}
