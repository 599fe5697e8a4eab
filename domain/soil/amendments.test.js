import * as fc from 'fast-check';
import { GRASSES } from '../catalog';
import { calculateAmendments } from './amendments';

const EMPTY_TEST = { ph: null, n: null, p: null, k: null, grassType: null, soilType: 'loam' };

function calculateFor(fields) {
  return calculateAmendments({ ...EMPTY_TEST, grassType: 'tallFescue', ...fields });
}

function listProductIds(fields) {
  return calculateFor(fields).map(({ productId }) => productId);
}

describe('lime', () => {
  it.each([
    [5.5, 'sand', 220],
    [5.5, 'loam', 366],
    [5, 'clay', 732],
    [4.5, 'loam', 732],
    [4, 'clay', 1123],
  ])('matches the published total at pH %d on %s', (ph, soilType, totalGramsPerM2) => {
    expect(calculateFor({ ph, soilType })).toMatchObject([{ productId: 'lime', totalGramsPerM2 }]);
  });

  it('interpolates between rows of the table', () => {
    expect(calculateFor({ ph: 5.6 })[0].totalGramsPerM2).toBe(327);
  });

  it('holds the last row below pH 4', () => {
    expect(calculateFor({ ph: 3 })[0].totalGramsPerM2).toBe(854);
  });

  it('splits a large total into equal applications six months apart', () => {
    expect(calculateFor({ ph: 5.5 })).toMatchObject([
      { applicationCount: 2, applicationGramsPerM2: 183, intervalMonths: 6 },
    ]);
  });

  it('aims lower for a grass that prefers acid soil', () => {
    expect(calculateFor({ ph: 4.5, grassType: 'centipede' })[0].totalGramsPerM2).toBe(732 - 366);
  });

  it('uses the lowest rate for an unknown soil', () => {
    expect(calculateFor({ ph: 5.5, soilType: 'unknown' })[0].totalGramsPerM2).toBe(220);
  });

  it('is not advised when a CaCl₂ reading is ideal in water', () => {
    expect(calculateFor({ ph: 5.6, phMethod: 'cacl2' })).toEqual([]);
  });
});

describe('sulfur', () => {
  it('is not advised up to pH 7.5', () => {
    expect(calculateFor({ ph: 7.5 })).toEqual([]);
  });

  it('follows the published rate per pH unit', () => {
    expect(calculateFor({ ph: 7.8, soilType: 'sand' })).toMatchObject([
      { productId: 'sulfur', totalGramsPerM2: 39, applicationCount: 2 },
    ]);
  });

  it('stops at the yearly limit', () => {
    expect(calculateFor({ ph: 9, soilType: 'clay' })[0].totalGramsPerM2).toBe(48);
  });

  it('is halved on grass that is cut short', () => {
    expect(calculateFor({ ph: 9, grassType: 'bentgrass' })[0].applicationGramsPerM2).toBe(12);
  });
});

describe('calculateAmendments', () => {
  it('advises nothing without values', () => {
    expect(calculateAmendments(EMPTY_TEST)).toEqual([]);
  });

  it('advises each nutrient that is low', () => {
    expect(listProductIds({ n: 'low', p: 'low', k: 'low' })).toEqual([
      'nitrogen',
      'phosphorus',
      'potassium',
    ]);
  });

  it('advises only potassium at medium levels', () => {
    expect(listProductIds({ n: 'medium', p: 'medium', k: 'medium' })).toEqual(['potassium']);
  });

  it('advises nothing at high levels', () => {
    expect(listProductIds({ n: 'high', p: 'high', k: 'high' })).toEqual([]);
  });

  it('advises nothing for a number without unit or rating', () => {
    expect(listProductIds({ p: '3', k: 3 })).toEqual([]);
  });

  it('leaves out a product that the report recommends itself', () => {
    const amendments = [{ productId: 'lime', product: 'Lime', rate: '200 g/m²', timing: '' }];

    expect(listProductIds({ ph: 5, p: 'low', amendments })).toEqual(['phosphorus']);
  });

  it('never opposes printed lime with sulfur', () => {
    const amendments = [{ productId: 'lime', product: 'Lime', rate: '200 g/m²', timing: '' }];

    expect(listProductIds({ ph: 8.5, amendments })).toEqual([]);
  });
});

describe('for any soil test', () => {
  const CAPS = { lime: 244, sulfur: 24, nitrogen: 2.5, phosphorus: 4.9, potassium: 4.9 };
  const levelArbitrary = fc.constantFrom(null, 'low', 'medium', 'high');
  const soilTestArbitrary = fc.record({
    ph: fc.double({ min: 3, max: 10, noNaN: true }),
    phMethod: fc.constantFrom(null, 'water', 'cacl2', 'kcl'),
    n: levelArbitrary,
    p: levelArbitrary,
    k: levelArbitrary,
    grassType: fc.constantFrom(null, ...GRASSES.map(({ id }) => id)),
    soilType: fc.constantFrom('clay', 'loam', 'sand', 'unknown', null),
  });

  function getLimeTotal(soilTest) {
    const lime = calculateAmendments(soilTest).find(({ productId }) => productId === 'lime');
    return lime?.totalGramsPerM2 ?? 0;
  }

  it('keeps every dose positive and within its cap', () => {
    fc.assert(
      fc.property(soilTestArbitrary, (soilTest) => {
        for (const { productId, applicationGramsPerM2 } of calculateAmendments(soilTest)) {
          expect(applicationGramsPerM2).toBeGreaterThan(0);
          expect(applicationGramsPerM2).toBeLessThanOrEqual(CAPS[productId]);
        }
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('never advises more lime at a higher pH', () => {
    fc.assert(
      fc.property(soilTestArbitrary, (soilTest) => {
        const higherPh = Math.min(soilTest.ph + 0.1, 10);

        expect(getLimeTotal({ ...soilTest, ph: higherPh })).toBeLessThanOrEqual(
          getLimeTotal(soilTest),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
