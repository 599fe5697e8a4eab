import { buildRuleTask } from '../../test/buildRuleTask';
import { buildTask } from '../../test/buildTask';
import { buildForecast, buildForecastOn, FORECAST_TODAY } from '../../test/buildWeather';
import { buildProfile } from '../../test/factories';
import { listUpcomingTasks } from '../schedule/occurrences';
import { chooseHeadline } from './headline';

const MORNING = new Date('2026-06-11T06:00:00Z');
const COLD_DAY = { minC: 2, maxC: 12 };

function getHeadline({ ruleIds = [], otherTasks = [], adviceKind, forecast = buildForecast() }) {
  const tasks = [...ruleIds.map((ruleId) => buildRuleTask(ruleId)), ...otherTasks];
  const today = forecast?.todayKey ?? FORECAST_TODAY;
  return chooseHeadline({
    occurrences: listUpcomingTasks(tasks, today),
    planContext: { tasks, profile: buildProfile({ grassType: 'tallFescue' }), today },
    freshForecast: forecast,
    wateringAdvice: adviceKind ? { kind: adviceKind } : null,
  });
}

describe('chooseHeadline', () => {
  it('puts a frosty morning first', () => {
    const forecast = buildForecast({ now: MORNING, byOffset: { 0: { minC: -2 } } });

    expect(getHeadline({ ruleIds: ['aerate'], forecast }).kind).toBe('frostToday');
  });

  it("warns of tonight's frost in the afternoon", () => {
    const forecast = buildForecast({ byOffset: { 1: { minC: -2 } } });

    expect(getHeadline({ forecast }).kind).toBe('frostTonight');
  });

  it("puts this morning's watering before mowing", () => {
    expect(getHeadline({ ruleIds: ['mow'], adviceKind: 'waterToday' }).kind).toBe('water');
  });

  it("puts today's mowing before tomorrow's watering", () => {
    expect(getHeadline({ ruleIds: ['mow'], adviceKind: 'waterTomorrow' }).activity).toBe('mowing');
  });

  it('prefers the activity with the shorter season', () => {
    expect(getHeadline({ ruleIds: ['mow', 'overseed'] }).activity).toBe('seeding');
  });

  it('names a due task without judging the day when there is no forecast', () => {
    expect(getHeadline({ ruleIds: ['mow', 'springFeed'], forecast: null })).toMatchObject({
      kind: 'task',
      task: { ruleId: 'springFeed' },
    });
  });

  it('does not name a task that the weather rules out', () => {
    const forecast = buildForecast({ everyDay: { rainMm: 25 } });

    expect(getHeadline({ ruleIds: ['springFeed'], forecast }).kind).toBe('weatherDelay');
  });

  it('suggests no mowing or frost care for a dormant lawn', () => {
    const forecast = buildForecast({ everyDay: COLD_DAY, byOffset: { 1: { minC: -2 } } });

    expect(getHeadline({ ruleIds: ['mow'], adviceKind: 'dormant', forecast }).kind).toBe('dormant');
  });

  it('advises a preventer while the lawn is still dormant', () => {
    const forecast = buildForecastOn('2026-03-10', {
      everyDay: { ...COLD_DAY, soilTemperatureC: 11 },
    });
    const otherTasks = [buildRuleTask('springPreEmergent', { month: 3 })];

    expect(getHeadline({ otherTasks, adviceKind: 'dormant', forecast }).activity).toBe(
      'preEmergent',
    );
  });

  it('does not wait for a preventer day once crabgrass has germinated', () => {
    const forecast = buildForecastOn('2026-03-10', { everyDay: { soilTemperatureC: 18 } });
    const otherTasks = [buildRuleTask('springPreEmergent', { month: 3 })];

    expect(getHeadline({ otherTasks, forecast }).kind).toBe('nothingDue');
  });

  it('does not name a task that has a conflict', () => {
    expect(getHeadline({ ruleIds: ['overseed', 'sprayWeeds'] }).kind).toBe('nothingDue');
  });

  it.each([
    ['dated today', { dueDate: FORECAST_TODAY }],
    ['with a short window', { month: 6, window: { firstDay: 1, lastDay: 15 } }],
  ])('puts a task %s before mowing', (_description, fields) => {
    const task = buildTask(fields);

    expect(getHeadline({ ruleIds: ['mow'], otherTasks: [task] })).toEqual({ kind: 'task', task });
  });

  it('names a liming task instead of calling it a feed', () => {
    const amendment = { productId: 'lime', gramsPerM2: 200 };
    const task = buildTask({ category: 'fertilizing', month: 6, amendment });

    expect(getHeadline({ otherTasks: [task] })).toEqual({ kind: 'task', task });
  });

  it('falls back to the routine when only habits are due', () => {
    expect(getHeadline({ ruleIds: ['mow'], forecast: null }).kind).toBe('routine');
  });

  it('ignores tasks that are not due yet', () => {
    expect(getHeadline({ otherTasks: [buildRuleTask('mow', { month: 7 })] }).kind).toBe(
      'nothingDue',
    );
  });
});
