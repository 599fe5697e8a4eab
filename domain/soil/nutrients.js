export const NUTRIENTS = ['n', 'p', 'k'];
export const NUTRIENT_LEVELS = ['low', 'medium', 'high'];

const PPM_PER_UNIT = {
  ppm: 1,
  mgPerL: 1,
  lbPerAcre: 1 / 2,
  kgPerHa: 1 / 2.24,
  mgPer100g: 10,
};
const POTASSIUM_PPM_PER_CMOL = 391;
// Mass fraction of the element in nitrate, P₂O₅ and K₂O.
export const ELEMENT_FRACTION = { n: 0.226, p: 0.436, k: 0.83 };

// Each range is the medium level, in ppm of the element.
const NITRATE_RANGE = { min: 10, max: 20 };
const PHOSPHORUS_RANGES = {
  mehlich3: { min: 27, max: 54 },
  bray1: { min: 15, max: 30 },
  olsen: { min: 12, max: 28 },
};
const UK_OLSEN_RANGE = { min: 16, max: 25 };
const SAND_POTASSIUM_RANGE = { min: 50, max: 116 };
const POTASSIUM_RANGE = { min: 75, max: 176 };
const INDEX_RANGE = { min: 2, max: 2 };
// UK indices end at 9; larger values belong to laboratory-specific scales.
const MAX_INDEX = 9;

export function listNutrientUnits(nutrient) {
  return [...Object.keys(PPM_PER_UNIT), ...(nutrient === 'k' ? ['cmolPerKg'] : []), 'index'];
}

function rateInRange(value, { min, max }) {
  if (value < min) return 'low';
  return value > max ? 'high' : 'medium';
}

function convertToElementPpm(nutrient, amount, { unit, form }) {
  if (unit === 'cmolPerKg') return amount * POTASSIUM_PPM_PER_CMOL;
  return amount * PPM_PER_UNIT[unit] * (form === 'oxide' ? ELEMENT_FRACTION[nutrient] : 1);
}

function ratePhosphorus(ppm, { unit, extractant }) {
  if (unit === 'mgPerL' && extractant === 'olsen') return rateInRange(ppm, UK_OLSEN_RANGE);
  if (extractant) return rateInRange(ppm, PHOSPHORUS_RANGES[extractant]);
  // Without an extractant, a value that only some methods call low has no level.
  const { olsen, mehlich3 } = PHOSPHORUS_RANGES;
  return ppm >= olsen.min && ppm < mehlich3.min ? null : rateInRange(ppm, mehlich3);
}

/**
 * Returns 'low', 'medium' or 'high', or null when the value cannot be rated.
 * `value` is a level, a number, a decimal string or null.
 */
export function rateNutrient({ nutrient, value, details, soilType }) {
  if (value === null || value === undefined) return null;
  if (NUTRIENT_LEVELS.includes(value)) return value;
  if (details?.rating) return details.rating;

  const amount = Number(value);
  const hasUnit = listNutrientUnits(nutrient).includes(details?.unit);
  if (!hasUnit || !Number.isFinite(amount) || amount < 0) return null;
  if (details.unit === 'index') return amount > MAX_INDEX ? null : rateInRange(amount, INDEX_RANGE);

  const ppm = convertToElementPpm(nutrient, amount, details);
  if (nutrient === 'n') return rateInRange(ppm, NITRATE_RANGE);
  if (nutrient === 'p') return ratePhosphorus(ppm, details);
  return rateInRange(ppm, soilType === 'sand' ? SAND_POTASSIUM_RANGE : POTASSIUM_RANGE);
}
