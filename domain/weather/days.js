import { addDaysToDayKey } from '../dates';

const UNKNOWN_VALUES = {
  minC: null,
  maxC: null,
  rainMm: null,
  summary: null,
  et0Mm: null,
  windMaxKmh: null,
  soilTemperatureC: null,
  isObserved: false,
};

/** Returns the past or coming day. Every value of a day that the forecast lacks is null. */
export function getDay(forecast, dayKey) {
  const day = [...forecast.pastDays, ...forecast.days].find(({ date }) => date === dayKey);
  return day ?? { ...UNKNOWN_VALUES, date: dayKey };
}

export function listDaysFrom(forecast, firstDayKey, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    getDay(forecast, addDaysToDayKey(firstDayKey, index)),
  );
}

export function listDaysBefore(forecast, dayKey, dayCount) {
  return listDaysFrom(forecast, addDaysToDayKey(dayKey, -dayCount), dayCount);
}

/** Returns null if any value is null. */
export function calculateSum(values) {
  return values.includes(null) ? null : values.reduce((sum, value) => sum + value, 0);
}

/** Returns null if any value is null. */
export function calculateMean(values) {
  const sum = calculateSum(values);
  return sum === null ? null : sum / values.length;
}

export function calculateMeanAirC(day) {
  return calculateMean([day.minC, day.maxC]);
}
