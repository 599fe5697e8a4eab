import { subWeeks } from 'date-fns/subWeeks';
import { randomUUID } from 'expo-crypto';

import { createWaterLog, waterLogSchema } from '../domain/watering/waterLog';
import { createPagedStore } from './persistence/pagedStore';

const DOUBLE_TAP_MS = 500;

export function createWaterLogsStore(storage) {
  const store = createPagedStore(
    { storage, name: 'waterLogs', recordSchema: waterLogSchema },
    (_set, get) => ({
      /** Returns the new log, or null for the second tap of a double tap. */
      logWatering(level, now) {
        const [lastLog] = get().records;
        const isDoubleTap =
          lastLog?.level === level && Math.abs(now - new Date(lastLog.loggedAt)) < DOUBLE_TAP_MS;
        if (isDoubleTap) return null;
        const log = createWaterLog({ id: randomUUID(), level, now });
        get().addRecord(log);
        return log;
      },
    }),
  );

  // Progress and advice need every log of the last eight days.
  const cutoffIso = subWeeks(new Date(), 2).toISOString();
  store.getState().loadRecordsUntil((logs) => logs.at(-1)?.loggedAt < cutoffIso);
  return store;
}
