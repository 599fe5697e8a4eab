import { setHours } from 'date-fns/setHours';

import { parseDayKey, toDayKey } from '../dates';
import { listPendingOccurrences } from './occurrences';

const REMINDER_HOUR = 9;
// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 64;

function findNextReminder(task, now) {
  return listPendingOccurrences(task, toDayKey(now))
    .flatMap((occurrence) =>
      [occurrence.startDay, occurrence.endDay].map((dayKey) => ({
        occurrence,
        remindAt: setHours(parseDayKey(dayKey), REMINDER_HOUR),
      })),
    )
    .find(({ remindAt }) => remindAt > now);
}

/**
 * The nearest reminders, one a task: at 09:00 local time on the first day of its window or, once
 * that has passed, on the last.
 *
 * @returns {{ occurrence: object, remindAt: Date }[]}
 */
export function listReminders(tasks, now) {
  return tasks
    .filter((task) => task.reminder)
    .flatMap((task) => findNextReminder(task, now) ?? [])
    .sort((first, second) => first.remindAt - second.remindAt)
    .slice(0, MAX_REMINDER_COUNT);
}
