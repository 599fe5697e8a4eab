import { millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod';

import { isRefreshDue, isSameCell } from '../domain/weather/forecast';
import { createPersistedStore } from './persistence/persistedStore';

const RETRY_DELAY_MS = 5 * millisecondsInMinute;

const valueSchema = z.number().nullable();
const textSchema = z.string().nullable();

const daySchema = z.object({
  date: z.iso.date(),
  minC: valueSchema,
  maxC: valueSchema,
  rainMm: valueSchema,
  summary: textSchema,
  et0Mm: valueSchema,
  windMaxKmh: valueSchema,
  soilTemperatureC: valueSchema,
});

const responseSchema = z.object({
  days: z.array(daySchema),
  pastDays: z.array(daySchema),
  alerts: z.array(z.string()),
  alertDetails: z.array(
    z.object({
      headline: z.string(),
      description: textSchema,
      instruction: textSchema,
      expiresAt: textSchema,
    }),
  ),
  utcOffsetSeconds: z.number(),
});

const cacheSchema = z.object({
  cell: z.object({ lat: z.number(), lon: z.number() }),
  fetchedAt: z.iso.datetime(),
  // Null when no forecast covers the cell.
  response: responseSchema.nullable(),
});

const schema = z.object({ cache: cacheSchema.nullable() });

export function createWeatherStore(storage, { api }) {
  return createPersistedStore({ storage, name: 'weather', schema }, (set, get) => ({
    cache: null,
    // `{ cell, failedAt }` of the request that is in flight (`failedAt` null) or last failed.
    request: null,

    async fetchForecast(cell) {
      const request = { cell, failedAt: null };
      set({ request });
      const changes = await api.fetchWeather(cell).then(
        (response) => ({
          cache: { cell, fetchedAt: new Date().toISOString(), response },
          request: null,
        }),
        () => ({ request: { cell, failedAt: new Date() } }),
      );
      // The location can change while the request is in flight.
      if (get().request === request) set(changes);
    },

    /** Fetches if the cache is out of date, unless a request is in flight or has just failed. */
    refreshForecast(cell, now) {
      const { cache, request, fetchForecast } = get();
      const isBlocked =
        isSameCell(request?.cell, cell) &&
        (request.failedAt === null || Math.abs(now - request.failedAt) < RETRY_DELAY_MS);
      if (!isBlocked && isRefreshDue(cache, cell, now)) fetchForecast(cell);
    },

    cancelRequest() {
      if (get().request) set({ request: null });
    },

    clearForecast() {
      if (get().cache || get().request) set({ cache: null, request: null });
    },
  }));
}
