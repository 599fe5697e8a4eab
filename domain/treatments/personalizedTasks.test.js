import { mentionsHerbicide } from '../herbicides';
import { createTask, taskSchema } from '../schedule/task';
import { createPersonalizedTasks, listPlanScans } from './personalizedTasks';

const NOW = new Date(2027, 10, 15, 12);

function buildPlanTask(fields) {
  return {
    title: 'Dig out dandelions',
    category: 'weedControl',
    month: 4,
    notes: '',
    reason: 'They grow by the path.',
    treatment: null,
    nitrogenGramsPerM2: null,
    ...fields,
  };
}

function createProposals(planTasks, { tasks = [], avoidHerbicides = false } = {}) {
  const profile = { avoidHerbicides };
  const detectHerbicide = (text) => mentionsHerbicide(text, []);
  return createPersonalizedTasks({ planTasks, tasks, profile, detectHerbicide, now: NOW });
}

describe('createPersonalizedTasks', () => {
  it('creates a valid personalized task in the next occurrence of its month', () => {
    const [task] = createProposals([buildPlanTask()]);

    expect(taskSchema.parse(task)).toMatchObject({ source: 'personalized', year: 2028, month: 4 });
  });

  it('orders proposals from this month onward', () => {
    const proposals = createProposals([buildPlanTask(), buildPlanTask({ month: 11 })]);

    expect(proposals.map(({ month }) => month)).toEqual([11, 4]);
  });

  it('leaves out a proposal that was accepted and then renamed', () => {
    const [acceptedTask] = createProposals([buildPlanTask()]);
    const tasks = [{ ...acceptedTask, title: 'Weed the path' }];

    expect(createProposals([buildPlanTask()], { tasks })).toEqual([]);
  });

  it('leaves out a proposal that repeats a custom task in another case', () => {
    const tasks = [
      createTask({ id: '1', source: 'custom', title: 'dig out  DANDELIONS', month: 4 }),
    ];

    expect(createProposals([buildPlanTask()], { tasks })).toEqual([]);
  });

  it('keeps one of two equal proposals', () => {
    expect(createProposals([buildPlanTask(), buildPlanTask()])).toHaveLength(1);
  });

  it.each([{ treatment: 'postEmergent' }, { notes: 'Or use Dicamba.' }])(
    'leaves out %o for an owner who avoids herbicides',
    (fields) => {
      const planTasks = [buildPlanTask(fields)];

      expect(createProposals(planTasks, { avoidHerbicides: true })).toEqual([]);
    },
  );

  it('marks a proposal whose notes name a herbicide', () => {
    const [task] = createProposals([buildPlanTask({ notes: 'Or use Dicamba.' })]);

    expect(task.advisesHerbicide).toBe(true);
  });
});

describe('listPlanScans', () => {
  function buildDatedScan(day, saved = true) {
    return { saved, createdAt: new Date(2027, 4, day, 23).toISOString(), result: { type: 'weed' } };
  }

  it('returns the five newest results with their local day', () => {
    const scans = [1, 6, 2, 3, 4, 5].map((day) => buildDatedScan(day));

    expect(listPlanScans(scans)).toEqual(
      [6, 5, 4, 3, 2].map((day) => ({ type: 'weed', scannedOn: `2027-05-0${day}` })),
    );
  });

  it('leaves out an unsaved scan', () => {
    expect(listPlanScans([buildDatedScan(1, false)])).toEqual([]);
  });
});
