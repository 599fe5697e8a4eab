import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day key is a calendar date with no time zone, as `YYYY-MM-DD`. Day keys sort as text. */
export function toDayKey(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of that day in the device's time zone. */
export function parseDayKey(dayKey) {
  return parseISO(dayKey);
}

export function addDaysToDayKey(dayKey, dayCount) {
  return toDayKey(addDays(parseDayKey(dayKey), dayCount));
}
