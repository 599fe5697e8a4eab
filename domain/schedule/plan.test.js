import { buildTask } from '../../test/buildTask';
import { getOccurrence } from './occurrences';
import { isPlanOutdated, regenerateTasks } from './plan';
import { applyTaskForm } from './taskForm';

const LAWN = {
  grassType: 'tallFescue',
  climateZone: 'cold',
  hemisphere: 'north',
  soilType: 'loam',
};
const NOW = new Date(2026, 5, 1, 12);
const COMPLETED = { completedAt: '2026-04-12T12:00:00.000Z', completedYear: 2026 };

function buildPlan(taskId, transformTask) {
  return regenerateTasks([], LAWN, new Date(2026, 0, 1)).map((task) =>
    task.id === taskId ? transformTask(task) : task,
  );
}

function findTask(tasks, taskId) {
  return tasks.find((task) => task.id === taskId);
}

describe('regenerateTasks', () => {
  it.each(['custom', 'personalized', 'scan'])('keeps a %s task', (source) => {
    const task = buildTask({ source });

    expect(regenerateTasks([task], LAWN, NOW)).toContainEqual(task);
  });

  it('changes nothing for the same profile', () => {
    const tasks = buildPlan('springFeed', (task) => ({ ...task, ...COMPLETED, reminder: false }));

    expect(regenerateTasks(tasks, LAWN, NOW)).toEqual(tasks);
  });

  it('keeps the completion of a task that moves to another month', () => {
    const tasks = buildPlan('springFeed', (task) => ({ ...task, ...COMPLETED }));

    const newTasks = regenerateTasks(tasks, { ...LAWN, climateZone: 'transition' }, NOW);

    expect(findTask(newTasks, 'springFeed')).toMatchObject({ month: 3, ...COMPLETED });
  });

  it('keeps completed work that the new plan lacks, for this year only', () => {
    const tasks = buildPlan('springPreEmergent', (task) => ({ ...task, ...COMPLETED }));

    const newTasks = regenerateTasks(tasks, { ...LAWN, avoidHerbicides: true }, NOW);

    expect(newTasks.filter((task) => task.advisesHerbicide)).toMatchObject([{ year: 2026 }]);
  });

  it('restores a deleted standard task without making it overdue', () => {
    const tasks = buildPlan().filter((task) => task.id !== 'springFeed');

    const task = findTask(regenerateTasks(tasks, LAWN, NOW), 'springFeed');

    expect(getOccurrence(task, 2026, '2026-06-01').status).toBe('missed');
  });

  it('does not add an edited task again', () => {
    const tasks = buildPlan('aerate', (task) =>
      applyTaskForm(task, { ...task, title: 'Hire the aerator', month: 10 }, NOW),
    );

    const aerations = regenerateTasks(tasks, LAWN, NOW).filter((t) => t.category === 'aeration');

    expect(aerations).toMatchObject([{ source: 'custom', title: 'Hire the aerator', month: 10 }]);
  });
});

describe('isPlanOutdated', () => {
  it.each([
    [{ grassType: 'bermuda' }, true],
    [{ climateZone: 'maritime' }, true],
    [{ hemisphere: 'south' }, true],
    [{ soilType: 'clay' }, true],
    [{ avoidHerbicides: true }, true],
    [{ soilType: 'unknown' }, false],
    [{ areaValue: 500, unitSystem: 'imperial' }, false],
  ])('for %o is %s', (changes, expected) => {
    expect(isPlanOutdated(LAWN, { ...LAWN, ...changes })).toBe(expected);
  });
});
