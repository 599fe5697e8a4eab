import { randomUUID } from 'node:crypto';

import { createMessage } from '../domain/assistant/message';
import { TEST_NOW } from './factories';

export function buildMessage(overrides) {
  return createMessage({
    id: randomUUID(),
    role: 'user',
    text: 'How often should I water?',
    now: TEST_NOW,
    ...overrides,
  });
}

/** A question and its reply, newest first. */
export function buildExchange({ question, reply } = {}) {
  return [
    buildMessage({ role: 'assistant', text: 'Once or twice a week.', ...reply }),
    buildMessage(question),
  ];
}
