import * as z from 'zod';

import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({ tasks: z.array(z.looseObject({})) });

export function createTasksStore(storage) {
  return createPersistedStore({ storage, name: 'tasks', schema }, () => ({ tasks: [] }));
}
