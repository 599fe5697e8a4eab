import { addDaysToDayKey } from '../dates';
import { isRoutineTask } from '../schedule/rules';
import { hasFullMonthWindow } from '../schedule/task';
import { hasConflict } from '../treatments/conflicts';
import { getDay } from '../weather/days';
import { hasFrost } from '../weather/warnings';
import { findBestDay } from './bestDay';

// The treatment with the shortest season comes first.
const TREATMENT_PRIORITY = ['preEmergent', 'seeding', 'spraying', 'fertilizing'];

function isFrostImminent({ freshForecast, wateringAdvice }) {
  if (freshForecast === null || wateringAdvice?.kind === 'dormant') return false;
  const { isMorning, todayKey } = freshForecast;
  return hasFrost(getDay(freshForecast, isMorning ? todayKey : addDaysToDayKey(todayKey, 1)));
}

function listCandidates(occurrences, planContext, freshForecast) {
  return occurrences
    .map((occurrence) => ({
      ...occurrence,
      bestDay: findBestDay(occurrence, planContext, freshForecast),
    }))
    .filter(({ status, bestDay }) => status !== 'upcoming' || bestDay?.isToday)
    .filter(({ task }) => !hasConflict(task, planContext))
    .filter(({ bestDay }) => bestDay?.todayObstacle !== 'germinated');
}

function hasShortWindow(task) {
  return task.dueDate !== null || !hasFullMonthWindow(task);
}

/** Mowing comes last, since it suits most days and would otherwise hide every other task. */
function chooseWorkForToday(candidates) {
  const findGoodDay = (activity) =>
    candidates.find(({ bestDay }) => bestDay?.isToday && bestDay.activity === activity);

  const activity = TREATMENT_PRIORITY.find(findGoodDay);
  if (activity) return { kind: 'goodDay', activity };
  const candidate =
    findGoodDay('correctingPh') ??
    candidates.find(
      ({ task, status, bestDay }) => status === 'due' && !bestDay && hasShortWindow(task),
    );
  if (candidate) return { kind: 'task', task: candidate.task };
  return findGoodDay('mowing') ? { kind: 'goodDay', activity: 'mowing' } : null;
}

/**
 * Picks the most useful thing to do now. Returns `{ kind }` with `activity` for `goodDay` and
 * `task` for `task`. The other kinds are `water`, `frostToday`, `frostTonight`, `weatherDelay`,
 * `dormant`, `routine` and `nothingDue`.
 *
 * `occurrences` are those of listAgenda; `planContext` is
 * `{ tasks, profile, today }`.
 */
export function chooseHeadline({ occurrences, planContext, freshForecast, wateringAdvice }) {
  const adviceKind = wateringAdvice?.kind;
  const isFrostDue = isFrostImminent({ freshForecast, wateringAdvice });
  if (isFrostDue && freshForecast.isMorning) return { kind: 'frostToday' };
  if (adviceKind === 'waterToday') return { kind: 'water' };

  const candidates = listCandidates(occurrences, planContext, freshForecast);
  const workForToday = chooseWorkForToday(candidates);
  if (workForToday) return workForToday;
  if (isFrostDue) return { kind: 'frostTonight' };
  if (adviceKind === 'waterTomorrow') return { kind: 'water' };

  const candidate = candidates.find(({ task, bestDay }) => !bestDay && !isRoutineTask(task));
  if (candidate) return { kind: 'task', task: candidate.task };
  if (adviceKind === 'dormant') return { kind: 'dormant' };
  if (candidates.some(({ bestDay }) => bestDay !== null)) return { kind: 'weatherDelay' };
  return { kind: candidates.length > 0 ? 'routine' : 'nothingDue' };
}
