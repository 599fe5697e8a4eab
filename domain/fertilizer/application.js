import { NUTRIENT_PRODUCT_IDS } from '../soil/amendments';
import { ELEMENT_FRACTION, NUTRIENTS } from '../soil/nutrients';
import { getDoseLimits, LIGHT_NITROGEN_GRAMS_PER_M2 } from './limits';

// A shortfall under 1% of a bag is rounding, not a reason to buy another.
const BAG_COUNT_TOLERANCE = 0.01;
// Labels in these countries state P and K as elements; elsewhere they state P₂O₅ and K₂O.
const ELEMENTAL_LABEL_COUNTRIES = ['AU', 'DK', 'FI', 'IE', 'NO', 'NZ', 'SE', 'ZA'];

/** Returns the target for a calculator opened without one: a light dose of the bag's first nutrient. */
export function getDefaultTarget(bag) {
  const nutrient = NUTRIENTS.find((candidate) => bag[candidate] > 0);
  return { nutrient, gramsPerM2: LIGHT_NITROGEN_GRAMS_PER_M2 };
}

/** Returns the `{ nutrient, gramsPerM2 }` that `task` applies, or null if it states no such dose. */
export function getTaskTarget({ nitrogenGramsPerM2, amendment }) {
  if (nitrogenGramsPerM2) return { nutrient: 'n', gramsPerM2: nitrogenGramsPerM2 };
  const nutrient = NUTRIENTS.find((key) => NUTRIENT_PRODUCT_IDS[key] === amendment?.productId);
  return nutrient && amendment.gramsPerM2 ? { nutrient, gramsPerM2: amendment.gramsPerM2 } : null;
}

function getOxidePercents({ n, p, k }, countryCode) {
  return ELEMENTAL_LABEL_COUNTRIES.includes(countryCode)
    ? { n, p: p / ELEMENT_FRACTION.p, k: k / ELEMENT_FRACTION.k }
    : { n, p, k };
}

function getProductRate(nutrientGramsPerM2, percent) {
  return percent > 0 ? (nutrientGramsPerM2 * 100) / percent : Infinity;
}

/**
 * Calculates one application of a bag, lowered until no nutrient exceeds its single-dose limit.
 *
 * `bag` is `{ n, p, k, massGrams, isSlowRelease }` with the label's percentages; `target` is
 * `{ nutrient, gramsPerM2 }`. Returns null when the bag holds none of the target nutrient.
 */
export function calculateApplication({ bag, target, profile }) {
  if (bag[target.nutrient] === 0) return null;

  const percents = getOxidePercents(bag, profile.countryCode);
  const limits = getDoseLimits(profile, bag.isSlowRelease);
  const getMaxRate = (nutrient) => getProductRate(limits[nutrient], percents[nutrient]);
  const targetRate = getProductRate(target.gramsPerM2, percents[target.nutrient]);
  const gramsPerM2 = Math.min(targetRate, ...NUTRIENTS.map(getMaxRate));
  const totalGrams = gramsPerM2 * profile.areaValue;
  const bagCount = Math.max(1, Math.ceil(totalGrams / bag.massGrams - BAG_COUNT_TOLERANCE));

  return {
    gramsPerM2,
    totalGrams,
    bagCount,
    leftOverGrams: Math.max(0, bagCount * bag.massGrams - totalGrams),
    suppliedGramsPerM2: Object.fromEntries(
      NUTRIENTS.map((nutrient) => [nutrient, (gramsPerM2 * percents[nutrient]) / 100]),
    ),
    limitingNutrient:
      gramsPerM2 < targetRate
        ? NUTRIENTS.find((nutrient) => getMaxRate(nutrient) === gramsPerM2)
        : null,
  };
}
