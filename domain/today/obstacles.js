import { isTooColdToGrow } from '../watering/dormancy';
import { listDaysFrom } from '../weather/days';
import { hasFrost, hasHeat, HEAVY_RAIN_MM } from '../weather/warnings';
import {
  CRABGRASS_SOIL_RANGE_C,
  getSoilTemperature,
  SEEDING_SOIL_RANGES_C,
} from './soilTemperature';

const WET_GRASS_RAIN_MM = 3;
const WASH_OFF_RAIN_MM = 1;
// The forecast's wind is at 10 m. 21 km/h there is 16 km/h (10 mph) at 2 m (FAO-56, equation 47).
const SPRAY_WIND_KMH = 21;
const SPREADER_WIND_KMH = 30;
const SPRAY_RANGE_C = { min: 10, max: 29 };
const MIN_MOWING_HIGH_C = 5;

// A check returns true (blocked), false (clear) or null (the forecast lacks a value).
function createDayCheck(field, isBlocked, dayCount = 1) {
  return ({ forecast, dayKey }) => {
    const days = listDaysFrom(forecast, dayKey, dayCount);
    const knownDays = days.filter((day) => day[field] !== null);
    if (knownDays.some(isBlocked)) return true;
    return knownDays.length < dayCount ? null : false;
  };
}

function createRainCheck(limitMm, dayCount) {
  return createDayCheck('rainMm', (day) => day.rainMm >= limitMm, dayCount);
}

function createWindCheck(limitKmh) {
  return createDayCheck('windMaxKmh', (day) => day.windMaxKmh > limitKmh);
}

function createColdCheck(minHighC) {
  return createDayCheck('maxC', (day) => day.maxC < minHighC);
}

function createSoilCheck(isBlocked) {
  return ({ forecast, dayKey, season }) => {
    const soil = getSoilTemperature(forecast, dayKey);
    return soil && isBlocked(soil.temperatureC, season);
  };
}

/** Blocked if any check is blocked, otherwise null if any lacks a value. */
function combineChecks(...checks) {
  return (context) => {
    const results = checks.map((check) => check(context));
    if (results.includes(true)) return true;
    return results.includes(null) ? null : false;
  };
}

const checkFrost = createDayCheck('minC', hasFrost);
const checkHeat = createDayCheck('maxC', hasHeat);

// Warm-season grass grows best at the temperatures that stress cool-season grass.
function checkHeatStress(context) {
  return context.season === 'cool' && checkHeat(context);
}

// By activity, then obstacle. The first obstacle that applies is the one reported.
const CHECKS = {
  mowing: {
    rain: createRainCheck(WET_GRASS_RAIN_MM, 1),
    frost: checkFrost,
    heat: checkHeatStress,
    cold: combineChecks(createColdCheck(MIN_MOWING_HIGH_C), isTooColdToGrow),
  },
  spraying: {
    rain: createRainCheck(WASH_OFF_RAIN_MM, 2),
    wind: createWindCheck(SPRAY_WIND_KMH),
    frost: checkFrost,
    heat: createDayCheck('maxC', (day) => day.maxC > SPRAY_RANGE_C.max),
    cold: createColdCheck(SPRAY_RANGE_C.min),
  },
  preEmergent: {
    rain: createRainCheck(HEAVY_RAIN_MM, 2),
    wind: createWindCheck(SPRAY_WIND_KMH),
    frost: checkFrost,
    heat: checkHeatStress,
    coldSoil: createSoilCheck((soilC) => soilC < CRABGRASS_SOIL_RANGE_C.min),
  },
  fertilizing: {
    rain: createRainCheck(HEAVY_RAIN_MM, 2),
    wind: createWindCheck(SPREADER_WIND_KMH),
    frost: checkFrost,
    heat: checkHeatStress,
    cold: isTooColdToGrow,
  },
  // Lime and sulfur act on the soil, so the grass need not be growing.
  correctingPh: {
    rain: createRainCheck(HEAVY_RAIN_MM, 2),
    wind: createWindCheck(SPREADER_WIND_KMH),
    frost: checkFrost,
    heat: checkHeat,
  },
  seeding: {
    rain: createRainCheck(HEAVY_RAIN_MM, 2),
    wind: createWindCheck(SPREADER_WIND_KMH),
    frost: createDayCheck('minC', hasFrost, 2),
    heat: combineChecks(
      checkHeatStress,
      createSoilCheck((soilC, season) => soilC >= SEEDING_SOIL_RANGES_C[season].max),
    ),
    coldSoil: createSoilCheck((soilC, season) => soilC < SEEDING_SOIL_RANGES_C[season].min),
  },
};

/** Returns `{ obstacle, isSuitable }`. A day with missing data has no obstacle and is unsuitable. */
export function assessDay({ activity, season, forecast, dayKey }) {
  const results = Object.entries(CHECKS[activity]).map(([obstacle, check]) => ({
    obstacle,
    isBlocked: check({ forecast, dayKey, season }),
  }));
  return {
    obstacle: results.find(({ isBlocked }) => isBlocked)?.obstacle ?? null,
    isSuitable: results.every(({ isBlocked }) => isBlocked === false),
  };
}
