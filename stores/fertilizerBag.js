import * as z from 'zod';

import { bagSchema } from '../domain/fertilizer/bag';
import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({ bag: bagSchema.nullable() });

/** The last bag entered in the product calculator. */
export function createFertilizerBagStore(storage) {
  return createPersistedStore({ storage, name: 'fertilizerBag', schema }, (set) => ({
    bag: null,
    setBag: (bag) => set({ bag }),
  }));
}
