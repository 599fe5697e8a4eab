import { findGrass, GRASSES } from '../catalog';
import { getNitrogenLimits } from '../fertilizer/limits';
import { CLIMATE_ZONES, HEMISPHERES, SOIL_TYPES } from '../profile';
import { isDormant } from './growth';
import { MONTHS, shiftMonth } from './months';
import { RULES } from './rules';
import { generateStandardTasks } from './standardTasks';
import { TASK_CATEGORIES, taskSchema } from './task';

const DIMENSIONS = {
  grassType: [null, ...GRASSES.map((grass) => grass.id)],
  climateZone: [null, ...CLIMATE_ZONES],
  hemisphere: HEMISPHERES,
  soilType: SOIL_TYPES,
  avoidHerbicides: [false, true],
};
const PLANS = Object.entries(DIMENSIONS)
  .reduce(
    (profiles, [field, values]) =>
      profiles.flatMap((profile) => values.map((value) => ({ ...profile, [field]: value }))),
    [{}],
  )
  .map((profile) => ({ profile, tasks: generateStandardTasks(profile) }));

function findViolations(isViolation) {
  return PLANS.flatMap(({ profile, tasks }) =>
    tasks.filter((task) => isViolation(task, profile, tasks)).map(({ id }) => ({ profile, id })),
  ).slice(0, 3);
}

function generatePlan(grassType, climateZone, overrides) {
  const defaults = { hemisphere: 'north', soilType: 'loam' };
  return generateStandardTasks({ grassType, climateZone, ...defaults, ...overrides });
}

function listMonths(tasks, field, value) {
  return tasks.filter((task) => task[field] === value).map((task) => task.month);
}

function sumNitrogen(tasks) {
  return tasks.reduce((sum, task) => sum + task.nitrogenGramsPerM2, 0);
}

function countMonthsBetween(earlierTask, laterTask) {
  return (laterTask.month - earlierTask.month + 12) % 12;
}

describe('every standard plan', () => {
  it.each([
    ['has valid tasks', (task) => !taskSchema.safeParse(task).success],
    ['has unique ids', (task, _, tasks) => tasks.find(({ id }) => id === task.id) !== task],
    [
      'has no nitrogen, seeding or mowing while dormant',
      (task, profile) =>
        (['nitrogen', 'seeding'].includes(task.treatment) || task.ruleId === 'mow') &&
        isDormant(profile, task.month),
    ],
    [
      'has no seeding in the 4 months after a pre-emergent',
      (task, _, tasks) =>
        task.category === 'seeding' &&
        tasks.some(
          (other) => other.treatment === 'preEmergent' && countMonthsBetween(other, task) < 4,
        ),
    ],
    [
      'has no herbicide in the month of a seeding',
      (task, _, tasks) =>
        task.advisesHerbicide && listMonths(tasks, 'category', 'seeding').includes(task.month),
    ],
    [
      'has no seeding of a grass that is sold only as sod',
      (task, { grassType }) =>
        task.category === 'seeding' && findGrass(grassType)?.isSoldAsSeed === false,
    ],
    [
      'keeps the nitrogen of a month within a single dose',
      (task, profile, tasks) =>
        task.treatment === 'nitrogen' &&
        sumNitrogen(tasks.filter(({ month }) => month === task.month)) >
          getNitrogenLimits(profile).singleGramsPerM2,
    ],
    [
      "keeps the nitrogen of a year within the grass's maximum",
      (task, profile, tasks) =>
        task.treatment === 'nitrogen' &&
        sumNitrogen(tasks) > getNitrogenLimits(profile).annualGramsPerM2,
    ],
    [
      'has an amount for each feed and seeding',
      (task) =>
        ['nitrogen', 'seeding'].includes(task.treatment) &&
        !(task.nitrogenGramsPerM2 > 0 || task.seedGramsPerM2 > 0),
    ],
    [
      'has no herbicide when avoidHerbicides is set',
      (task, profile) => profile.avoidHerbicides && task.advisesHerbicide,
    ],
    [
      'has no spray for a grass without a tolerated ingredient',
      (task, { grassType }) =>
        task.treatment === 'postEmergent' &&
        findGrass(grassType)?.herbicides.tolerated.length === 0,
    ],
    [
      'has no winter task in the tropics',
      (task, { climateZone }) =>
        climateZone === 'tropical' && /spring|autumn|winter|final|rest|store/i.test(task.ruleId),
    ],
  ])('%s', (_, isViolation) => {
    expect(findViolations(isViolation)).toEqual([]);
  });

  it('has a task in every month', () => {
    const hasEmptyMonth = ({ tasks }) => new Set(tasks.map((task) => task.month)).size < 12;

    expect(PLANS.filter(hasEmptyMonth)).toEqual([]);
  });

  it('has weed control', () => {
    const lacksWeedControl = ({ tasks }) => !tasks.some((task) => task.category === 'weedControl');

    expect(PLANS.filter(lacksWeedControl)).toEqual([]);
  });
});

describe('generateStandardTasks', () => {
  it('uses every rule in some plan', () => {
    const ruleIds = new Set(PLANS.flatMap(({ tasks }) => tasks.map((task) => task.ruleId)));

    expect(ruleIds).toEqual(new Set(Object.keys(RULES)));
  });

  it.each(CLIMATE_ZONES)('covers every category for tall fescue in a %s zone', (climateZone) => {
    const categories = generatePlan('tallFescue', climateZone).map((task) => task.category);

    expect(new Set(categories)).toEqual(new Set(TASK_CATEGORIES));
  });

  it.each(CLIMATE_ZONES)('shifts a southern %s plan by 6 months', (climateZone) => {
    const northernTasks = generatePlan('bermuda', climateZone);
    const southernTasks = generatePlan('bermuda', climateZone, { hemisphere: 'south' });

    expect(southernTasks.map((task) => `${task.ruleId} ${task.month}`).sort()).toEqual(
      northernTasks.map((task) => `${task.ruleId} ${shiftMonth(task.month, 'south')}`).sort(),
    );
  });

  it('gives an unknown grass the cool-season plan', () => {
    expect(generatePlan(null, 'cold')).toEqual(generatePlan('coolSeasonMix', 'cold'));
  });

  it.each(['subtropical', 'tropical'])('does not treat an unknown grass in a %s zone', (zone) => {
    expect(generatePlan(null, zone).filter((task) => task.treatment !== null)).toEqual([]);
  });

  it('gives centipede no nitrogen from March to May', () => {
    const tasks = generatePlan('centipede', 'subtropical');

    expect(listMonths(tasks, 'treatment', 'nitrogen')).toEqual([6, 7, 9]);
  });

  it('lowers the dose on sand', () => {
    const tasks = generatePlan('bermuda', 'subtropical', { soilType: 'sand' });

    expect(Math.max(...tasks.map((task) => task.nitrogenGramsPerM2))).toBe(3.4);
  });

  it('sets reminders on feeds, pre-emergents and overseeding', () => {
    const tasks = generatePlan('tallFescue', 'cold').filter((task) => task.reminder);

    expect(tasks.map((task) => task.ruleId)).toEqual([
      'springPreEmergent',
      'springFeed',
      'overseed',
      'autumnFeed',
      'finalFeed',
    ]);
  });
});

describe('reference lawns', () => {
  it('gives tall fescue in Ohio most of its nitrogen in autumn', () => {
    const feeds = generatePlan('tallFescue', 'cold').filter((task) => task.nitrogenGramsPerM2);

    expect(feeds.map((task) => [task.month, task.nitrogenGramsPerM2])).toEqual([
      [5, 2.5],
      [9, 4.9],
      [10, 4.9],
    ]);
  });

  it('mows tall fescue higher in summer', () => {
    const tasks = generatePlan('tallFescue', 'transition');

    expect(tasks.find((task) => task.id === 'mow-7').mowing).toMatchObject({ minMm: 89 });
  });

  it('gives bermuda in Texas a pre-emergent in February and September', () => {
    const tasks = generatePlan('bermuda', 'subtropical');

    expect(listMonths(tasks, 'treatment', 'preEmergent')).toEqual([2, 9]);
  });

  it('controls moss on ryegrass in England, with no pre-emergent', () => {
    const tasks = generatePlan('perennialRyegrass', 'maritime');

    expect(
      tasks.filter((task) => task.category === 'weedControl').map((task) => task.ruleId),
    ).toEqual(['treatMoss', 'rakeMoss', 'sprayWeeds']);
  });

  it('feeds St. Augustine in Sydney from October to March', () => {
    const tasks = generatePlan('stAugustine', 'subtropical', { hemisphere: 'south' });

    expect(listMonths(tasks, 'treatment', 'nitrogen')).toEqual([1, 3, 10, 12]);
  });

  it('mows St. Augustine in Sydney at the Australian height', () => {
    const tasks = generatePlan('stAugustine', 'subtropical', { hemisphere: 'south' });

    expect(tasks.find((task) => task.id === 'mow-1').mowing).toMatchObject({
      minMm: 30,
      maxMm: 50,
    });
  });

  it('mows carpetgrass in Singapore all year', () => {
    expect(listMonths(generatePlan('carpetgrass', 'tropical'), 'ruleId', 'mow')).toEqual(MONTHS);
  });
});
