import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPOST_DEPTH_MM, MAX_THATCH_DEPTH_MM } from '../../../domain/schedule/amounts';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useProfile } from '../../shared/hooks/useProfile';
import { RULE_TEXT_IDS } from '../ruleTextIds';

const SOIL_DEPENDENT_STEP_IDS = ['water', 'aerate'];
const SOIL_TYPES_WITH_STEPS = ['clay', 'sand'];

function getRuleText({ ruleId, mowing }, { t, formatters, profile }) {
  const [stepId, reasonId] = RULE_TEXT_IDS[ruleId];
  const values = {
    height: mowing && formatters.formatHeightRange({ min: mowing.minMm, max: mowing.maxMm }),
    water: formatters.formatDepth(profile.weeklyWaterTargetMm),
    thatch: formatters.formatDepth(MAX_THATCH_DEPTH_MM),
    compost: formatters.formatDepth(COMPOST_DEPTH_MM),
  };
  const hasSoilStep =
    SOIL_DEPENDENT_STEP_IDS.includes(stepId) && SOIL_TYPES_WITH_STEPS.includes(profile.soilType);
  const steps = t(`taskRules.steps.${stepId}`, values);

  return {
    title: t(`taskRules.titles.${ruleId}`, values),
    notes: hasSoilStep
      ? `${steps}\n${t(`taskRules.soilSteps.${stepId}.${profile.soilType}`)}`
      : steps,
    reason: t(`taskRules.reasons.${reasonId}`),
  };
}

function getAmountText(task, { t, formatters, profile }) {
  const { formatMass, formatRate } = formatters;
  if (task.nitrogenGramsPerM2 !== null) {
    const amount = formatMass(task.nitrogenGramsPerM2 * profile.areaValue);
    return { amount: t('tasks.nitrogen', { amount }), rate: formatRate(task.nitrogenGramsPerM2) };
  }
  if (task.seedGramsPerM2 === null) return { amount: null, rate: null };
  const rate = formatRate(task.seedGramsPerM2);
  // The area of bare patches is unknown, so they get only a rate.
  if (task.id === 'sowPatches') return { amount: null, rate };
  const amount = formatMass(task.seedGramsPerM2 * profile.areaValue);
  return { amount: t('tasks.seed', { amount }), rate };
}

/**
 * Returns a function from a task to `{ title, notes, reason, amount, rate }` in the user's language
 * and units. `amount` is the total for the lawn; it and `rate` may be null.
 */
export function useTaskText() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const profile = useProfile();

  return useCallback(
    (task) => {
      const context = { t, formatters, profile };
      const { title, notes, reason } = task.ruleId ? getRuleText(task, context) : task;
      return { title, notes, reason, ...getAmountText(task, context) };
    },
    [t, formatters, profile],
  );
}
