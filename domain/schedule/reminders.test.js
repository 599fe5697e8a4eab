import { buildTask } from '../../test/buildTask';
import { addDaysToDayKey } from '../dates';
import { listReminders } from './reminders';

function listReminderTimes(fields, now) {
  return listReminders([buildTask({ reminder: true, ...fields })], now).map(
    ({ remindAt }) => remindAt,
  );
}

describe('listReminders', () => {
  it('skips a task without a reminder', () => {
    expect(listReminderTimes({ reminder: false }, new Date(2026, 3, 1))).toEqual([]);
  });

  it('reminds at 09:00 on the first day of the window', () => {
    expect(listReminderTimes({}, new Date(2026, 3, 1))).toEqual([new Date(2026, 4, 1, 9)]);
  });

  it('reminds on the last day of a window that has opened', () => {
    expect(listReminderTimes({}, new Date(2026, 4, 10))).toEqual([new Date(2026, 4, 31, 9)]);
  });

  it('moves to next year once a yearly task is completed', () => {
    const completion = { completedAt: '2026-04-01T12:00:00.000Z', completedYear: 2026 };

    expect(listReminderTimes(completion, new Date(2026, 3, 2))).toEqual([new Date(2027, 4, 1, 9)]);
  });

  it('skips a dated task whose 09:00 has passed', () => {
    expect(listReminderTimes({ dueDate: '2026-05-01' }, new Date(2026, 4, 1, 9, 1))).toEqual([]);
  });

  it('keeps the nearest 64', () => {
    const dueDates = Array.from({ length: 70 }, (_, index) => addDaysToDayKey('2026-05-01', index));
    const tasks = dueDates.map((dueDate) => buildTask({ dueDate, reminder: true })).reverse();

    const reminders = listReminders(tasks, new Date(2026, 3, 1));

    expect(reminders.map(({ occurrence }) => occurrence.startDay)).toEqual(dueDates.slice(0, 64));
  });
});
