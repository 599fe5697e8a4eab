import { buildProfile } from '../../test/factories';
import { buildForecast } from '../../test/buildWeather';
import { RULES } from '../schedule/rules';
import { createTask } from '../schedule/task';
import { findBestDay } from './bestDay';

function findBestDayFor(ruleId, { grassType = 'tallFescue', startDay = '2026-06-01', ...fields }) {
  const task = createTask({ id: ruleId, source: 'standard', month: 6, ruleId, ...RULES[ruleId] });
  return findBestDay({ task, startDay }, buildProfile({ grassType }), buildForecast(fields));
}

describe('findBestDay', () => {
  it.each(['mow', 'sprayWeeds', 'springPreEmergent', 'springFeed', 'overseed'])(
    'picks today for %s in mild weather',
    (ruleId) => {
      expect(findBestDayFor(ruleId, {})).toMatchObject({ isToday: true, todayObstacle: null });
    },
  );

  it.each([
    ['mow', 'rain', { rainMm: 5 }],
    ['mow', 'frost', { minC: -1 }],
    ['mow', 'heat', { maxC: 33 }],
    ['sprayWeeds', 'rain', { rainMm: 1 }],
    ['sprayWeeds', 'wind', { windMaxKmh: 22 }],
    ['sprayWeeds', 'heat', { maxC: 30 }],
    ['sprayWeeds', 'cold', { minC: 3, maxC: 9 }],
    ['springFeed', 'rain', { rainMm: 20 }],
    ['springFeed', 'wind', { windMaxKmh: 31 }],
    ['overseed', 'frost', { minC: 0 }],
  ])('moves %s to tomorrow because of %s', (ruleId, todayObstacle, today) => {
    expect(findBestDayFor(ruleId, { byOffset: { 0: today } })).toMatchObject({
      dayKey: '2026-06-12',
      todayObstacle,
    });
  });

  it('does not spray the day before rain', () => {
    expect(findBestDayFor('sprayWeeds', { byOffset: { 1: { rainMm: 4 } } })).toMatchObject({
      dayKey: '2026-06-13',
      todayObstacle: 'rain',
    });
  });

  it('feeds in light rain', () => {
    expect(findBestDayFor('springFeed', { everyDay: { rainMm: 5 } }).isToday).toBe(true);
  });

  it('does not feed a lawn that is too cold to grow', () => {
    const options = { grassType: 'bermuda', everyDay: { minC: 8, maxC: 18 } };

    expect(findBestDayFor('springFeed', options)).toMatchObject({
      dayKey: null,
      todayObstacle: 'cold',
    });
  });

  it('mows warm-season grass in heat', () => {
    const options = { grassType: 'bermuda', everyDay: { maxC: 35 } };

    expect(findBestDayFor('mow', options).isToday).toBe(true);
  });

  it('finds no day to seed in cold soil', () => {
    expect(findBestDayFor('overseed', { everyDay: { soilTemperatureC: 7 } })).toMatchObject({
      dayKey: null,
      todayObstacle: 'coldSoil',
    });
  });

  it("picks no day before the task's window", () => {
    expect(findBestDayFor('mow', { startDay: '2026-06-15' }).dayKey).toBe('2026-06-15');
  });

  it('returns null when the window starts after the forecast', () => {
    expect(findBestDayFor('mow', { startDay: '2026-07-01' })).toBeNull();
  });

  it('returns null for spraying when the wind is unknown', () => {
    expect(findBestDayFor('sprayWeeds', { everyDay: { windMaxKmh: null } })).toBeNull();
  });

  it.each(['sharpenBlade', 'pullWeeds', 'aerate'])('returns null for %s', (ruleId) => {
    expect(findBestDayFor(ruleId, {})).toBeNull();
  });
});
