import { buildTask } from '../../test/buildTask';
import { applyTaskForm, taskFormSchema } from './taskForm';

const NOW = new Date(2026, 5, 1, 12);

function editTask(task, changes) {
  return applyTaskForm(task, taskFormSchema.parse({ ...task, ...changes }), NOW);
}

describe('taskFormSchema', () => {
  it('rejects a title of spaces', () => {
    expect(taskFormSchema.safeParse(buildTask({ title: '  ' })).success).toBe(false);
  });
});

describe('applyTaskForm', () => {
  it('keeps a personalized task tagged', () => {
    const task = buildTask({ source: 'personalized' });

    expect(editTask(task, { title: 'Edge the drive' }).source).toBe('personalized');
  });

  it('takes the month and year from the date', () => {
    expect(editTask(buildTask(), { dueDate: '2027-02-03' })).toMatchObject({
      month: 2,
      year: 2027,
    });
  });

  it('makes a custom task yearly when its date is removed', () => {
    expect(editTask(buildTask({ dueDate: '2026-05-03' }), { dueDate: null }).year).toBeNull();
  });

  it('keeps the nitrogen amount while the task is still a feed', () => {
    const task = buildTask({ treatment: 'nitrogen', nitrogenGramsPerM2: 2.5 });

    expect(editTask(task, { month: 6 }).nitrogenGramsPerM2).toBe(2.5);
  });

  it('marks a task that becomes a spray as advising a herbicide', () => {
    expect(editTask(buildTask(), { treatment: 'postEmergent' }).advisesHerbicide).toBe(true);
  });

  it("drops last year's completion when a yearly task gets a date", () => {
    const task = buildTask({ completedAt: '2025-05-10T12:00:00.000Z', completedYear: 2025 });

    expect(editTask(task, { dueDate: '2026-06-10' }).completedAt).toBeNull();
  });
});
