import { buildProfile } from '../../test/factories';
import { GRASSES } from '../catalog';
import { CLIMATE_ZONES } from '../profile';
import { MONTHS } from '../schedule/months';
import { listSuggestionIds } from './suggestions';

const listYearIds = (overrides) =>
  MONTHS.flatMap((month) => listSuggestionIds(buildProfile(overrides), month));

it('suggests winter care in a northern January', () => {
  expect(listSuggestionIds(buildProfile(), 1)).toContain('dormantCare');
});

it('suggests heat care for fescue in a southern January', () => {
  expect(listSuggestionIds(buildProfile({ hemisphere: 'south' }), 1)).toContain('heatCare');
});

it('never mentions winter in the tropics', () => {
  const suggestionIds = listYearIds({ grassType: 'zoysia', climateZone: 'tropical' });

  expect(suggestionIds).not.toContain('dormantCare');
  expect(suggestionIds).not.toContain('prepareWinter');
});

it('never suggests sowing a grass that is sold only as sod', () => {
  expect(listYearIds({ grassType: 'stAugustine' })).not.toContain('seedPatches');
});

it('starts with identifying an unknown grass', () => {
  expect(listSuggestionIds(buildProfile({ grassType: null }), 4)[0]).toBe('identifyGrass');
});

it.each([{ avoidHerbicides: true }, { grassType: null }])(
  'suggests manual weeding and no herbicide with %j',
  (overrides) => {
    const weedIds = listYearIds(overrides).filter((id) => id.includes('Weed'));

    expect(new Set(weedIds)).toEqual(new Set(['manualWeeding']));
  },
);

it('gives four distinct suggestions for every grass, zone and month', () => {
  const counts = GRASSES.flatMap(({ id: grassType }) =>
    CLIMATE_ZONES.flatMap((climateZone) => {
      const profile = buildProfile({ grassType, climateZone, avoidHerbicides: true });
      return MONTHS.map((month) => new Set(listSuggestionIds(profile, month)).size);
    }),
  );

  expect(new Set(counts)).toEqual(new Set([4]));
});
