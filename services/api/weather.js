import { zWeatherResponse } from './generated/schemas';

export function createWeatherApi(client) {
  return {
    /** Resolves to null when no forecast covers `cell`. */
    async fetchWeather(cell) {
      try {
        return await client.getJson('/weather', { schema: zWeatherResponse, params: cell });
      } catch (error) {
        if (error.code === 'locationNotCovered') return null;
        throw error;
      }
    },
  };
}
