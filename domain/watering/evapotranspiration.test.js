import {
  calculateHargreavesEt0Mm,
  calculateRadiation,
  calculateWaterUseMm,
} from './evapotranspiration';

// FAO-56 example 20: Lyon on 15 July.
const LYON_LATITUDE = 45.72;
const LYON_DAY = { date: '2026-07-15', minC: 14.8, maxC: 26.6, et0Mm: null };

describe('calculateRadiation', () => {
  it.each([
    ['8', -20, 246, 32.2],
    ['20', LYON_LATITUDE, 196, 40.6],
  ])('matches FAO-56 example %s', (_, latitude, dayOfYear, expected) => {
    expect(calculateRadiation(latitude, dayOfYear)).toBeCloseTo(expected, 1);
  });

  it('is zero during the polar night', () => {
    expect(calculateRadiation(80, 355)).toBeCloseTo(0);
  });
});

describe('calculateHargreavesEt0Mm', () => {
  it('matches FAO-56 example 20', () => {
    expect(calculateHargreavesEt0Mm(LYON_DAY, 40.6)).toBeCloseTo(5, 1);
  });

  it('is not negative in extreme cold', () => {
    expect(calculateHargreavesEt0Mm({ minC: -35, maxC: -20 }, 10)).toBe(0);
  });
});

describe('calculateWaterUseMm', () => {
  it.each([
    ['cool', 8],
    ['warm', 6],
  ])("scales the forecast's value for %s-season grass", (season, expected) => {
    expect(calculateWaterUseMm({ ...LYON_DAY, et0Mm: 10 }, season, LYON_LATITUDE)).toBe(expected);
  });

  it('uses Hargreaves when the forecast has no evapotranspiration', () => {
    expect(calculateWaterUseMm(LYON_DAY, 'cool', LYON_LATITUDE)).toBeCloseTo(4, 1);
  });

  it('returns null when a temperature is missing too', () => {
    expect(calculateWaterUseMm({ ...LYON_DAY, minC: null }, 'cool', LYON_LATITUDE)).toBeNull();
  });
});
