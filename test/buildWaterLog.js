import { createWaterLog } from '../domain/watering/waterLog';

/** `time` is a Date, or a date-time with no offset, which is read in the current time zone. */
export function buildWaterLog(level, time) {
  const now = new Date(time);
  return createWaterLog({ id: `${level}-${now.getTime()}`, level, now });
}
