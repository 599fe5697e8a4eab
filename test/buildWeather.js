import { addDaysToDayKey } from '../domain/dates';
import { readForecast } from '../domain/weather/forecast';
import { TEST_DAY_KEY, TEST_NOW } from './factories';

// A Thursday.
export const FORECAST_TODAY = '2026-06-11';
export const FORECAST_NOW = new Date('2026-06-11T15:00:00Z');

/** Response fields for a lawn in the device's time zone, on the screen tests' day. */
export const TEST_DAY_FIELDS = {
  todayKey: TEST_DAY_KEY,
  utcOffsetSeconds: -TEST_NOW.getTimezoneOffset() * 60,
};

// Dry and mild: nothing stops any task, and cool-season grass uses 4 mm a day.
const MILD_DAY = {
  minC: 12,
  maxC: 22,
  rainMm: 0,
  summary: 'clear',
  et0Mm: 5,
  windMaxKmh: 10,
  soilTemperatureC: 17,
};

/**
 * Builds a `/weather` response. `everyDay` overrides all 14 days; `byOffset` overrides single days
 * by their offset from today, −7 to 6.
 */
export function buildWeatherResponse({
  todayKey = FORECAST_TODAY,
  everyDay = {},
  byOffset = {},
  ...fields
} = {}) {
  const buildDay = (offset) => ({
    date: addDaysToDayKey(todayKey, offset),
    ...MILD_DAY,
    ...everyDay,
    ...byOffset[offset],
  });
  return {
    pastDays: [-7, -6, -5, -4, -3, -2, -1].map(buildDay),
    days: [0, 1, 2, 3, 4, 5, 6].map(buildDay),
    alerts: [],
    alertDetails: [],
    utcOffsetSeconds: 0,
    ...fields,
  };
}

export function buildWeatherCache({ fetchedAt = FORECAST_NOW, ...responseFields } = {}) {
  return {
    cell: { lat: 40, lon: -83 },
    fetchedAt: fetchedAt.toISOString(),
    response: buildWeatherResponse(responseFields),
  };
}

export function buildForecast({ now = FORECAST_NOW, ...cacheFields } = {}) {
  return readForecast(buildWeatherCache({ fetchedAt: now, ...cacheFields }), now);
}

/** Builds a forecast that is read on the afternoon of `todayKey`. */
export function buildForecastOn(todayKey, responseFields) {
  return buildForecast({ todayKey, now: new Date(`${todayKey}T15:00:00Z`), ...responseFields });
}
