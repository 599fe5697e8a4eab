import { resolveLawn } from '../schedule/growth';
import { assessDay } from './obstacles';

const TREATMENT_ACTIVITIES = {
  nitrogen: 'fertilizing',
  preEmergent: 'preEmergent',
  postEmergent: 'spraying',
  seeding: 'seeding',
};
const CATEGORY_ACTIVITIES = { mowing: 'mowing', fertilizing: 'fertilizing', seeding: 'seeding' };
const INDOOR_RULE_IDS = ['sharpenBlade'];

/** Returns the weather-dependent activity of a task, or null if it has none. */
function getTaskActivity(task) {
  if (task.treatment !== null) return TREATMENT_ACTIVITIES[task.treatment];
  if (INDOOR_RULE_IDS.includes(task.ruleId)) return null;
  return CATEGORY_ACTIVITIES[task.category] ?? (task.advisesHerbicide ? 'spraying' : null);
}

/**
 * Finds the first suitable forecast day from the occurrence's start day on. Returns
 * `{ activity, dayKey, isToday, todayObstacle }`, where `dayKey` is null if no day suits, or null
 * when the weather is irrelevant or unknown.
 */
export function findBestDay({ task, startDay }, profile, freshForecast) {
  const activity = getTaskActivity(task);
  if (activity === null || freshForecast === null) return null;

  const { season } = resolveLawn(profile).grass;
  const { todayKey } = freshForecast;
  const days = freshForecast.days
    .filter(({ date }) => date >= startDay)
    .map(({ date: dayKey }) => ({
      dayKey,
      ...assessDay({ activity, season, forecast: freshForecast, dayKey }),
    }));
  const dayKey = days.find((day) => day.isSuitable)?.dayKey ?? null;
  const todayObstacle = days.find((day) => day.dayKey === todayKey)?.obstacle ?? null;
  if (dayKey === null && todayObstacle === null) return null;
  return { activity, dayKey, isToday: dayKey === todayKey, todayObstacle };
}
