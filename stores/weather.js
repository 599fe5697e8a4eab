import * as z from 'zod';

import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({ forecast: z.looseObject({}).nullable() });

export function createWeatherStore(storage) {
  return createPersistedStore({ storage, name: 'weather', schema }, () => ({ forecast: null }));
}
