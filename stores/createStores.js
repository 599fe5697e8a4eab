import { createEntitlementStore } from './entitlement';
import { createEnvironmentStore } from './environment';
import { createFertilizerBagStore } from './fertilizerBag';
import { createMessagesStore } from './messages';
import { createMessagesDraftStore } from './messagesDraft';
import { createOverlaysStore } from './overlays';
import { createStorageStore } from './persistence/storage';
import { createPreferencesStore } from './preferences';
import { createProfileStore } from './profile';
import { createScansStore } from './scans';
import { createTasksStore } from './tasks';
import { createUsageStore } from './usage';
import { createWaterLogsStore } from './waterLogs';
import { createWeatherStore } from './weather';

export function createStores(services) {
  const storage = createStorageStore(services.dataFiles);

  return {
    storage,
    environment: createEnvironmentStore(),
    overlays: createOverlaysStore(),
    entitlement: createEntitlementStore(storage, services),
    fertilizerBag: createFertilizerBagStore(storage),
    messages: createMessagesStore(storage, services),
    messagesDraft: createMessagesDraftStore(storage),
    preferences: createPreferencesStore(storage),
    profile: createProfileStore(storage, services),
    scans: createScansStore(storage, services),
    tasks: createTasksStore(storage),
    usage: createUsageStore(storage),
    waterLogs: createWaterLogsStore(storage),
    weather: createWeatherStore(storage, services),
  };
}
