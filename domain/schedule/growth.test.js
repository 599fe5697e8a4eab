import { calculateGrowthPotential, getGrowthPhase, getTypicalGrowth, isDormant } from './growth';
import { MONTHS } from './months';

const OHIO_FESCUE = { grassType: 'tallFescue', climateZone: 'cold', hemisphere: 'north' };

describe('calculateGrowthPotential', () => {
  it.each([
    [12, 0.35],
    [15, 0.66],
    [16.9, 0.85],
  ])('matches the published cool-season value at %d °C', (temperatureC, expected) => {
    expect(calculateGrowthPotential('cool', temperatureC)).toBeCloseTo(expected, 2);
  });

  it('holds warm-season growth at 1 above the optimum', () => {
    expect(calculateGrowthPotential('warm', 35)).toBe(1);
  });
});

describe('isDormant', () => {
  it.each([
    ['bermuda', 'subtropical', 'north', [1, 2, 12]],
    ['bermuda', 'subtropical', 'south', [6, 7, 8]],
    ['carpetgrass', 'tropical', 'north', []],
    [null, null, 'north', [1, 2, 12]],
  ])('finds the months of %s (%s, %s)', (grassType, climateZone, hemisphere, expected) => {
    const profile = { grassType, climateZone, hemisphere };

    expect(MONTHS.filter((month) => isDormant(profile, month))).toEqual(expected);
  });
});

describe('getTypicalGrowth', () => {
  it('is 0 while dormant and 1 in the best month', () => {
    const growth = getTypicalGrowth(OHIO_FESCUE);

    expect([growth[0], Math.max(...growth)]).toEqual([0, 1]);
  });
});

describe('getGrowthPhase', () => {
  it.each([
    [1, 'dormant'],
    [4, 'starting'],
    [5, 'strong'],
    [7, 'heat'],
    [10, 'slowing'],
  ])('names month %d of a cool-season lawn %s', (month, expected) => {
    expect(getGrowthPhase(OHIO_FESCUE, month)).toBe(expected);
  });
});
