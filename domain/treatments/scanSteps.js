import { addMonths } from 'date-fns/addMonths';

import { addDaysToDayKey, parseDayKey, toDayKey } from '../dates';
import { LIGHT_NITROGEN_GRAMS_PER_M2 } from '../fertilizer/limits';
import { getMonthOfDay } from '../schedule/months';
import { canSpray } from '../schedule/substitutions';
import { getCompletionDay } from '../schedule/task';
import { calculateAmendments, PH_PRODUCT_IDS } from '../soil/amendments';
import { isAnnualWeed, isPerennialGrass } from '../weeds';
import { getScanTaskId } from './scanTasks';
import { findDueDate, isGrowthMonth } from './timing';

/**
 * One dated action that follows from a scan.
 *
 * @typedef {object} Step
 * @property {string} key Unique within the scan, and stable when its values are corrected.
 * @property {string} kind Selects the task's text.
 * @property {'any' | 'mild' | 'growth' | 'renovation' | 'feed'} season
 * @property {object} fields Task fields; `planStep` adds `dueDate`.
 */

const LEAD_DAYS = 2;
// A sprayed weed or a treated patch shows its response in two to three weeks.
const FOLLOW_UP_DAYS = 21;

const ISSUE_ACTIONS = {
  drought: { season: 'any', fields: { category: 'watering' } },
  compaction: { season: 'renovation', fields: { category: 'aeration' } },
  thatch: { season: 'renovation', fields: { category: 'aeration' } },
  moss: { season: 'renovation', fields: { category: 'weedControl' } },
  nutrient: {
    season: 'feed',
    fields: {
      category: 'fertilizing',
      treatment: 'nitrogen',
      nitrogenGramsPerM2: LIGHT_NITROGEN_GRAMS_PER_M2,
    },
  },
};
const DEFAULT_ISSUE_ACTION = { season: 'any', fields: { category: 'other' } };

/** A completed step keeps its day, so that the later steps stay spaced from it. */
function planStep(step, context, earliestDay = addDaysToDayKey(context.today, LEAD_DAYS)) {
  const completedTask = context.completedTasks.find(
    (task) => task.id === getScanTaskId(task.scanId, step.key),
  );
  const dueDate = completedTask
    ? getCompletionDay(completedTask)
    : findDueDate(step, earliestDay > context.today ? earliestDay : context.today, context);
  return { ...step, fields: { ...step.fields, dueDate } };
}

function planFollowUp(treatmentDay, context) {
  const step = { key: 'followUp', kind: 'followUp', season: 'any', fields: { category: 'other' } };
  return planStep(step, context, addDaysToDayKey(treatmentDay, FOLLOW_UP_DAYS));
}

function isSprayAdvisable(weed, { profile, today }) {
  // An annual has died by the time that the next spraying season opens.
  const isOutOfSeason = isAnnualWeed(weed) && !isGrowthMonth(profile, getMonthOfDay(today));
  return canSpray(profile) && !isPerennialGrass(weed) && !isOutOfSeason;
}

function planWeedSteps({ result }, context) {
  const planWeedStep = (kind, season, treatment = null) =>
    planStep({ key: kind, kind, season, fields: { category: 'weedControl', treatment } }, context);
  const removal = planWeedStep('removeWeed', 'any');
  if (!isSprayAdvisable(result, context)) {
    const prevention = planWeedStep('preventWeed', 'growth');
    return [removal, prevention, planFollowUp(removal.fields.dueDate, context)];
  }
  const spray = planWeedStep('sprayWeed', 'growth', 'postEmergent');
  return [removal, spray, planFollowUp(spray.fields.dueDate, context)];
}

function planHealthSteps({ result }, context) {
  const steps = result.issues.map((issue, index) => {
    const action = ISSUE_ACTIONS[issue.kind] ?? DEFAULT_ISSUE_ACTION;
    const step = { ...action, key: `issue-${index}`, kind: 'treatIssue', issueIndex: index };
    return planStep(step, context, issue.severity === 'high' ? context.today : undefined);
  });
  if (steps.length === 0) return [];
  const [firstTreatmentDay] = steps.map(({ fields }) => fields.dueDate).sort();
  return [...steps, planFollowUp(firstTreatmentDay, context)];
}

// A printed amendment has no calculated dose, so `applicationGramsPerM2` is absent.
function getAmendmentAction({ productId, applicationGramsPerM2: gramsPerM2 = null }) {
  const fields = { category: 'fertilizing', amendment: { productId, gramsPerM2 } };
  if (productId === 'nitrogen') {
    return {
      season: 'feed',
      fields: { ...fields, treatment: 'nitrogen', nitrogenGramsPerM2: gramsPerM2 },
    };
  }
  return { season: PH_PRODUCT_IDS.includes(productId) ? 'mild' : 'growth', fields };
}

function findLastApplicationDay(productId, tasks) {
  return tasks
    .filter((task) => task.amendment?.productId === productId && task.completedAt !== null)
    .map(getCompletionDay)
    .sort()
    .at(-1);
}

function planApplications(amendment, context) {
  const { productId, applicationCount, intervalMonths } = amendment;
  const action = getAmendmentAction(amendment);
  const steps = [];
  let previousDay = findLastApplicationDay(productId, context.tasks);
  for (let applicationNumber = 1; applicationNumber <= applicationCount; applicationNumber += 1) {
    const key = `${productId}-${applicationNumber}`;
    const step = { ...action, key, kind: 'applyAmendment', amendment, applicationNumber };
    const earliestDay =
      previousDay && toDayKey(addMonths(parseDayKey(previousDay), intervalMonths));
    steps.push(planStep(step, context, earliestDay));
    previousDay = steps.at(-1).fields.dueDate;
  }
  return steps;
}

function planSoilSteps({ result }, context) {
  const printedSteps = result.amendments.map((amendment, index) => {
    const action = getAmendmentAction(amendment);
    return planStep(
      { ...action, key: `printed-${index}`, kind: 'applyPrinted', amendment },
      context,
    );
  });
  const calculatedSteps = calculateAmendments({ ...context.profile, ...result }).flatMap(
    (amendment) => planApplications(amendment, context),
  );
  return [...printedSteps, ...calculatedSteps];
}

const STEP_PLANNERS = {
  grass: () => [],
  weed: planWeedSteps,
  health: planHealthSteps,
  soil: planSoilSteps,
};

/**
 * Returns the steps for `scan`, earliest first, dated around the other `tasks`.
 *
 * @returns {Step[]}
 */
export function planScanSteps({ scan, tasks, profile, today }) {
  const otherTasks = tasks.filter((task) => task.scanId !== scan.id);
  const completedTasks = tasks.filter((task) => task.scanId === scan.id && task.completedAt);
  const context = { tasks: otherTasks, completedTasks, profile, today };
  return STEP_PLANNERS[scan.type](scan, context).sort(
    (first, second) => parseDayKey(first.fields.dueDate) - parseDayKey(second.fields.dueDate),
  );
}
