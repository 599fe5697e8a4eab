import { useTranslation } from 'react-i18next';

import { COMPOST_DEPTH_MM, MAX_THATCH_DEPTH_MM } from '../../../domain/schedule/amounts';
import { PH_PRODUCT_IDS } from '../../../domain/soil/amendments';
import { useSpeciesTitle } from '../../scan/hooks/useSpeciesTitle';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useProfile } from '../../common/hooks/useProfile';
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

function getAmendmentText(
  { amendment: { productId }, scanStep: { application } },
  { t, formatters },
) {
  const values = {
    name: t(`soil.products.${productId}`),
    number: formatters.formatNumber(application.number),
    total: formatters.formatNumber(application.count),
  };
  return {
    title: t(
      application.count > 1 ? 'treatments.titles.applyPart' : 'treatments.titles.apply',
      values,
    ),
    notes: t(
      PH_PRODUCT_IDS.includes(productId) ? `soil.tips.${productId}` : 'treatments.nutrientNotes',
    ),
  };
}

function getScanStepText(task, context) {
  const { t, getSpeciesTitle } = context;
  const { kind, name, weedId } = task.scanStep;
  if (kind === 'applyAmendment') return getAmendmentText(task, context);
  const titleId = kind === 'applyPrinted' ? 'apply' : kind;
  return {
    title: t(`treatments.titles.${titleId}`, {
      name: getSpeciesTitle('weed', { speciesId: weedId, name }),
    }),
    notes: kind === 'followUp' ? t('treatments.followUpNotes') : task.notes,
  };
}

function getAmountText(task, { t, formatters, profile }) {
  const { nitrogenGramsPerM2, seedGramsPerM2, amendment } = task;
  const gramsPerM2 = nitrogenGramsPerM2 ?? seedGramsPerM2 ?? amendment?.gramsPerM2 ?? null;
  if (gramsPerM2 === null) return { amount: null, rate: null };
  const rate = formatters.formatRate(gramsPerM2);
  const amount = formatters.formatMass(gramsPerM2 * profile.areaValue);
  if (nitrogenGramsPerM2 !== null) return { amount: t('tasks.nitrogen', { amount }), rate };
  if (seedGramsPerM2 === null) return { amount, rate };
  // The area of bare patches is unknown, so they get only a rate.
  return { amount: task.id === 'sowPatches' ? null : t('tasks.seed', { amount }), rate };
}

/**
 * Returns a function from a task to `{ title, notes, reason, amount, rate }` in the user's language
 * and units. `amount` is the total for the lawn; it and `rate` may be null.
 */
export function useTaskText() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const profile = useProfile();
  const getSpeciesTitle = useSpeciesTitle();
  const context = { t, formatters, profile, getSpeciesTitle };

  return function getTaskText(task) {
    const { title, notes, reason } = task;
    return {
      title,
      notes,
      reason,
      ...(task.ruleId && getRuleText(task, context)),
      ...(task.scanStep && getScanStepText(task, context)),
      ...getAmountText(task, context),
    };
  };
}
