import { createChatApi } from './chat';
import { createApiClient } from './client';
import { createLocationsApi } from './locations';
import { createPlanApi } from './plan';
import { createScanApi } from './scan';
import { createWeatherApi } from './weather';

export function createApi({ baseUrl, photoFiles, adapter }) {
  const client = createApiClient({ baseUrl, adapter });

  return {
    ...createScanApi(client, photoFiles),
    ...createChatApi(client, photoFiles),
    ...createPlanApi(client, photoFiles),
    ...createWeatherApi(client),
    ...createLocationsApi(client),
  };
}
