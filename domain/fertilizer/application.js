import { NUTRIENTS } from '../soil/nutrients';
import { getDoseLimits, LIGHT_NITROGEN_GRAMS_PER_M2 } from './limits';

const GRAMS_PER_KG = 1000;
// A shortfall under 1% of a bag is rounding, not a reason to buy another.
const BAG_COUNT_TOLERANCE = 0.01;

/** Returns the target for a calculator opened without one: a light dose of the bag's first nutrient. */
export function getDefaultTarget(bag) {
  const nutrient = NUTRIENTS.find((candidate) => bag[candidate] > 0);
  return { nutrient, gramsPerM2: LIGHT_NITROGEN_GRAMS_PER_M2 };
}

function getProductRate(nutrientGramsPerM2, percent) {
  return percent > 0 ? (nutrientGramsPerM2 * 100) / percent : Infinity;
}

/**
 * Calculates one application of a bag, lowered until no nutrient exceeds its single-dose limit.
 *
 * `bag` is `{ n, p, k, massKg, isSlowRelease }` with the label's percentages; `target` is
 * `{ nutrient, gramsPerM2 }`. Returns null when the bag holds none of the target nutrient.
 */
export function calculateApplication({ bag, target, profile }) {
  if (bag[target.nutrient] === 0) return null;

  const limits = getDoseLimits(profile, bag.isSlowRelease);
  const getMaxRate = (nutrient) => getProductRate(limits[nutrient], bag[nutrient]);
  const targetRate = getProductRate(target.gramsPerM2, bag[target.nutrient]);
  const gramsPerM2 = Math.min(targetRate, ...NUTRIENTS.map(getMaxRate));
  const totalKg = (gramsPerM2 * profile.areaValue) / GRAMS_PER_KG;
  const bagFraction = totalKg / bag.massKg;

  return {
    gramsPerM2,
    totalKg,
    bagFraction,
    bagCount: Math.max(1, Math.ceil(bagFraction - BAG_COUNT_TOLERANCE)),
    suppliedGramsPerM2: Object.fromEntries(
      NUTRIENTS.map((nutrient) => [nutrient, (gramsPerM2 * bag[nutrient]) / 100]),
    ),
    limitingNutrient:
      gramsPerM2 < targetRate
        ? NUTRIENTS.find((nutrient) => getMaxRate(nutrient) === gramsPerM2)
        : null,
  };
}
