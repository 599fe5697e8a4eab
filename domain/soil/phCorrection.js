import { findGrass, getMowHeightMm } from '../catalog';
import { assessPh } from './ph';

// Ground limestone in g/m² to reach pH 6.5, at pH 6.5, 6.0, 5.5, 5.0, 4.5 and 4.0.
const LIME_TABLE = {
  sand: [0, 98, 220, 317, 391, 488],
  loam: [0, 171, 366, 537, 732, 854],
  clay: [0, 244, 488, 732, 976, 1123],
};
const LIME_TABLE_MAX_PH = 6.5;
const LIME_TABLE_PH_STEP = 0.5;
const MAX_LIME_GRAMS_PER_M2 = 244;

const SULFUR_GRAMS_PER_M2_PER_PH = { sand: 49, loam: 73, clay: 98 };
const MAX_SULFUR_GRAMS_PER_M2 = 24;
const MAX_SULFUR_APPLICATIONS_PER_YEAR = 2;
// The published sulfur limit is for turf cut at this height or above.
const FULL_SULFUR_MIN_HEIGHT_MM = 50;

function interpolateLime(ph, texture) {
  const rates = LIME_TABLE[texture];
  const lastIndex = rates.length - 1;
  const position = Math.min((LIME_TABLE_MAX_PH - ph) / LIME_TABLE_PH_STEP, lastIndex);
  const index = Math.min(Math.floor(position), lastIndex - 1);
  return rates[index] + (rates[index + 1] - rates[index]) * (position - index);
}

function calculateLime({ waterPh, idealPh }, texture) {
  const targetPh = Math.min((idealPh.min + idealPh.max) / 2, LIME_TABLE_MAX_PH);
  const totalGramsPerM2 = interpolateLime(waterPh, texture) - interpolateLime(targetPh, texture);
  return {
    productId: 'lime',
    totalGramsPerM2: Math.round(totalGramsPerM2),
    maxGramsPerM2: MAX_LIME_GRAMS_PER_M2,
  };
}

function calculateSulfur({ waterPh, idealPh }, texture, { grassType, climateZone, hemisphere }) {
  const grass = findGrass(grassType);
  const isCutShort =
    grass && getMowHeightMm(grass, climateZone, hemisphere).max < FULL_SULFUR_MIN_HEIGHT_MM;
  const maxGramsPerM2 = isCutShort ? MAX_SULFUR_GRAMS_PER_M2 / 2 : MAX_SULFUR_GRAMS_PER_M2;
  const requiredGramsPerM2 = (waterPh - idealPh.max) * SULFUR_GRAMS_PER_M2_PER_PH[texture];
  const annualGramsPerM2 = maxGramsPerM2 * MAX_SULFUR_APPLICATIONS_PER_YEAR;
  return {
    productId: 'sulfur',
    totalGramsPerM2: Math.min(Math.round(requiredGramsPerM2), annualGramsPerM2),
    maxGramsPerM2,
  };
}

/** Returns the lime or sulfur requirement, or null when the pH is absent or needs no change. */
export function calculatePhCorrection(soilTest) {
  const assessment = assessPh(soilTest);
  // Sand needs the least, and an overdose is harder to undo than a shortfall.
  const texture = soilTest.soilType in LIME_TABLE ? soilTest.soilType : 'sand';
  if (assessment?.status === 'tooAcidic') return calculateLime(assessment, texture);
  if (assessment?.status === 'tooAlkaline') return calculateSulfur(assessment, texture, soilTest);
  return null;
}
