import { buildRuleTask } from '../../test/buildRuleTask';
import { buildTask } from '../../test/buildTask';
import { buildForecastOn, FORECAST_TODAY } from '../../test/buildWeather';
import { buildProfile } from '../../test/factories';
import { getOccurrence } from '../schedule/occurrences';
import { findBestDay } from './bestDay';

function findBestDayOfTask(
  task,
  { grassType = 'tallFescue', today = FORECAST_TODAY, tasks = [], ...weather } = {},
) {
  const planContext = { tasks, profile: buildProfile({ grassType }), today };
  return findBestDay(
    getOccurrence(task, 2026, today),
    planContext,
    buildForecastOn(today, weather),
  );
}

function findBestDayFor(ruleId, { taskFields, ...options }) {
  return findBestDayOfTask(buildRuleTask(ruleId, taskFields), options);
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

  it('does not mow a lawn that is too cold to grow', () => {
    const options = { grassType: 'bermuda', everyDay: { minC: 8, maxC: 18 } };

    expect(findBestDayFor('mow', options).dayKey).toBeNull();
  });

  it('limes a lawn that is too cold to grow', () => {
    const amendment = { productId: 'lime', gramsPerM2: 200 };
    const task = buildTask({ category: 'fertilizing', month: 6, amendment });

    expect(findBestDayOfTask(task, { everyDay: { minC: 2, maxC: 9 } }).isToday).toBe(true);
  });

  it('finds no day to seed cool-season grass in hot soil', () => {
    expect(findBestDayFor('overseed', { everyDay: { soilTemperatureC: 25 } })).toMatchObject({
      dayKey: null,
      todayObstacle: 'heat',
    });
  });

  it('returns null for a task that has a conflict', () => {
    expect(findBestDayFor('overseed', { tasks: [buildRuleTask('sprayWeeds')] })).toBeNull();
  });

  it('returns null for a task whose season is over', () => {
    expect(findBestDayFor('sprayWeeds', { taskFields: { month: 4 } })).toBeNull();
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
    expect(findBestDayFor('mow', { taskFields: { dueDate: '2026-06-15' } }).dayKey).toBe(
      '2026-06-15',
    );
  });

  it('returns null when the window starts after the forecast', () => {
    expect(findBestDayFor('mow', { taskFields: { month: 7 } })).toBeNull();
  });

  it('returns null for spraying when the wind is unknown', () => {
    expect(findBestDayFor('sprayWeeds', { everyDay: { windMaxKmh: null } })).toBeNull();
  });

  it.each(['sharpenBlade', 'pullWeeds', 'treatMoss', 'aerate'])('returns null for %s', (ruleId) => {
    expect(findBestDayFor(ruleId, {})).toBeNull();
  });
});

describe('the crabgrass preventer', () => {
  function findPreventerDay(today, soilTemperatureC) {
    const taskFields = { month: 3, window: { firstDay: 10, lastDay: 31 } };
    return findBestDayFor('springPreEmergent', {
      taskFields,
      today,
      everyDay: { soilTemperatureC },
    });
  }

  it('is advised before its calendar window when the soil is ready', () => {
    expect(findPreventerDay('2026-02-20', 11).isToday).toBe(true);
  });

  it('is not advised in a mild January', () => {
    expect(findPreventerDay('2026-01-20', 11)).toBeNull();
  });

  it('has no best day once crabgrass has germinated', () => {
    expect(findPreventerDay('2026-03-20', 16)).toMatchObject({
      dayKey: null,
      todayObstacle: 'germinated',
    });
  });
});
