import { GRASSES } from './catalog';
import { getHerbicideTolerance, mentionsHerbicide } from './herbicides';

describe('getHerbicideTolerance', () => {
  it('lists triclopyr as injurious to St. Augustine grass', () => {
    expect(getHerbicideTolerance('stAugustine').injurious).toContain('triclopyr');
  });

  it.each(GRASSES.map((grass) => grass.id))('lists glyphosate as injurious to %s', (grassId) => {
    expect(getHerbicideTolerance(grassId).injurious).toContain('glyphosate');
  });

  it('returns null for an unknown grass', () => {
    expect(getHerbicideTolerance(null)).toBeNull();
  });
});

describe('mentionsHerbicide', () => {
  it('finds an active ingredient in any case', () => {
    expect(mentionsHerbicide('Spray DICAMBA in autumn.', [])).toBe(true);
  });

  it('finds a term inside a compound word', () => {
    expect(mentionsHerbicide('Ein Rasenherbizid hilft.', ['herbizid'])).toBe(true);
  });

  it('ignores advice without a herbicide', () => {
    expect(mentionsHerbicide('Mow high and water deeply.', ['herbicide'])).toBe(false);
  });
});
