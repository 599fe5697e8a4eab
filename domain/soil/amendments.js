import { LIGHT_NITROGEN_GRAMS_PER_M2, MAX_NUTRIENT_GRAMS_PER_M2 } from '../fertilizer/limits';
import { NUTRIENTS, rateNutrient } from './nutrients';
import { calculatePhCorrection } from './phCorrection';

export const PH_PRODUCT_IDS = ['lime', 'sulfur'];
export const NUTRIENT_PRODUCT_IDS = { n: 'nitrogen', p: 'phosphorus', k: 'potassium' };

// g/m² of N, P₂O₅ and K₂O. The schedule supplies the year's nitrogen, so a low reading adds one feed.
const NUTRIENT_REQUIREMENTS = {
  n: { low: LIGHT_NITROGEN_GRAMS_PER_M2 },
  p: { low: 4.9 },
  k: { low: 9.8, medium: 4.9 },
};
const INTERVAL_MONTHS = { lime: 6, sulfur: 3, nitrogen: 1, phosphorus: 2, potassium: 2 };

function calculateNutrientRequirement(nutrient, soilTest) {
  const level = rateNutrient({
    nutrient,
    value: soilTest[nutrient],
    details: soilTest.nutrientDetails?.[nutrient],
    soilType: soilTest.soilType,
  });
  const totalGramsPerM2 = NUTRIENT_REQUIREMENTS[nutrient][level];
  if (!totalGramsPerM2) return null;
  return {
    productId: NUTRIENT_PRODUCT_IDS[nutrient],
    nutrient,
    totalGramsPerM2,
    maxGramsPerM2: MAX_NUTRIENT_GRAMS_PER_M2,
  };
}

function isCoveredByReport(productId, printedAmendments) {
  // Printed lime also rules out calculated sulfur, and the reverse: they cancel each other.
  const productIds = PH_PRODUCT_IDS.includes(productId) ? PH_PRODUCT_IDS : [productId];
  return printedAmendments.some((amendment) => productIds.includes(amendment.productId));
}

function splitIntoApplications({ productId, nutrient = null, totalGramsPerM2, maxGramsPerM2 }) {
  const applicationCount = Math.ceil(totalGramsPerM2 / maxGramsPerM2);
  return {
    productId,
    nutrient,
    totalGramsPerM2,
    applicationCount,
    applicationGramsPerM2: totalGramsPerM2 / applicationCount,
    intervalMonths: INTERVAL_MONTHS[productId],
  };
}

/**
 * Calculates what the soil needs, split into safe applications.
 *
 * `soilTest` is `{ ph, n, p, k, grassType, soilType }`, any of them null, and optionally
 * `phMethod`, `nutrientDetails`, `climateZone`, `hemisphere` and `amendments` (those printed on the report,
 * which are left out of the result). Masses are of the product for lime and sulfur, and of N, P₂O₅
 * or K₂O where `nutrient` is set.
 */
export function calculateAmendments(soilTest) {
  return [
    calculatePhCorrection(soilTest),
    ...NUTRIENTS.map((nutrient) => calculateNutrientRequirement(nutrient, soilTest)),
  ]
    .filter((requirement) => requirement !== null)
    .filter(({ productId }) => !isCoveredByReport(productId, soilTest.amendments ?? []))
    .map(splitIntoApplications);
}
