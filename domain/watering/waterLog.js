import * as z from 'zod';

import { toDayKey } from '../dates';

export const LEVEL_AMOUNTS_MM = { light: 6, medium: 12, deep: 25 };
export const WATER_LEVELS = Object.keys(LEVEL_AMOUNTS_MM);

export const waterLogSchema = z.object({
  id: z.string(),
  level: z.enum(WATER_LEVELS),
  amountMm: z.number().positive(),
  loggedAt: z.iso.datetime(),
});

export function createWaterLog({ id, level, now }) {
  return { id, level, amountMm: LEVEL_AMOUNTS_MM[level], loggedAt: now.toISOString() };
}

export function sumLoggedMm(logs) {
  return logs.reduce((sum, log) => sum + log.amountMm, 0);
}

export function sumLoggedMmOnDay(logs, dayKey) {
  return sumLoggedMm(logs.filter((log) => toDayKey(new Date(log.loggedAt)) === dayKey));
}

/** Compares ISO strings, so that thousands of older logs cost no date parsing. */
export function listLogsSince(logs, startTime) {
  const startIso = startTime.toISOString();
  return logs.filter((log) => log.loggedAt >= startIso);
}
