import { GRASSES } from '../catalog';
import { CLIMATE_ZONES, HEMISPHERES } from '../profile';
import { generateStandardTasks } from '../schedule/standardTasks';
import { createTask } from '../schedule/task';
import { findTaskConflicts } from './conflicts';

const OHIO_LAWN = { grassType: 'tallFescue', climateZone: 'cold', hemisphere: 'north' };
const SYDNEY_LAWN = { grassType: 'kikuyu', climateZone: 'subtropical', hemisphere: 'south' };
const TODAY = '2027-01-10';

function buildTreatment(treatment, dueDate, fields) {
  return createTask({
    id: `${treatment}-${dueDate}`,
    source: 'custom',
    category: 'other',
    createdAt: '2027-01-01T12:00:00Z',
    treatment,
    dueDate,
    ...fields,
  });
}

function buildFeed(dueDate, nitrogenGramsPerM2, fields) {
  return buildTreatment('nitrogen', dueDate, { nitrogenGramsPerM2, ...fields });
}

function findConflicts(task, tasks, profile = OHIO_LAWN) {
  return findTaskConflicts({ task, tasks, profile, today: TODAY });
}

function listConflictTypes(task, tasks, profile) {
  return findConflicts(task, tasks, profile).map(({ type }) => type);
}

describe('nitrogen', () => {
  it('accepts two light feeds in one month', () => {
    expect(findConflicts(buildFeed('2027-05-02', 2), [buildFeed('2027-05-28', 2.5)])).toEqual([]);
  });

  it.each(['standard', 'custom', 'personalized', 'scan'])(
    'counts a %s feed toward the month',
    (source) => {
      const otherFeed = buildFeed(null, 3, { source, month: 5 });

      expect(findConflicts(buildFeed('2027-05-02', 3), [otherFeed])).toEqual([
        { type: 'monthlyNitrogen', totalGramsPerM2: 6, limitGramsPerM2: 4.9 },
      ]);
    },
  );

  it('adds up feeds on either side of the end of a month', () => {
    expect(listConflictTypes(buildFeed('2027-04-30', 3), [buildFeed('2027-05-01', 3)])).toEqual([
      'monthlyNitrogen',
    ]);
  });

  it('counts a feed without an amount as a full dose', () => {
    expect(listConflictTypes(buildFeed('2027-05-02', null), [buildFeed('2027-05-20', 1)])).toEqual([
      'monthlyNitrogen',
    ]);
  });

  it('counts a completed feed on the day of its completion', () => {
    const lateFeed = buildFeed('2027-05-02', 4, { completedAt: '2027-07-10T12:00:00Z' });

    expect(listConflictTypes(buildFeed('2027-07-15', 4), [lateFeed])).toEqual(['monthlyNitrogen']);
  });

  it('does not count a saved task against itself', () => {
    const feed = buildFeed('2027-05-02', 4.9);

    expect(findConflicts(feed, [feed])).toEqual([]);
  });

  it('reports more than the yearly limit of the grass', () => {
    const feeds = ['05', '06', '07', '09'].map((month) => buildFeed(`2027-${month}-10`, 4.5));

    expect(findConflicts(buildFeed('2027-10-10', 4.5), feeds)).toEqual([
      { type: 'annualNitrogen', totalGramsPerM2: 22.5, limitGramsPerM2: 20 },
    ]);
  });

  it('adds up a southern season across the new year', () => {
    const feeds = ['2026-10-10', '2026-11-10', '2026-12-10'].map((day) => buildFeed(day, 4));

    expect(listConflictTypes(buildFeed('2027-02-10', 4), feeds, SYDNEY_LAWN)).toEqual([
      'annualNitrogen',
    ]);
  });

  it.each([
    ['2027-01-20', OHIO_LAWN],
    ['2027-07-20', SYDNEY_LAWN],
  ])('reports a feed on %s while the grass is dormant', (dueDate, profile) => {
    expect(listConflictTypes(buildFeed(dueDate, 2), [], profile)).toEqual(['dormantNitrogen']);
  });

  it('reports nothing for a feed that is done', () => {
    const feed = buildFeed('2027-01-05', 9, { completedAt: '2027-01-05T12:00:00Z' });

    expect(findConflicts(feed, [])).toEqual([]);
  });
});

describe('seeding', () => {
  const seeding = buildTreatment('seeding', '2027-09-01');

  it.each([
    ['preEmergent', '2027-06-09', false],
    ['preEmergent', '2027-06-10', true],
    ['preEmergent', '2027-10-12', true],
    ['preEmergent', '2027-10-13', false],
    ['postEmergent', '2027-08-11', false],
    ['postEmergent', '2027-08-12', true],
    ['postEmergent', '2027-09-28', true],
    ['postEmergent', '2027-09-29', false],
  ])('on 1 September with a %s on %s conflicts: %s', (treatment, dueDate, isConflict) => {
    const conflicts = findConflicts(seeding, [buildTreatment(treatment, dueDate)]);

    expect(conflicts).toHaveLength(isConflict ? 1 : 0);
  });

  it('is named in the conflict of a pre-emergent', () => {
    expect(findConflicts(buildTreatment('preEmergent', '2027-08-01'), [seeding])).toEqual([
      { type: 'seedingNearHerbicide', otherTask: seeding },
    ]);
  });

  it("conflicts with last year's occurrence of a yearly pre-emergent", () => {
    const yearlyPreEmergent = buildTreatment('preEmergent', null, { month: 12 });

    expect(listConflictTypes(buildTreatment('seeding', '2027-02-01'), [yearlyPreEmergent])).toEqual(
      ['seedingNearHerbicide'],
    );
  });
});

describe('standard plans', () => {
  it.each(CLIMATE_ZONES)('have no conflict for any grass in a %s zone', (climateZone) => {
    const profiles = [null, ...GRASSES.map(({ id }) => id)].flatMap((grassType) =>
      HEMISPHERES.map((hemisphere) => ({ grassType, climateZone, hemisphere, soilType: 'loam' })),
    );

    const conflictingTasks = profiles.flatMap((profile) => {
      const tasks = generateStandardTasks(profile);
      return tasks
        .filter((task) => findConflicts(task, tasks, profile).length > 0)
        .map((task) => `${profile.grassType} ${profile.hemisphere} ${task.id}`);
    });

    expect(conflictingTasks).toEqual([]);
  });
});

describe('an overdue feed', () => {
  it('is checked for today, when the lawn is dormant', () => {
    expect(findConflicts(buildFeed('2026-10-10', 2), [])).toEqual([
      { type: 'dormantNitrogen', month: 1 },
    ]);
  });
});

describe('amendments', () => {
  function buildLiming(scanId, dueDate, fields) {
    const amendment = { productId: 'lime', gramsPerM2: 200 };
    return buildTreatment(null, dueDate, { source: 'scan', scanId, amendment, ...fields });
  }
  const LIMING = buildLiming('first', '2027-04-10');

  it('conflict when two soil tests plan one product', () => {
    expect(listConflictTypes(LIMING, [buildLiming('second', '2027-10-10')])).toEqual([
      'duplicateAmendment',
    ]);
  });

  it('do not conflict with their own later application', () => {
    expect(findConflicts(LIMING, [buildLiming('first', '2027-10-10')])).toEqual([]);
  });

  it('do not conflict with a completed application', () => {
    const completedAt = '2026-04-10T12:00:00.000Z';

    expect(findConflicts(LIMING, [buildLiming('second', '2026-04-10', { completedAt })])).toEqual(
      [],
    );
  });
});
