import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addDaysToDayKey, toDayKey } from '../dates';
import { listLogsSince, sumLoggedMm, sumLoggedMmOnDay } from './waterLog';

function sortNewestFirst(logs) {
  return [...logs].sort(
    (first, second) => Date.parse(second.loggedAt) - Date.parse(first.loggedAt),
  );
}

/** Returns the logs of the local Monday-to-Sunday week that holds `now`, newest first. */
export function listWeekLogs(logs, now) {
  const weekStart = startOfISOWeek(now);
  const nextWeekStartIso = addWeeks(weekStart, 1).toISOString();
  return sortNewestFirst(
    listLogsSince(logs, weekStart).filter((log) => log.loggedAt < nextWeekStartIso),
  );
}

export function calculateProgress(logs, targetMm) {
  const totalMm = sumLoggedMm(logs);
  return {
    totalMm,
    targetMm,
    remainingMm: Math.max(0, targetMm - totalMm),
    ratio: totalMm / targetMm,
  };
}

/** Returns Monday to Sunday. `rainMm` is rain that has fallen, and null where that is unknown. */
export function listWeekDays(weekLogs, forecast, now) {
  const mondayKey = toDayKey(startOfISOWeek(now));
  const observedDays = forecast?.pastDays.filter((day) => day.isObserved) ?? [];
  return Array.from({ length: 7 }, (_, index) => {
    const dayKey = addDaysToDayKey(mondayKey, index);
    return {
      dayKey,
      wateredMm: sumLoggedMmOnDay(weekLogs, dayKey),
      rainMm: observedDays.find((day) => day.date === dayKey)?.rainMm ?? null,
    };
  });
}

/** Returns `[{ startDay, endDay, logs }]` for each other week that has a log, newest first. */
export function listOtherWeeks(logs, now) {
  const logsByMonday = new Map();
  for (const log of sortNewestFirst(logs)) {
    const mondayKey = toDayKey(startOfISOWeek(new Date(log.loggedAt)));
    logsByMonday.set(mondayKey, [...(logsByMonday.get(mondayKey) ?? []), log]);
  }
  logsByMonday.delete(toDayKey(startOfISOWeek(now)));
  return [...logsByMonday].map(([startDay, weekLogs]) => ({
    startDay,
    endDay: addDaysToDayKey(startDay, 6),
    logs: weekLogs,
  }));
}
