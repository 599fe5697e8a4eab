const HOUR_MS = 60 * 60 * 1000;
const REFRESH_AGE_MS = HOUR_MS;
const STALE_AGE_MS = 12 * HOUR_MS;
// The clock that the screens read ticks once a minute, so a new response can be slightly ahead.
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;
const MORNING_END_HOUR = 10;

function roundCoordinate(degrees) {
  // Adding 0 turns -0 into 0.
  return Math.round(degrees * 10) / 10 + 0;
}

/** Returns the 0.1° cell that holds the location, or null without a location. */
export function getForecastCell({ lat, lon }) {
  if (lat === null || lon === null) return null;
  return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}

export function isSameCell(first, second) {
  return Boolean(first && second) && first.lat === second.lat && first.lon === second.lon;
}

function isOlderThan(cache, maxAgeMs, now) {
  const ageMs = now - new Date(cache.fetchedAt);
  // A fetchedAt in the future means that the clock was set back, so the age is unknown.
  return ageMs > maxAgeMs || ageMs < -CLOCK_TOLERANCE_MS;
}

/** Returns a Date whose UTC fields read as the wall clock at the forecast's location. */
function getLocationTime(response, now) {
  return new Date(now.getTime() + response.utcOffsetSeconds * 1000);
}

function getLocationDayKey(response, now) {
  return getLocationTime(response, now).toISOString().slice(0, 10);
}

export function isRefreshDue(cache, cell, now) {
  if (!isSameCell(cache?.cell, cell) || isOlderThan(cache, REFRESH_AGE_MS, now)) return true;
  if (cache.response === null) return false;
  const fetchDayKey = getLocationDayKey(cache.response, new Date(cache.fetchedAt));
  return fetchDayKey < getLocationDayKey(cache.response, now);
}

function listCurrentAlerts(cache, now) {
  return cache.response.alertDetails.filter(({ expiresAt }) =>
    expiresAt === null ? !isOlderThan(cache, STALE_AGE_MS, now) : new Date(expiresAt) > now,
  );
}

/**
 * Reads a cached `/weather` response as of `now`. `days` starts at the location's today.
 * `pastDays` holds the days before it; one that was still a forecast when it was fetched has
 * `isObserved: false`.
 */
export function readForecast(cache, now) {
  const { response, fetchedAt } = cache;
  const todayKey = getLocationDayKey(response, now);
  const allDays = [
    ...response.pastDays.map((day) => ({ ...day, isObserved: true })),
    ...response.days.map((day) => ({ ...day, isObserved: false })),
  ];
  return {
    fetchedAt,
    isStale: isOlderThan(cache, STALE_AGE_MS, now),
    todayKey,
    isMorning: getLocationTime(response, now).getUTCHours() < MORNING_END_HOUR,
    days: allDays.filter((day) => day.date >= todayKey),
    pastDays: allDays.filter((day) => day.date < todayKey),
    alerts: listCurrentAlerts(cache, now),
  };
}

/** Advice reads only this forecast, which is null when the data is missing or stale. */
export function getFreshForecast(forecast) {
  return forecast?.isStale === false ? forecast : null;
}
