import { findWeed } from '../catalog';
import { getWeedGuidanceIds, listGrassTipIds } from './guidance';

it('advises turf, not seed, for a grass that is sold only as sod', () => {
  const tipIds = listGrassTipIds({ speciesId: 'stAugustine', season: 'warm' });

  expect(tipIds).toEqual(['mowing', 'warm', 'sod']);
});

it('gives no repair tip for a grass outside the catalog', () => {
  expect(listGrassTipIds({ speciesId: null, season: 'cool' })).toEqual(['mowing', 'cool']);
});

it.each([
  ['crabgrass', 'summerAnnual'],
  ['chickweed', 'winterAnnual'],
  ['dandelion', 'other'],
])('times the pre-emergent for %s by its life cycle', (weedId, expectedId) => {
  expect(getWeedGuidanceIds(findWeed(weedId)).preEmergent).toBe(expectedId);
});

it('advises against spraying a perennial grass', () => {
  expect(getWeedGuidanceIds(findWeed('quackgrass')).postEmergent).toBe('perennialGrass');
});
