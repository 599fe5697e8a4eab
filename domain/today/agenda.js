import { listUpcomingTasks } from '../schedule/occurrences';
import { isRoutineTask } from '../schedule/rules';
import { findBestDay } from './bestDay';

/** Resting applies only to a dormant lawn, and the other routines only to a growing one. */
function isRoutineOutOfSeason({ task, status }, isDormant) {
  return status === 'due' && isRoutineTask(task) && (task.ruleId === 'restLawn') !== isDormant;
}

/**
 * The schedule's upcoming occurrences as the weather corrects them: without the routines that it
 * contradicts, and led by a task that it brings forward to today.
 *
 * `planContext` is `{ tasks, profile, today }`.
 */
export function listAgenda({ planContext, freshForecast, isDormant }) {
  const occurrences = listUpcomingTasks(planContext.tasks, planContext.today).filter(
    (occurrence) => !isRoutineOutOfSeason(occurrence, isDormant),
  );
  const earlyOccurrences = occurrences.filter(
    (occurrence) =>
      occurrence.status === 'upcoming' &&
      findBestDay(occurrence, planContext, freshForecast)?.isToday,
  );
  return [...new Set([...earlyOccurrences, ...occurrences])];
}
