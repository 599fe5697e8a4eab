import * as fc from 'fast-check';

import { buildTask } from '../../test/buildTask';
import { GRASSES } from '../catalog';
import { addDaysToDayKey } from '../dates';
import { CLIMATE_ZONES, HEMISPHERES } from '../profile';
import { isDormant } from '../schedule/growth';
import { getMonthOfDay } from '../schedule/months';
import { generateStandardTasks } from '../schedule/standardTasks';
import { planScanSteps } from './scanSteps';

const LAWN = {
  grassType: 'tallFescue',
  climateZone: 'transition',
  hemisphere: 'north',
  soilType: 'loam',
};
const DANDELION = { weedClass: 'broadleaf', lifeCycle: 'perennial' };
const EMPTY_SOIL = { ph: null, n: null, p: null, k: null, amendments: [] };

function planSteps(type, result, { today = '2027-05-10', tasks = [], ...profileFields } = {}) {
  const profile = { ...LAWN, ...profileFields };
  const scan = { id: 'scan-1', type, result };
  return planScanSteps({
    scan,
    tasks: [...generateStandardTasks(profile), ...tasks],
    profile,
    today,
  });
}

function buildCompletedLiming(scanId, completedAt) {
  const amendment = { productId: 'lime', gramsPerM2: 183 };
  return buildTask({ id: `${scanId}:lime-1`, source: 'scan', scanId, amendment, completedAt });
}

function getDueDates(steps) {
  return Object.fromEntries(steps.map(({ key, fields }) => [key, fields.dueDate]));
}

describe('a weed', () => {
  it('is removed, sprayed and scanned again three weeks later', () => {
    expect(getDueDates(planSteps('weed', DANDELION))).toEqual({
      removeWeed: '2027-05-12',
      sprayWeed: '2027-05-12',
      followUp: '2027-06-02',
    });
  });

  it('is not sprayed before growth resumes', () => {
    const steps = planSteps('weed', DANDELION, { today: '2027-01-10' });

    expect(getDueDates(steps).sprayWeed).toBe('2027-04-06');
  });

  it('is not sprayed over new seedlings', () => {
    const steps = planSteps('weed', DANDELION, { today: '2027-09-10' });

    expect(getDueDates(steps).sprayWeed).toBe('2027-10-24');
  });

  it.each([
    ['the owner avoids herbicides', DANDELION, { avoidHerbicides: true }],
    ['the grass tolerates no listed herbicide', DANDELION, { grassType: 'carpetgrass' }],
    [
      'the grass is unknown in a warm zone',
      DANDELION,
      { grassType: null, climateZone: 'tropical' },
    ],
    ['it is a perennial grass', { weedClass: 'grassy', lifeCycle: 'perennial' }, {}],
    ['it is an annual out of season', { lifeCycle: 'summerAnnual' }, { today: '2027-11-20' }],
  ])('gets prevention in place of a spray when %s', (_reason, result, options) => {
    const keys = Object.keys(getDueDates(planSteps('weed', result, options)));

    expect(keys.sort()).toEqual(['followUp', 'preventWeed', 'removeWeed']);
  });
});

describe('a health check', () => {
  it('has no steps for a healthy lawn', () => {
    expect(planSteps('health', { issues: [] })).toEqual([]);
  });

  it('treats a severe issue today and follows it up', () => {
    const steps = planSteps('health', { issues: [{ kind: 'disease', severity: 'high' }] });

    expect(getDueDates(steps)).toEqual({ 'issue-0': '2027-05-10', followUp: '2027-05-31' });
  });

  it.each([
    ['2027-01-10', '2027-04-06'],
    ['2027-07-10', '2027-09-06'],
  ])('rakes maritime moss that is found on %s on %s', (today, expected) => {
    const options = { grassType: 'perennialRyegrass', climateZone: 'maritime', today };

    const steps = planSteps('health', { issues: [{ kind: 'moss', severity: 'low' }] }, options);

    expect(getDueDates(steps)['issue-0']).toBe(expected);
  });

  it('postpones aeration until the summer heat is over', () => {
    const result = { issues: [{ kind: 'compaction', severity: 'high' }] };

    expect(getDueDates(planSteps('health', result, { today: '2027-07-10' }))['issue-0']).toBe(
      '2027-09-04',
    );
  });
});

describe('a soil test', () => {
  it('spaces lime applications at least six months apart, in mild months', () => {
    const steps = planSteps('soil', { ...EMPTY_SOIL, ph: 5.5 });

    expect(getDueDates(steps)).toEqual({ 'lime-1': '2027-10-06', 'lime-2': '2028-04-06' });
  });

  it('spaces the second application from the day on which the first was completed', () => {
    const tasks = [buildCompletedLiming('scan-1', new Date(2027, 3, 12, 12).toISOString())];

    const steps = planSteps('soil', { ...EMPTY_SOIL, ph: 5.5 }, { tasks, today: '2027-09-20' });

    expect(getDueDates(steps)['lime-2']).toBe('2027-10-12');
  });

  it("waits six months after an earlier test's lime", () => {
    const tasks = [buildCompletedLiming('scan-0', new Date(2027, 3, 12, 12).toISOString())];

    const steps = planSteps('soil', { ...EMPTY_SOIL, ph: 5.9 }, { tasks, today: '2027-04-20' });

    expect(getDueDates(steps)).toEqual({ 'lime-1': '2027-10-12' });
  });

  it('follows the southern seasons', () => {
    const steps = planSteps('soil', { ...EMPTY_SOIL, ph: 5.9 }, { hemisphere: 'south' });

    expect(getDueDates(steps)).toEqual({ 'lime-1': '2027-05-12' });
  });

  it('keeps an extra feed away from a planned one', () => {
    const steps = planSteps('soil', { ...EMPTY_SOIL, n: 'low' }, { today: '2027-09-01' });

    expect(getDueDates(steps)).toEqual({ 'nitrogen-1': '2027-10-08' });
  });

  it('gives a potash task its dose for the calculator', () => {
    const [step] = planSteps('soil', { ...EMPTY_SOIL, k: 'medium' });

    expect(step.fields.amendment).toEqual({ productId: 'potassium', gramsPerM2: 4.9 });
  });

  it('schedules the printed recommendation in place of the calculated one', () => {
    const amendments = [{ productId: 'lime', product: 'Dolomite', rate: '200 g/m²', timing: '' }];

    const steps = planSteps('soil', { ...EMPTY_SOIL, ph: 5, amendments });

    expect(steps.map(({ kind }) => kind)).toEqual(['applyPrinted']);
  });

  it('never dates a step in the past, or nitrogen in dormancy, for any lawn', () => {
    const optionsArbitrary = fc.record({
      grassType: fc.constantFrom(null, ...GRASSES.map(({ id }) => id)),
      climateZone: fc.constantFrom(null, ...CLIMATE_ZONES),
      hemisphere: fc.constantFrom(...HEMISPHERES),
      today: fc.nat(365).map((dayCount) => addDaysToDayKey('2027-01-01', dayCount)),
    });
    const result = { ...EMPTY_SOIL, ph: 4.5, n: 'low', p: 'low', k: 'low' };

    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const dueDates = getDueDates(planSteps('soil', result, options));

        expect(Object.values(dueDates).every((dueDate) => dueDate > options.today)).toBe(true);
        expect(isDormant(options, getMonthOfDay(dueDates['nitrogen-1']))).toBe(false);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
