import { buildRuleTask } from '../../test/buildRuleTask';
import { buildForecastOn } from '../../test/buildWeather';
import { buildProfile } from '../../test/factories';
import { listAgenda } from './agenda';

const TODAY = '2026-02-20';

function listRuleIds(tasks, { soilTemperatureC = 5, isDormant = false }) {
  return listAgenda({
    planContext: { tasks, profile: buildProfile(), today: TODAY },
    freshForecast: buildForecastOn(TODAY, { everyDay: { soilTemperatureC } }),
    isDormant,
  }).map(({ task }) => task.ruleId);
}

describe('listAgenda', () => {
  it.each([
    [false, ['mow', 'water']],
    [true, ['restLawn']],
  ])('with isDormant %s keeps the routines %j', (isDormant, expected) => {
    const tasks = ['restLawn', 'mow', 'water'].map((id) => buildRuleTask(id, { month: 2 }));

    expect(listRuleIds(tasks, { isDormant })).toEqual(expected);
  });

  it.each([
    [5, 'testSoil'],
    [11, 'springPreEmergent'],
  ])('with soil at %d °C starts with %s', (soilTemperatureC, expected) => {
    const tasks = [
      buildRuleTask('testSoil', { month: 2 }),
      buildRuleTask('springPreEmergent', { month: 3 }),
    ];

    expect(listRuleIds(tasks, { soilTemperatureC })[0]).toBe(expected);
  });
});
