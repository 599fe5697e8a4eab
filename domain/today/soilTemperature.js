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
  NOV,
  OCT,
  SEP,
  shiftMonth,
} from '../schedule/months';
import { canUseHerbicide, isUnknownWarmZoneGrass } from '../schedule/substitutions';
import { isPreEmergentActive } from '../treatments/conflicts';
import { calculateMean, calculateMeanAirC, listDaysBefore } from '../weather/days';

const MEAN_DAY_COUNT = 5;

// Crabgrass starts to germinate at 14 °C (Purdue).
export const CRABGRASS_SOIL_RANGE_C = { min: 10, max: 14 };
export const SEEDING_SOIL_RANGES_C = {
  cool: { min: 10, max: 22 },
  warm: { min: 21, max: Infinity },
};

// Northern months. Later, soil in this range is a cool spell after crabgrass has germinated.
const CRABGRASS_MONTHS = {
  cold: [MAR, APR, MAY],
  maritime: [],
  transition: [FEB, MAR, APR],
  mediterranean: [FEB, MAR],
  subtropical: [FEB, MAR],
  tropical: [],
};

// Northern months that leave seedlings time to establish before frost or summer heat.
const WARM_SEEDING_MONTHS = [APR, MAY, JUN, JUL];
const COOL_SEEDING_MONTHS = {
  cold: [APR, MAY, AUG, SEP],
  maritime: [MAR, APR, MAY, AUG, SEP, OCT],
  transition: [MAR, APR, AUG, SEP, OCT],
  mediterranean: [MAR, APR, SEP, OCT, NOV],
  subtropical: [OCT, NOV],
};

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

export function isCrabgrassSeason(profile, dayKey) {
  const month = shiftMonth(getMonthOfDay(dayKey), profile.hemisphere);
  return CRABGRASS_MONTHS[resolveLawn(profile).climateZone].includes(month);
}

function isSeedingSeason(profile, dayKey) {
  const { grass, climateZone } = resolveLawn(profile);
  if (!grass.isSoldAsSeed || climateZone === 'tropical' || isUnknownWarmZoneGrass(profile))
    return false;
  const months = grass.season === 'warm' ? WARM_SEEDING_MONTHS : COOL_SEEDING_MONTHS[climateZone];
  return months.includes(shiftMonth(getMonthOfDay(dayKey), profile.hemisphere));
}

export function hasCrabgrassGerminated(soil) {
  return soil !== null && soil.temperatureC >= CRABGRASS_SOIL_RANGE_C.max;
}

function listWindows({ tasks, profile }, dayKey) {
  // An active pre-emergent needs no second dose, and stops grass seed.
  if (isPreEmergentActive(tasks, dayKey)) return [];
  const windows = [];
  if (canUseHerbicide(profile) && isCrabgrassSeason(profile, dayKey)) {
    windows.push({ kind: 'crabgrass', rangeC: CRABGRASS_SOIL_RANGE_C });
  }
  if (isSeedingSeason(profile, dayKey)) {
    windows.push({
      kind: 'seeding',
      rangeC: SEEDING_SOIL_RANGES_C[resolveLawn(profile).grass.season],
    });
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
 * the windows that are in season for this lawn, or null without data. `planContext` is
 * `{ tasks, profile }`.
 */
export function getSoilOutlook(planContext, freshForecast) {
  const soil = freshForecast && getSoilTemperature(freshForecast, freshForecast.todayKey);
  if (soil === null) return null;
  const windows = listWindows(planContext, freshForecast.todayKey).map((soilWindow) => ({
    kind: soilWindow.kind,
    ...getWindowStatus(soilWindow, soil, freshForecast),
  }));
  return { ...soil, windows };
}
