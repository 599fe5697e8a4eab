import { buildRuleTask } from '../../test/buildRuleTask';
import { buildTask } from '../../test/buildTask';
import { listActiveTasks } from './herbicideTasks';
import { listUpcomingTasks } from './occurrences';
import { applyTaskForm } from './taskForm';

const AVOIDING_PROFILE = { avoidHerbicides: true };
const COMPLETED_SPRAY = buildRuleTask('sprayWeeds', {
  completedAt: '2026-06-02T12:00:00.000Z',
  completedYear: 2026,
});

describe('listActiveTasks', () => {
  it.each(['standard', 'personalized', 'scan'])('hides an unfinished %s spray', (source) => {
    const task = buildTask({ source, treatment: 'postEmergent' });

    expect(listActiveTasks([task], AVOIDING_PROFILE)).toEqual([]);
  });

  it('keeps a spray when herbicides are allowed', () => {
    const task = buildRuleTask('sprayWeeds');

    expect(listActiveTasks([task], { avoidHerbicides: false })).toEqual([task]);
  });

  it("keeps the owner's own spray", () => {
    const task = buildTask({ source: 'custom', treatment: 'postEmergent' });

    expect(listActiveTasks([task], AVOIDING_PROFILE)).toEqual([task]);
  });

  it('keeps a suggested task that the owner edited into a spray', () => {
    const task = buildTask({ source: 'personalized' });
    const editedTask = applyTaskForm(
      task,
      { ...task, treatment: 'postEmergent' },
      new Date(2026, 0, 1),
    );

    expect(listActiveTasks([editedTask], AVOIDING_PROFILE)).toEqual([editedTask]);
  });

  it('keeps a completed spray', () => {
    expect(listActiveTasks([COMPLETED_SPRAY], AVOIDING_PROFILE)).toHaveLength(1);
  });

  it('does not repeat a completed spray next year', () => {
    const tasks = listActiveTasks([COMPLETED_SPRAY], AVOIDING_PROFILE);

    expect(listUpcomingTasks(tasks, '2027-06-01')).toEqual([]);
  });
});
