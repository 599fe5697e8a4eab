import { RULES } from '../../domain/schedule/rules';
import { taskRules } from '../../locales/en.json';
import { RULE_TEXT_IDS } from './ruleTextIds';

it.each(Object.keys(RULES))('rule %s has a title, steps and a reason', (ruleId) => {
  const [stepId, reasonId] = RULE_TEXT_IDS[ruleId];

  const texts = [taskRules.titles[ruleId], taskRules.steps[stepId], taskRules.reasons[reasonId]];

  expect(texts).not.toContain(undefined);
});
