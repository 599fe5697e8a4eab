import { randomUUID } from 'node:crypto';

import { createTask } from '../domain/schedule/task';

export function buildTask(overrides) {
  return createTask({
    id: randomUUID(),
    source: 'custom',
    title: 'Edge paths',
    category: 'other',
    month: 5,
    createdAt: new Date(2026, 0, 1, 12).toISOString(),
    ...overrides,
  });
}
