import { addDaysToDayKey } from '../dates';
import { isRoutineTask } from '../schedule/rules';
import { getDay } from '../weather/days';
import { hasFrost } from '../weather/warnings';
import { findBestDay } from './bestDay';

// The activity with the shortest season comes first.
const ACTIVITY_PRIORITY = ['preEmergent', 'seeding', 'spraying', 'fertilizing', 'mowing'];

function isFrostImminent({ freshForecast, wateringAdvice }) {
  if (freshForecast === null || wateringAdvice?.kind === 'dormant') return false;
  const { isMorning, todayKey } = freshForecast;
  return hasFrost(getDay(freshForecast, isMorning ? todayKey : addDaysToDayKey(todayKey, 1)));
}

function findActivityForToday(dueTasks) {
  return ACTIVITY_PRIORITY.find((activity) =>
    dueTasks.some(({ bestDay }) => bestDay?.isToday && bestDay.activity === activity),
  );
}

/**
 * Picks the most useful thing to do now. Returns `{ kind }` with `activity` for `goodDay` and
 * `task` for `task`. The other kinds are `water`, `frostToday`, `frostTonight`, `weatherDelay`,
 * `dormant`, `routine` and `nothingDue`.
 *
 * `occurrences` are the schedule's upcoming tasks, most urgent first.
 */
export function chooseHeadline({ profile, freshForecast, wateringAdvice, occurrences }) {
  const adviceKind = wateringAdvice?.kind;
  const dueTasks = occurrences
    .filter(({ status }) => status !== 'upcoming')
    .map((occurrence) => ({
      task: occurrence.task,
      bestDay: findBestDay(occurrence, profile, freshForecast),
    }));
  const isFrostDue = isFrostImminent({ freshForecast, wateringAdvice });

  if (isFrostDue && freshForecast.isMorning) return { kind: 'frostToday' };
  if (adviceKind === 'waterToday') return { kind: 'water' };
  const activity = adviceKind === 'dormant' ? undefined : findActivityForToday(dueTasks);
  if (activity) return { kind: 'goodDay', activity };
  if (isFrostDue) return { kind: 'frostTonight' };
  if (adviceKind === 'waterTomorrow') return { kind: 'water' };

  const dueTask = dueTasks.find(({ task, bestDay }) => bestDay === null && !isRoutineTask(task));
  if (dueTask) return { kind: 'task', task: dueTask.task };
  if (adviceKind === 'dormant') return { kind: 'dormant' };
  if (dueTasks.some(({ bestDay }) => bestDay !== null)) return { kind: 'weatherDelay' };
  return { kind: dueTasks.length > 0 ? 'routine' : 'nothingDue' };
}
