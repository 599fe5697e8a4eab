import { addDaysToDayKey, parseDayKey } from '../dates';
import { LIGHT_NITROGEN_GRAMS_PER_M2 } from '../fertilizer/limits';
import { getMonthOfDay } from '../schedule/months';
import { canSpray } from '../schedule/substitutions';
import { isAnnualWeed, isPerennialGrass } from '../weeds';
import { planSoilSteps } from './soilSteps';
import { planStep } from './step';
import { isGrowthMonth } from './timing';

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

const STEP_PLANNERS = {
  grass: () => [],
  weed: planWeedSteps,
  health: planHealthSteps,
  soil: planSoilSteps,
};

/**
 * Returns the steps for `scan`, earliest first, dated around the other `tasks`.
 *
 * @returns {import('./step').Step[]}
 */
export function planScanSteps({ scan, tasks, profile, today }) {
  const otherTasks = tasks.filter((task) => task.scanId !== scan.id);
  const completedTasks = tasks.filter((task) => task.scanId === scan.id && task.completedAt);
  const context = { tasks: otherTasks, completedTasks, profile, today };
  return STEP_PLANNERS[scan.type](scan, context).sort(
    (first, second) => parseDayKey(first.fields.dueDate) - parseDayKey(second.fields.dueDate),
  );
}
