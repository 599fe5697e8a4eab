import * as fc from 'fast-check';

import { buildProfile } from '../../test/factories';
import { GRASSES } from '../catalog';
import { parseNumber } from '../numbers';
import { NUTRIENTS } from '../soil/nutrients';
import { convertAreaToMetric, GRAMS_PER_POUND } from '../units';
import { calculateApplication, getDefaultTarget } from './application';
import { parseBagForm } from './bag';

const THOUSAND_SQUARE_FEET_M2 = convertAreaToMetric(1000, 'imperial');
const POUND_OF_NITROGEN = { nutrient: 'n', gramsPerM2: GRAMS_PER_POUND / THOUSAND_SQUARE_FEET_M2 };

function buildBag(fields) {
  return { n: 20, p: 0, k: 0, massGrams: 10000, isSlowRelease: true, ...fields };
}

function calculateFor(bagFields, profileFields, target = POUND_OF_NITROGEN) {
  const profile = buildProfile(profileFields);
  return calculateApplication({ bag: buildBag(bagFields), target, profile });
}

describe('calculateApplication', () => {
  it.each([
    [46, 0, 0, 2.17],
    [15, 5, 10, 6.67],
    [16, 4, 8, 6.25],
  ])('matches the published amount of %d-%d-%d, %d lb per 1,000 sq ft', (n, p, k, pounds) => {
    const { totalGrams } = calculateFor({ n, p, k }, { areaValue: THOUSAND_SQUARE_FEET_M2 });

    expect(totalGrams / GRAMS_PER_POUND).toBeCloseTo(pounds, 2);
  });

  it('rounds the number of bags up and reports what is left', () => {
    const application = calculateFor({}, { areaValue: 600 }, { nutrient: 'n', gramsPerM2: 4 });

    expect(application).toMatchObject({ totalGrams: 12000, bagCount: 2, leftOverGrams: 8000 });
  });

  it('does not add a bag for a shortfall under 1% of one', () => {
    const application = calculateFor({}, { areaValue: 502 }, { nutrient: 'n', gramsPerM2: 4 });

    expect(application).toMatchObject({ bagCount: 1, leftOverGrams: 0 });
  });

  it('lowers the dose of quick-release nitrogen', () => {
    expect(calculateFor({ isSlowRelease: false })).toMatchObject({
      gramsPerM2: 17,
      limitingNutrient: 'n',
    });
  });

  it('lowers the dose for centipede', () => {
    expect(calculateFor({}, { grassType: 'centipede' }).suppliedGramsPerM2.n).toBe(2.5);
  });

  it('lowers the dose of a bag that is rich in phosphate', () => {
    expect(calculateFor({ n: 10, p: 20 }).limitingNutrient).toBe('p');
  });

  it('reads an Australian label as elemental potassium', () => {
    const target = { nutrient: 'k', gramsPerM2: 4 };

    const { gramsPerM2 } = calculateFor({ n: 0, k: 41.5 }, { countryCode: 'AU' }, target);

    expect(gramsPerM2).toBeCloseTo(8);
  });

  it('returns null for a bag without the target nutrient', () => {
    expect(calculateFor({ n: 0, k: 50 })).toBeNull();
  });
});

describe('getDefaultTarget', () => {
  it('is a light dose of the first nutrient in the bag', () => {
    expect(getDefaultTarget(buildBag({ n: 0, k: 50 }))).toEqual({ nutrient: 'k', gramsPerM2: 2.5 });
  });
});

describe('for any bag and lawn', () => {
  const percentArbitrary = fc.integer({ min: 1, max: 33 });

  it('supplies no nutrient above its cap', () => {
    const bagArbitrary = fc.record({
      n: percentArbitrary,
      p: percentArbitrary,
      k: percentArbitrary,
      isSlowRelease: fc.boolean(),
    });
    const targetArbitrary = fc.record({
      nutrient: fc.constantFrom(...NUTRIENTS),
      gramsPerM2: fc.integer({ min: 1, max: 50 }),
    });
    const grassArbitrary = fc.constantFrom(null, ...GRASSES.map(({ id }) => id));

    fc.assert(
      fc.property(bagArbitrary, targetArbitrary, grassArbitrary, (bag, target, grassType) => {
        const { n, p, k } = calculateFor(bag, { grassType }, target).suppliedGramsPerM2;

        expect(Math.max(n, p, k)).toBeLessThan(4.9001);
        expect(n).toBeLessThan(bag.isSlowRelease ? 4.9001 : 3.4001);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('gives the same amount in metric and imperial units', () => {
    function calculateTyped(unitSystem, percent, size, area) {
      const form = { n: String(percent), p: '', k: '', size: size.toFixed(6), isSlowRelease: true };
      const { bag } = parseBagForm(form, unitSystem, (text) => parseNumber(text, '.'));
      return calculateFor(bag, { unitSystem, areaValue: convertAreaToMetric(area, unitSystem) });
    }
    const poundsArbitrary = fc.integer({ min: 1, max: 100 });
    const squareFeetArbitrary = fc.integer({ min: 50, max: 100000 });

    fc.assert(
      fc.property(
        percentArbitrary,
        poundsArbitrary,
        squareFeetArbitrary,
        (n, pounds, squareFeet) => {
          const imperial = calculateTyped('imperial', n, pounds, squareFeet);
          const metric = calculateTyped('metric', n, pounds / 2.20462262, squareFeet / 10.7639104);

          expect(metric.totalGrams / imperial.totalGrams).toBeCloseTo(1, 6);
          expect(metric.bagCount).toBe(imperial.bagCount);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
