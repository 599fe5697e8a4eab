import { buildForecast, buildWeatherCache, FORECAST_NOW } from '../../test/buildWeather';
import { getForecastCell, getFreshForecast, isRefreshDue, readForecast } from './forecast';

const CELL = { lat: 40, lon: -83 };

function getTimeAfter(minuteCount) {
  return new Date(FORECAST_NOW.getTime() + minuteCount * 60_000);
}

function buildAlert(expiresAt) {
  return { headline: 'Flood Watch', description: null, instruction: null, expiresAt };
}

describe('getForecastCell', () => {
  it('rounds coordinates to 0.1°', () => {
    expect(getForecastCell({ lat: 51.5074, lon: -0.0278 })).toEqual({ lat: 51.5, lon: 0 });
  });

  it('returns null without a location', () => {
    expect(getForecastCell({ lat: null, lon: null })).toBeNull();
  });
});

describe('readForecast', () => {
  it.each([
    [12 * 60, false],
    [12 * 60 + 1, true],
    [-60, true],
  ])('at an age of %i minutes sets isStale to %s', (minuteCount, isStale) => {
    expect(readForecast(buildWeatherCache(), getTimeAfter(minuteCount)).isStale).toBe(isStale);
  });

  it("starts at the location's date, not the UTC date", () => {
    const forecast = buildForecast({ utcOffsetSeconds: 12 * 3600 });

    expect(forecast.days[0].date).toBe('2026-06-12');
  });

  it('marks a day that has passed since the fetch as not observed', () => {
    const forecast = readForecast(buildWeatherCache(), getTimeAfter(10 * 60));

    expect(forecast.pastDays.at(-1)).toMatchObject({ date: '2026-06-11', isObserved: false });
  });

  it('drops an alert once it expires', () => {
    const cache = buildWeatherCache({ alertDetails: [buildAlert('2026-06-11T12:00:00-04:00')] });

    expect(readForecast(cache, getTimeAfter(59)).alerts).toHaveLength(1);
    expect(readForecast(cache, getTimeAfter(60)).alerts).toEqual([]);
  });

  it('drops an alert with no expiry once the cache is stale', () => {
    const cache = buildWeatherCache({ alertDetails: [buildAlert(null)] });

    expect(readForecast(cache, getTimeAfter(60)).alerts).toHaveLength(1);
    expect(readForecast(cache, getTimeAfter(13 * 60)).alerts).toEqual([]);
  });
});

describe('getFreshForecast', () => {
  it('returns null for a stale forecast', () => {
    expect(getFreshForecast(readForecast(buildWeatherCache(), getTimeAfter(13 * 60)))).toBeNull();
  });
});

describe('isRefreshDue', () => {
  it('is false within an hour of the fetch', () => {
    expect(isRefreshDue(buildWeatherCache(), CELL, getTimeAfter(60))).toBe(false);
  });

  it('is true after an hour', () => {
    expect(isRefreshDue(buildWeatherCache(), CELL, getTimeAfter(61))).toBe(true);
  });

  it('is true without a cache', () => {
    expect(isRefreshDue(null, CELL, FORECAST_NOW)).toBe(true);
  });

  it('is true for another cell', () => {
    expect(isRefreshDue(buildWeatherCache(), { lat: 40.1, lon: -83 }, FORECAST_NOW)).toBe(true);
  });

  it("is true after the location's midnight", () => {
    const cache = buildWeatherCache({ fetchedAt: new Date('2026-06-11T23:50:00Z') });

    expect(isRefreshDue(cache, CELL, new Date('2026-06-12T00:01:00Z'))).toBe(true);
  });
});
