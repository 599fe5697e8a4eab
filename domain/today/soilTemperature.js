import { addDaysToDayKey } from '../dates';
import { resolveLawn } from '../schedule/growth';
import {
  APR,
  AUG,
  FEB,
  getMonthOfDay,
  JUL,
  JUN,
  MAR,
  MAY,
  OCT,
  SEP,
  shiftMonth,
} from '../schedule/months';
import { canUseHerbicide, isUnknownWarmZoneGrass } from '../schedule/substitutions';
import { calculateMean, calculateMeanAirC, listDaysBefore } from '../weather/days';

const MEAN_DAY_COUNT = 5;

// Crabgrass starts to germinate at 14 °C (Purdue).
export const CRABGRASS_SOIL_RANGE_C = { min: 10, max: 14 };
export const SEEDING_SOIL_RANGES_C = {
  cool: { min: 10, max: 22 },
  warm: { min: 21, max: Infinity },
};

// Northern hemisphere. Seeding stops early enough for seedlings to establish before frost.
const CRABGRASS_MONTHS = [FEB, MAR, APR, MAY];
const WARM_SEEDING_MONTHS = [APR, MAY, JUN, JUL];
const COOL_SEEDING_MONTHS = [MAR, APR, MAY, AUG, SEP, OCT];
const COLD_ZONE_SEEDING_MONTHS = [APR, MAY, AUG, SEP];

/**
 * Returns `{ temperatureC, isEstimate }` for the five days that end on `dayKey`, or null. The
 * estimate is the mean air temperature, used when the forecast has no soil temperature.
 */
export function getSoilTemperature(forecast, dayKey) {
  const days = listDaysBefore(forecast, addDaysToDayKey(dayKey, 1), MEAN_DAY_COUNT);
  const soilC = calculateMean(days.map((day) => day.soilTemperatureC));
  const temperatureC = soilC ?? calculateMean(days.map(calculateMeanAirC));
  return temperatureC === null ? null : { temperatureC, isEstimate: soilC === null };
}

function getSeedingMonths(season, climateZone) {
  if (season === 'warm') return WARM_SEEDING_MONTHS;
  return climateZone === 'cold' ? COLD_ZONE_SEEDING_MONTHS : COOL_SEEDING_MONTHS;
}

export function isCrabgrassSeason({ climateZone, hemisphere }, dayKey) {
  const month = shiftMonth(getMonthOfDay(dayKey), hemisphere);
  return !['maritime', 'tropical'].includes(climateZone) && CRABGRASS_MONTHS.includes(month);
}

export function hasCrabgrassGerminated(soil) {
  return soil !== null && soil.temperatureC >= CRABGRASS_SOIL_RANGE_C.max;
}

function listWindowsInSeason(profile, dayKey) {
  const { grass, climateZone } = resolveLawn(profile);
  if (climateZone === 'tropical' || isUnknownWarmZoneGrass(profile)) return [];
  const month = shiftMonth(getMonthOfDay(dayKey), profile.hemisphere);
  const windows = [];
  if (canUseHerbicide(profile) && isCrabgrassSeason(profile, dayKey)) {
    windows.push({ kind: 'crabgrass', rangeC: CRABGRASS_SOIL_RANGE_C });
  }
  if (grass.isSoldAsSeed && getSeedingMonths(grass.season, climateZone).includes(month)) {
    windows.push({ kind: 'seeding', rangeC: SEEDING_SOIL_RANGES_C[grass.season] });
  }
  return windows;
}

function isInRange(soil, { min, max }) {
  return soil !== null && soil.temperatureC >= min && soil.temperatureC < max;
}

function getWindowStatus({ kind, rangeC }, soil, forecast) {
  if (isInRange(soil, rangeC)) return { status: 'open' };
  // Crabgrass that has germinated is out of reach, so a cooler forecast is not an opening.
  if (kind === 'crabgrass' && hasCrabgrassGerminated(soil)) return { status: 'closed' };
  const openingDay = forecast.days.find((day) =>
    isInRange(getSoilTemperature(forecast, day.date), rangeC),
  );
  if (openingDay) return { status: 'opening', dayKey: openingDay.date };
  return soil.temperatureC < rangeC.min
    ? { status: 'tooCold', thresholdC: rangeC.min }
    : { status: 'tooWarm', thresholdC: rangeC.max };
}

/**
 * Returns `{ temperatureC, isEstimate, windows: [{ kind, status, dayKey?, thresholdC? }] }` with
 * the windows that are in season for this lawn, or null without data.
 */
export function getSoilOutlook(profile, freshForecast) {
  const soil = freshForecast && getSoilTemperature(freshForecast, freshForecast.todayKey);
  if (soil === null) return null;
  const windows = listWindowsInSeason(profile, freshForecast.todayKey).map((soilWindow) => ({
    kind: soilWindow.kind,
    ...getWindowStatus(soilWindow, soil, freshForecast),
  }));
  return { ...soil, windows };
}
