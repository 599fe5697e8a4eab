import { calculateSum, listDaysFrom } from './days';

const FROST_C = 0;
const HEAT_C = 32;
export const HEAVY_RAIN_MM = 20;
export const DRY_WEEK_MM = 5;

export function hasFrost(day) {
  return day.minC !== null && day.minC <= FROST_C;
}

export function hasHeat(day) {
  return day.maxC !== null && day.maxC >= HEAT_C;
}

function hasHeavyRain(day) {
  return day.rainMm !== null && day.rainMm >= HEAVY_RAIN_MM;
}

const DAY_WARNINGS = [
  { kind: 'frost', appliesTo: hasFrost },
  { kind: 'heat', appliesTo: hasHeat },
  { kind: 'heavyRain', appliesTo: hasHeavyRain },
];

function isDryWeek(forecast) {
  const week = listDaysFrom(forecast, forecast.todayKey, 7);
  const totalMm = calculateSum(week.map((day) => day.rainMm));
  // Rounded to 0.01 mm: a float sum of tenths that make 5 can be 4.999….
  return totalMm !== null && Math.round(totalMm * 100) / 100 < DRY_WEEK_MM;
}

/** Returns `[{ kind, dayKey }]`, with the first day affected; `dayKey` is null for `dryWeek`. */
export function listWarnings(forecast) {
  const dayWarnings = DAY_WARNINGS.flatMap(({ kind, appliesTo }) => {
    const day = forecast.days.find(appliesTo);
    return day ? [{ kind, dayKey: day.date }] : [];
  });
  return isDryWeek(forecast) ? [...dayWarnings, { kind: 'dryWeek', dayKey: null }] : dayWarnings;
}
