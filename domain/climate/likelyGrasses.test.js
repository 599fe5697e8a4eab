import { GRASSES } from '../catalog';
import { groupGrassesByLikelihood } from './likelyGrasses';
import { REFERENCE_CITIES } from './referenceCities';

it.each([
  ['GB', 'maritime', 'coolSeasonMix'],
  ['US', 'subtropical', 'bermuda'],
  ['AU', 'subtropical', 'stAugustine'],
  ['JP', 'transition', 'zoysia'],
  ['SG', 'tropical', 'carpetgrass'],
])('in %s, %s zone, lists %s first', (countryCode, climateZone, expectedId) => {
  expect(groupGrassesByLikelihood({ countryCode, climateZone }).likelyIds[0]).toBe(expectedId);
});

it('calls no grass likely without a climate zone', () => {
  expect(groupGrassesByLikelihood({ countryCode: 'AU', climateZone: null }).likelyIds).toEqual([]);
});

it('lists each catalog grass once in every region', () => {
  const expectedIds = GRASSES.map((grass) => grass.id).sort();

  REFERENCE_CITIES.forEach((city) => {
    const { likelyIds, otherIds } = groupGrassesByLikelihood(city);
    expect([...likelyIds, ...otherIds].sort()).toEqual(expectedIds);
  });
});
