import * as z from 'zod';

import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({ bag: z.looseObject({}).nullable() });

export function createFertilizerBagStore(storage) {
  return createPersistedStore({ storage, name: 'fertilizerBag', schema }, () => ({ bag: null }));
}
