import { buildTask } from '../../test/buildTask';
import {
  getDueWindow,
  getOccurrence,
  listMonthOccurrences,
  listUpcomingTasks,
} from './occurrences';
import { regenerateTasks } from './plan';

const LAWN = {
  grassType: 'tallFescue',
  climateZone: 'cold',
  hemisphere: 'north',
  soilType: 'loam',
};
const COMPLETED_IN_2026 = { completedAt: '2026-05-10T12:00:00.000Z', completedYear: 2026 };

describe('getDueWindow', () => {
  it.each([
    [2027, '2027-02-28'],
    [2028, '2028-02-29'],
  ])('ends February %d on its last day', (year, expected) => {
    expect(getDueWindow(buildTask({ month: 2 }), year).endDay).toBe(expected);
  });

  it('puts an undated personalized task in the next such month', () => {
    const createdAt = new Date(2026, 9, 15).toISOString();
    const task = buildTask({ source: 'personalized', month: 3, createdAt });

    expect(getDueWindow(task, 2026).startDay).toBe('2027-03-01');
  });
});

describe('getOccurrence', () => {
  it.each([
    ['2026-04-30', 'upcoming'],
    ['2026-05-01', 'due'],
    ['2026-05-31', 'due'],
    ['2026-06-01', 'overdue'],
    ['2026-06-15', 'missed'],
  ])('gives a yearly May task on %s the status %s', (today, expected) => {
    expect(getOccurrence(buildTask(), 2026, today).status).toBe(expected);
  });

  it("does not count last year's completion of a yearly task", () => {
    expect(getOccurrence(buildTask(COMPLETED_IN_2026), 2027, '2027-05-05').status).toBe('due');
  });

  it('keeps a dated task overdue until it is completed', () => {
    const task = buildTask({ dueDate: '2026-05-10' });

    expect(getOccurrence(task, 2027, '2027-01-05').status).toBe('overdue');
  });
});

describe('listUpcomingTasks', () => {
  it('has nothing overdue from before the plan was made', () => {
    const tasks = regenerateTasks([], LAWN, new Date(2026, 8, 20));

    const statuses = listUpcomingTasks(tasks, '2026-09-20').map(({ status }) => status);

    expect(statuses).not.toContain('overdue');
  });

  it('orders overdue, open and later tasks', () => {
    const tasks = ['2026-05-20', '2026-05-10', '2026-05-02'].map((dueDate) =>
      buildTask({ dueDate }),
    );

    const statuses = listUpcomingTasks(tasks, '2026-05-10').map(({ status }) => status);

    expect(statuses).toEqual(['overdue', 'due', 'upcoming']);
  });

  it('reaches into January from December', () => {
    const tasks = [12, 1, 2, 6].map((month) => buildTask({ month }));

    const startDays = listUpcomingTasks(tasks, '2026-12-20')
      .slice(0, 3)
      .map(({ startDay }) => startDay);

    expect(startDays).toEqual(['2026-12-01', '2027-01-01', '2027-02-01']);
  });

  it("keeps December's task overdue in early January", () => {
    const [occurrence] = listUpcomingTasks([buildTask({ month: 12 })], '2027-01-03');

    expect(occurrence).toMatchObject({ year: 2026, status: 'overdue' });
  });

  it('lists a repeating rule once', () => {
    const tasks = regenerateTasks([], LAWN, new Date(2026, 0, 1));

    const ruleIds = listUpcomingTasks(tasks, '2026-06-02').map(({ task }) => task.ruleId);

    expect(ruleIds.filter((ruleId) => ruleId === 'mow')).toHaveLength(1);
  });

  it.each([{ dueDate: '2026-05-10' }, { source: 'personalized' }, { source: 'scan' }])(
    'does not repeat a completed task with %o',
    (fields) => {
      const task = buildTask({ ...fields, ...COMPLETED_IN_2026 });

      expect(listUpcomingTasks([task], '2027-05-01')).toEqual([]);
    },
  );
});

describe('listMonthOccurrences', () => {
  it('includes a task that is due next year', () => {
    const task = buildTask({ dueDate: '2027-05-10' });

    expect(listMonthOccurrences([task], 5, '2026-10-01')).toHaveLength(1);
  });

  it('omits a dated task that was completed last year', () => {
    const task = buildTask({ dueDate: '2026-05-10', ...COMPLETED_IN_2026 });

    expect(listMonthOccurrences([task], 5, '2027-05-01')).toEqual([]);
  });
});
