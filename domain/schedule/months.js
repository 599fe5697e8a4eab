import { parseDayKey } from '../dates';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const [JAN, FEB, MAR, APR, MAY, JUN, JUL, AUG, SEP, OCT, NOV, DEC] = MONTHS;

/** Converts between a northern month and the local month of the same season, in either direction. */
export function shiftMonth(month, hemisphere) {
  return hemisphere === 'south' ? ((month + 5) % 12) + 1 : month;
}

export function getMonthOfDay(dayKey) {
  return parseDayKey(dayKey).getMonth() + 1;
}
