import { RULES } from '../domain/schedule/rules';
import { createTask } from '../domain/schedule/task';

/** Builds the standard task of a rule, due for the whole of June unless `fields` say otherwise. */
export function buildRuleTask(ruleId, fields) {
  const createdAt = '2026-01-01T12:00:00.000Z';
  return createTask({
    id: ruleId,
    source: 'standard',
    month: 6,
    ruleId,
    createdAt,
    ...RULES[ruleId],
    ...fields,
  });
}
