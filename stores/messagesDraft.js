import * as z from 'zod';

import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({ text: z.string() });

/** The assistant's unsent text. */
export function createMessagesDraftStore(storage) {
  return createPersistedStore({ storage, name: 'messagesDraft', schema }, (set) => ({
    text: '',
    saveText: (text) => set({ text }),
  }));
}
