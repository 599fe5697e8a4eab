import { buildProfile } from '../../test/factories';
import { buildForecast } from '../../test/buildWeather';
import { RULES } from '../schedule/rules';
import { createTask } from '../schedule/task';
import { chooseHeadline } from './headline';

const MORNING = new Date('2026-06-11T06:00:00Z');

function buildOccurrence(ruleId, status) {
  const task = createTask({ id: ruleId, source: 'standard', month: 6, ruleId, ...RULES[ruleId] });
  return { task, status, startDay: '2026-06-01' };
}

function getHeadline({ ruleIds = [], status = 'due', adviceKind, forecast = buildForecast() }) {
  return chooseHeadline({
    profile: buildProfile({ grassType: 'tallFescue' }),
    freshForecast: forecast,
    wateringAdvice: adviceKind ? { kind: adviceKind } : null,
    occurrences: ruleIds.map((ruleId) => buildOccurrence(ruleId, status)),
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
    const forecast = buildForecast({ byOffset: { 1: { minC: -2 } } });

    expect(getHeadline({ ruleIds: ['mow'], adviceKind: 'dormant', forecast }).kind).toBe('dormant');
  });

  it('falls back to the routine when only habits are due', () => {
    expect(getHeadline({ ruleIds: ['mow'], forecast: null }).kind).toBe('routine');
  });

  it('ignores tasks that are not due yet', () => {
    expect(getHeadline({ ruleIds: ['mow'], status: 'upcoming' }).kind).toBe('nothingDue');
  });
});
