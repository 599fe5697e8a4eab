import { addDaysToDayKey } from '../dates';
import { resolveLawn } from '../schedule/growth';
import { isPending } from '../schedule/occurrences';
import { PH_PRODUCT_IDS } from '../soil/amendments';
import { hasConflict } from '../treatments/conflicts';
import { assessDay } from './obstacles';
import { getSoilTemperature, hasCrabgrassGerminated, isCrabgrassSeason } from './soilTemperature';

const TREATMENT_ACTIVITIES = {
  nitrogen: 'fertilizing',
  preEmergent: 'preEmergent',
  postEmergent: 'spraying',
  seeding: 'seeding',
};
const CATEGORY_ACTIVITIES = { mowing: 'mowing', fertilizing: 'fertilizing', seeding: 'seeding' };
const INDOOR_RULE_IDS = ['sharpenBlade'];
// The length of the crabgrass season, which separates this spring's occurrence from the next.
const MAX_ADVANCE_DAYS = 120;

/** Returns the weather-dependent activity of a task, or null if it has none. */
function getTaskActivity(task) {
  if (task.treatment !== null) return TREATMENT_ACTIVITIES[task.treatment];
  if (INDOOR_RULE_IDS.includes(task.ruleId)) return null;
  if (PH_PRODUCT_IDS.includes(task.amendment?.productId)) return 'correctingPh';
  return CATEGORY_ACTIVITIES[task.category] ?? null;
}

/** In an early spring the soil, not the calendar, opens the crabgrass window. */
function getEarliestDay({ task, startDay }, profile, todayKey) {
  const followsSoil =
    task.ruleId === 'springPreEmergent' &&
    isCrabgrassSeason(profile, todayKey) &&
    startDay <= addDaysToDayKey(todayKey, MAX_ADVANCE_DAYS);
  return followsSoil ? todayKey : startDay;
}

function searchForecast(activity, occurrence, profile, forecast) {
  const { todayKey } = forecast;
  const earliestDay = getEarliestDay(occurrence, profile, todayKey);
  const dayKeys = forecast.days.map(({ date }) => date).filter((date) => date >= earliestDay);
  if (dayKeys.length === 0) return null;

  const isTooLate = (dayKey) =>
    activity === 'preEmergent' &&
    isCrabgrassSeason(profile, occurrence.startDay) &&
    hasCrabgrassGerminated(getSoilTemperature(forecast, dayKey));
  if (isTooLate(todayKey)) return { dayKey: null, todayObstacle: 'germinated' };

  const { season } = resolveLawn(profile).grass;
  const assess = (dayKey) => assessDay({ activity, season, forecast, dayKey });
  const dayKey = dayKeys.find((key) => assess(key).isSuitable && !isTooLate(key)) ?? null;
  const todayObstacle = dayKeys[0] === todayKey ? assess(todayKey).obstacle : null;
  return dayKey === null && todayObstacle === null ? null : { dayKey, todayObstacle };
}

/**
 * Finds the first suitable forecast day for an occurrence. Returns
 * `{ activity, dayKey, isToday, todayObstacle }`, where `dayKey` is null if no day suits. Returns
 * null when the weather is irrelevant or unknown, or the task is not pending or has a conflict.
 *
 * `planContext` is `{ tasks, profile, today }`.
 */
export function findBestDay(occurrence, planContext, freshForecast) {
  const activity = getTaskActivity(occurrence.task);
  if (activity === null || freshForecast === null || !isPending(occurrence)) return null;

  const result = searchForecast(activity, occurrence, planContext.profile, freshForecast);
  if (result === null || hasConflict(occurrence.task, planContext)) return null;
  return { ...result, activity, isToday: result.dayKey === freshForecast.todayKey };
}
