import { buildRuleTask } from '../../test/buildRuleTask';
import { buildProfile } from '../../test/factories';
import { buildForecastOn } from '../../test/buildWeather';
import { getSoilOutlook } from './soilTemperature';

const LAWN = { grassType: 'tallFescue', climateZone: 'transition', hemisphere: 'north' };

function getOutlook({ todayKey = '2026-04-02', soilC, profile, tasks = [], ...fields }) {
  const forecast = buildForecastOn(todayKey, { everyDay: { soilTemperatureC: soilC }, ...fields });
  return getSoilOutlook({ tasks, profile: buildProfile({ ...LAWN, ...profile }) }, forecast);
}

function findWindow(kind, options) {
  return getOutlook(options).windows.find((soilWindow) => soilWindow.kind === kind);
}

describe('soil temperature', () => {
  it('is a five-day mean, so one warm day moves it little', () => {
    expect(getOutlook({ soilC: 8, byOffset: { 0: { soilTemperatureC: 13 } } })).toMatchObject({
      temperatureC: 9,
      isEstimate: false,
    });
  });

  it('is estimated from the air when the forecast lacks it', () => {
    expect(getOutlook({ soilC: null })).toMatchObject({ temperatureC: 17, isEstimate: true });
  });

  it('is null when the air temperature is missing too', () => {
    expect(getOutlook({ soilC: null, byOffset: { [-2]: { minC: null } } })).toBeNull();
  });

  it('is null without a fresh forecast', () => {
    expect(getSoilOutlook({ tasks: [], profile: buildProfile() }, null)).toBeNull();
  });
});

describe('the crabgrass window', () => {
  it.each([
    [9.9, 'tooCold'],
    [10, 'open'],
    [13, 'open'],
    [14, 'closed'],
  ])('at %d °C is %s', (soilC, status) => {
    expect(findWindow('crabgrass', { soilC }).status).toBe(status);
  });

  it('opens on the day that the forecast mean reaches 10 °C', () => {
    const byOffset = { 1: { soilTemperatureC: 12 }, 2: { soilTemperatureC: 12 } };

    expect(findWindow('crabgrass', { soilC: 9, byOffset })).toMatchObject({
      status: 'opening',
      dayKey: '2026-04-04',
    });
  });

  it('opens in October in the south', () => {
    const options = { soilC: 11, todayKey: '2026-10-02', profile: { hemisphere: 'south' } };

    expect(findWindow('crabgrass', options).status).toBe('open');
  });

  it.each([
    ['in autumn', { todayKey: '2026-10-02' }],
    ['without weedkillers', { profile: { avoidHerbicides: true } }],
    ['in a maritime climate', { profile: { climateZone: 'maritime' } }],
    [
      'for an unknown grass in a warm zone',
      { profile: { grassType: null, climateZone: 'subtropical' } },
    ],
    [
      'in a cool mediterranean May',
      { todayKey: '2026-05-12', profile: { climateZone: 'mediterranean' } },
    ],
    ['in the tropics', { profile: { climateZone: 'tropical' } }],
  ])('is absent %s', (_, options) => {
    expect(findWindow('crabgrass', { soilC: 11, ...options })).toBeUndefined();
  });
});

it.each([
  ['2026-03-20T12:00:00.000Z', []],
  ['2025-03-20T12:00:00.000Z', ['crabgrass', 'seeding']],
])('after a preventer on %s the windows are %j', (completedAt, expected) => {
  const tasks = [buildRuleTask('springPreEmergent', { completedAt })];

  expect(getOutlook({ soilC: 11, tasks }).windows.map(({ kind }) => kind)).toEqual(expected);
});

describe('the seeding window', () => {
  it.each([
    ['tallFescue', 9, 'tooCold'],
    ['tallFescue', 15, 'open'],
    ['tallFescue', 23, 'tooWarm'],
    ['bermuda', 15, 'tooCold'],
    ['bermuda', 23, 'open'],
  ])('for %s at %d °C is %s', (grassType, soilC, status) => {
    expect(findWindow('seeding', { soilC, profile: { grassType } }).status).toBe(status);
  });

  it.each([
    ['for grass sold only as sod', { profile: { grassType: 'stAugustine' } }],
    ['too near the frost', { todayKey: '2026-10-10', profile: { climateZone: 'cold' } }],
  ])('is absent %s', (_, options) => {
    expect(findWindow('seeding', { soilC: 21, ...options })).toBeUndefined();
  });
});
