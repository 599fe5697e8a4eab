import { zLocationsResponse } from './generated/schemas';

export const MAX_LOCATION_QUERY_LENGTH = 100;

export function createLocationsApi(client) {
  return {
    /** Resolves to the matches, the best first. `countryCode` only affects their order. */
    async searchLocations({ query, countryCode, signal }) {
      const { locations } = await client.getJson('/locations', {
        schema: zLocationsResponse,
        params: { query, countryCode },
        signal,
      });
      return locations;
    },
  };
}
