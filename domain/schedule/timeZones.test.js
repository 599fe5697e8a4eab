/** @jest-environment ./test/TimeZoneEnvironment.js */
import { buildTask } from '../../test/buildTask';
import { toDayKey } from '../dates';
import { listMonthOccurrences, listUpcomingTasks } from './occurrences';
import { listReminders } from './reminders';

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => global.setTimeZone(timeZone));

  it.each([
    [0, 1],
    [23, 59],
  ])('a 1 May task is due on 1 May at %d:%d', (hour, minute) => {
    const today = toDayKey(new Date(2026, 4, 1, hour, minute));

    const occurrences = listMonthOccurrences([buildTask({ dueDate: '2026-05-01' })], 5, today);

    expect(occurrences).toMatchObject([{ startDay: '2026-05-01', status: 'due' }]);
  });

  it('the next 3 tasks on 31 December reach into January', () => {
    const tasks = [12, 1, 1, 2].map((month) => buildTask({ month }));

    const occurrences = listUpcomingTasks(tasks, toDayKey(new Date(2026, 11, 31, 23, 59))).slice(
      0,
      3,
    );

    expect(occurrences.map(({ year }) => year)).toEqual([2026, 2027, 2027]);
  });
});

it.each([
  ['America/Los_Angeles', '2026-05-01', '2026-05-01T16:00:00.000Z'],
  ['America/Los_Angeles', '2026-03-08', '2026-03-08T16:00:00.000Z'],
  ['America/Los_Angeles', '2026-11-01', '2026-11-01T17:00:00.000Z'],
  ['Pacific/Auckland', '2026-05-01', '2026-04-30T21:00:00.000Z'],
  ['Pacific/Auckland', '2026-09-27', '2026-09-26T20:00:00.000Z'],
  ['America/Santiago', '2026-09-06', '2026-09-06T12:00:00.000Z'],
])('in %s the reminder for %s is at 09:00, daylight saving included', (zone, dueDate, expected) => {
  global.setTimeZone(zone);

  const [reminder] = listReminders([buildTask({ dueDate, reminder: true })], new Date(2026, 0, 1));

  expect(reminder.remindAt.toISOString()).toBe(expected);
});
