import { getDayOfYear } from 'date-fns/getDayOfYear';

import { parseDayKey } from '../dates';

// Annual turfgrass coefficients, University of California.
const CROP_COEFFICIENTS = { cool: 0.8, warm: 0.6 };
const SOLAR_CONSTANT_MJ_PER_M2_MINUTE = 0.082;
const EVAPORATION_MM_PER_MJ = 0.408;
const MINUTES_PER_DAY = 1440;

/** Extraterrestrial radiation in MJ/m² a day (FAO-56, equations 21 to 25). */
export function calculateRadiation(latitudeDegrees, dayOfYear) {
  const latitude = (latitudeDegrees * Math.PI) / 180;
  const yearAngle = (2 * Math.PI * dayOfYear) / 365;
  const inverseSunDistance = 1 + 0.033 * Math.cos(yearAngle);
  const declination = 0.409 * Math.sin(yearAngle - 1.39);
  // Outside ±1 during polar day and night.
  const sunsetCosine = Math.min(1, Math.max(-1, -Math.tan(latitude) * Math.tan(declination)));
  const sunsetAngle = Math.acos(sunsetCosine);
  return (
    (MINUTES_PER_DAY / Math.PI) *
    SOLAR_CONSTANT_MJ_PER_M2_MINUTE *
    inverseSunDistance *
    (sunsetAngle * Math.sin(latitude) * Math.sin(declination) +
      Math.cos(latitude) * Math.cos(declination) * Math.sin(sunsetAngle))
  );
}

/** Reference evapotranspiration in mm a day (FAO-56, equation 52). */
export function calculateHargreavesEt0Mm({ minC, maxC }, radiation) {
  const meanC = (minC + maxC) / 2;
  const rangeC = Math.max(0, maxC - minC);
  const et0Mm = 0.0023 * (meanC + 17.8) * Math.sqrt(rangeC) * EVAPORATION_MM_PER_MJ * radiation;
  return Math.max(0, et0Mm);
}

function getEt0Mm(day, latitudeDegrees) {
  if (day.et0Mm !== null) return day.et0Mm;
  if (day.minC === null || day.maxC === null) return null;
  const radiation = calculateRadiation(latitudeDegrees, getDayOfYear(parseDayKey(day.date)));
  return calculateHargreavesEt0Mm(day, radiation);
}

/** Returns null when the day has neither evapotranspiration nor both temperatures. */
export function calculateWaterUseMm(day, season, latitudeDegrees) {
  const et0Mm = getEt0Mm(day, latitudeDegrees);
  return et0Mm === null ? null : et0Mm * CROP_COEFFICIENTS[season];
}
