import { createEntitlementStore } from './entitlement';
import { createEnvironmentStore } from './environment';
import { createFertilizerBagStore } from './fertilizerBag';
import { createMessagesStore } from './messages';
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
    fertilizerBag: createFertilizerBagStore(storage, services),
    messages: createMessagesStore(storage, services),
    preferences: createPreferencesStore(storage, services),
    profile: createProfileStore(storage, services),
    scans: createScansStore(storage, services),
    tasks: createTasksStore(storage, services),
    usage: createUsageStore(storage, services),
    waterLogs: createWaterLogsStore(storage, services),
    weather: createWeatherStore(storage, services),
  };
}
