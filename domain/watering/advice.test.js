import * as fc from 'fast-check';

import { buildWaterLog } from '../../test/buildWaterLog';
import { buildProfile } from '../../test/factories';
import { buildForecast, FORECAST_NOW } from '../../test/buildWeather';
import { convertToQuarterInches, MM_PER_INCH } from '../units';
import { getWateringAdvice } from './advice';

const LAWN = { grassType: 'tallFescue', climateZone: 'transition', hemisphere: 'north', lat: 40 };
const NEXT_MORNING = new Date('2026-06-12T01:00:00Z');

function getAdvice({ profile, logs = [], ...forecastFields } = {}) {
  return getWateringAdvice({
    profile: buildProfile({ ...LAWN, ...profile }),
    freshForecast: buildForecast(forecastFields),
    logs,
    now: FORECAST_NOW,
  });
}

function getAdviceWithoutForecast(now, profile) {
  return getWateringAdvice({
    profile: buildProfile({ ...LAWN, ...profile }),
    freshForecast: null,
    logs: [],
    now,
  });
}

function buildLog(level, dayOfJune) {
  return buildWaterLog(level, new Date(2026, 5, dayOfJune, 7));
}

describe('a dry lawn', () => {
  it('is advised a Deep watering tomorrow after a dry week', () => {
    expect(getAdvice()).toMatchObject({ kind: 'waterTomorrow', level: 'deep', amountMm: 25 });
  });

  it('is not held back by a log dated weeks ahead by a wrong clock', () => {
    expect(getAdvice({ logs: [buildLog('deep', 30)] }).kind).toBe('waterTomorrow');
  });

  it('is advised to water today before 10:00', () => {
    expect(getAdvice({ now: new Date('2026-06-11T06:00:00Z') }).kind).toBe('waterToday');
  });

  it('is advised a Medium watering for a deficit of 16 mm', () => {
    expect(getAdvice({ everyDay: { et0Mm: 2.5 } })).toMatchObject({ amountMm: 12, deficitMm: 16 });
  });

  it('waits for useful rain within three days', () => {
    expect(getAdvice({ byOffset: { 2: { rainMm: 10 } } })).toEqual({
      kind: 'waitForRain',
      dayKey: '2026-06-13',
      daysAhead: 2,
      rainMm: 10,
    });
  });

  it.each([
    ['drizzle', { 1: { rainMm: 4 } }],
    ['rain on the fourth day', { 3: { rainMm: 30 } }],
  ])('does not wait for %s', (_, byOffset) => {
    expect(getAdvice({ byOffset }).kind).toBe('waterTomorrow');
  });

  it('is not watered on a frosty morning', () => {
    expect(getAdvice({ byOffset: { 1: { minC: -1 } } }).kind).toBe('waitForThaw');
  });

  it('is dry again a week after a downpour', () => {
    expect(getAdvice({ byOffset: { [-7]: { rainMm: 80 } } }).kind).toBe('waterTomorrow');
  });
});

describe('a moist lawn', () => {
  it('is covered by recent rain', () => {
    expect(getAdvice({ byOffset: { [-1]: { rainMm: 30 } } })).toEqual({
      kind: 'coveredByRain',
      rainMm: 30,
      useMm: 32,
    });
  });

  it('needs nothing once the advised watering is logged', () => {
    expect(getAdvice({ logs: [buildLog('deep', 11)] }).kind).toBe('moist');
  });

  it('does not credit the rain when watering did the work', () => {
    const advice = getAdvice({ byOffset: { [-6]: { rainMm: 12 } }, logs: [buildLog('deep', 10)] });

    expect(advice.kind).toBe('moist');
  });
});

describe('dormancy', () => {
  const COOL_WEEK = { minC: 8, maxC: 18 };

  it('stops advice for warm-season grass in a cool week', () => {
    expect(getAdvice({ profile: { grassType: 'bermuda' }, everyDay: COOL_WEEK })).toEqual({
      kind: 'dormant',
    });
  });

  it('does not stop advice for cool-season grass in the same week', () => {
    expect(getAdvice({ everyDay: COOL_WEEK }).kind).toBe('waterTomorrow');
  });

  it('does not stop advice in a heat wave', () => {
    expect(getAdvice({ everyDay: { minC: 28, maxC: 42 } }).kind).toBe('waterTomorrow');
  });

  it.each([
    ['north', new Date(2026, 0, 15)],
    ['south', new Date(2026, 6, 15)],
  ])('follows the calendar of the %s without a forecast', (hemisphere, now) => {
    expect(getAdviceWithoutForecast(now, { hemisphere })).toEqual({ kind: 'dormant' });
  });
});

describe('missing data', () => {
  it('gives no advice in the growing season without a forecast', () => {
    expect(getAdviceWithoutForecast(FORECAST_NOW)).toBeNull();
  });

  it.each([
    ['past rain', { [-3]: { rainMm: null } }],
    ['past water use', { [-3]: { et0Mm: null, maxC: null } }],
    ['coming rain', { 2: { rainMm: null } }],
  ])('gives no advice when %s is null', (_, byOffset) => {
    expect(getAdvice({ byOffset })).toBeNull();
  });

  it("does not count yesterday's forecast rain as fallen", () => {
    const byOffset = { 0: { rainMm: 30 } };

    expect(getAdvice({ fetchedAt: FORECAST_NOW, now: NEXT_MORNING, byOffset })).toBeNull();
  });

  it('still advises past midnight when yesterday was forecast dry', () => {
    expect(getAdvice({ fetchedAt: FORECAST_NOW, now: NEXT_MORNING }).kind).toBe('waterToday');
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 1, numRuns: 300 };
  const dayArbitrary = fc.record({
    rainMm: fc.oneof(fc.constant(0), fc.constant(0), fc.integer({ min: 0, max: 12 })),
    et0Mm: fc.integer({ min: 0, max: 9 }),
  });
  const weatherArbitrary = fc
    .array(dayArbitrary, { minLength: 14, maxLength: 14 })
    .map((days) => Object.fromEntries(days.map((day, index) => [index - 7, day])));
  const logArbitrary = fc
    .tuple(fc.constantFrom('light', 'medium', 'deep'), fc.integer({ min: 1, max: 11 }))
    .map(([level, dayOfJune]) => buildLog(level, dayOfJune));
  const inputArbitrary = fc.record({
    byOffset: weatherArbitrary,
    logs: fc.array(logArbitrary, { maxLength: 2 }),
  });

  function getAdvisedMm(input) {
    return getAdvice(input).amountMm ?? 0;
  }

  it('never advises more water after more rain', () => {
    const offsetArbitrary = fc.integer({ min: -7, max: 6 });
    fc.assert(
      fc.property(inputArbitrary, offsetArbitrary, fc.nat(80), (input, offset, extraMm) => {
        const day = input.byOffset[offset];
        const byOffset = { ...input.byOffset, [offset]: { ...day, rainMm: day.rainMm + extraMm } };

        expect(getAdvisedMm({ ...input, byOffset })).toBeLessThanOrEqual(getAdvisedMm(input));
      }),
      OPTIONS,
    );
  });

  it('advises nothing more once its advice is logged', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const { level } = getAdvice(input);
        fc.pre(level !== undefined);

        expect(getAdvisedMm({ ...input, logs: [...input.logs, buildLog(level, 11)] })).toBe(0);
      }),
      OPTIONS,
    );
  });

  it('advises the same depth in metric and imperial, within 1 mm', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const metricMm = getAdvisedMm({ ...input, profile: { unitSystem: 'metric' } });
        const shownInches = convertToQuarterInches(
          getAdvisedMm({ ...input, profile: { unitSystem: 'imperial' } }),
        );

        expect(Math.abs(shownInches * MM_PER_INCH - metricMm)).toBeLessThan(1);
      }),
      OPTIONS,
    );
  });
});
