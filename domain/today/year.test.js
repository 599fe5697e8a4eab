import { buildForecastOn } from '../../test/buildWeather';
import { buildProfile } from '../../test/factories';
import { addDaysToDayKey, parseDayKey } from '../dates';
import { getMonthOfDay } from '../schedule/months';
import { regenerateTasks } from '../schedule/plan';
import { getWateringAdvice } from '../watering/advice';
import { listAgenda } from './agenda';
import { chooseHeadline } from './headline';
import { getSoilOutlook } from './soilTemperature';

// Every fifth day from January to the January after.
const DAY_KEYS = Array.from({ length: 78 }, (_, index) => addDaysToDayKey('2027-01-01', index * 5));

// Profile fields and monthly mean temperatures in °C.
const LAWNS = {
  Ohio: [
    { grassType: 'tallFescue', climateZone: 'transition' },
    [0, 2, 11, 13, 18, 23, 25, 24, 20, 14, 7, 2],
  ],
  Texas: [
    { grassType: 'bermuda', climateZone: 'subtropical' },
    [10, 12, 17, 20, 24, 28, 30, 30, 26, 21, 15, 17],
  ],
  England: [
    { grassType: 'perennialRyegrass', climateZone: 'maritime' },
    [4, 5, 7, 9, 12, 15, 17, 17, 14, 11, 7, 5],
  ],
  Sydney: [
    { grassType: 'stAugustine', climateZone: 'subtropical', hemisphere: 'south' },
    [23, 23, 22, 19, 16, 14, 13, 14, 17, 19, 20, 22],
  ],
  Singapore: [{ grassType: 'carpetgrass', climateZone: 'tropical' }, Array(12).fill(27)],
};

function simulateDay(today, profile, tasks, meanC) {
  const everyDay = { minC: meanC - 4, maxC: meanC + 4, soilTemperatureC: meanC };
  const freshForecast = buildForecastOn(today, { everyDay });
  const planContext = { tasks, profile, today };
  const wateringAdvice = getWateringAdvice({
    profile,
    freshForecast,
    logs: [],
    now: parseDayKey(today),
  });
  const isDormant = wateringAdvice.kind === 'dormant';
  const occurrences = listAgenda({ planContext, freshForecast, isDormant });
  return {
    today,
    isDormant,
    dueRuleIds: occurrences.filter(({ status }) => status === 'due').map(({ task }) => task.ruleId),
    activity: chooseHeadline({ occurrences, planContext, freshForecast, wateringAdvice }).activity,
    soilWindows: getSoilOutlook(planContext, freshForecast).windows,
  };
}

describe.each(Object.entries(LAWNS))('a year in %s', (_name, [fields, meanTemperaturesC]) => {
  const profile = buildProfile(fields);
  const tasks = regenerateTasks([], profile, new Date(2027, 0, 1));
  const days = DAY_KEYS.map((today) =>
    simulateDay(today, profile, tasks, meanTemperaturesC[getMonthOfDay(today) - 1]),
  );

  function listDaysAgainstWindow(activity, windowKind) {
    return days
      .filter((day) => day.activity === activity)
      .filter((day) =>
        day.soilWindows.some(({ kind, status }) => kind === windowKind && status !== 'open'),
      );
  }

  it('never says to mow or feed a dormant lawn', () => {
    expect(
      days.filter((day) => day.isDormant && ['mowing', 'fertilizing'].includes(day.activity)),
    ).toEqual([]);
  });

  it('never says to rest a growing lawn', () => {
    expect(days.filter((day) => !day.isDormant && day.dueRuleIds.includes('restLawn'))).toEqual([]);
  });

  it('never advises a preventer against its soil window', () => {
    expect(listDaysAgainstWindow('preEmergent', 'crabgrass')).toEqual([]);
  });

  it('never advises sowing against its soil window', () => {
    expect(listDaysAgainstWindow('seeding', 'seeding')).toEqual([]);
  });

  it('has a good day to feed', () => {
    expect(days.map(({ activity }) => activity)).toContain('fertilizing');
  });
});
