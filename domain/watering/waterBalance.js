import { addDaysToDayKey, parseDayKey } from '../dates';
import { resolveLawn } from '../schedule/growth';
import { calculateSum, getDay, listDaysBefore } from '../weather/days';
import { calculateEffectiveRainMm } from './effectiveRain';
import { calculateWaterUseMm } from './evapotranspiration';
import { LEVEL_AMOUNTS_MM, listLogsSince, sumLoggedMm, sumLoggedMmOnDay } from './waterLog';

const BALANCE_DAY_COUNT = 7;
// The root zone is taken to hold one Deep watering; more would drain below it.
const MAX_DEFICIT_MM = LEVEL_AMOUNTS_MM.deep;

/** Forecast rain never counts as fallen. If enough was forecast to matter, the day is unknown. */
function getFallenRainMm({ rainMm, isObserved }) {
  if (rainMm === null || isObserved) return rainMm;
  return calculateEffectiveRainMm(rainMm) > 0 ? null : 0;
}

function listBalanceDays(profile, forecast, logs) {
  const { season } = resolveLawn(profile).grass;
  const { todayKey, isMorning } = forecast;
  const pastDays = listDaysBefore(forecast, todayKey, BALANCE_DAY_COUNT);
  // The phone's date can be a day ahead of the lawn's. A later log means that the clock was wrong.
  const endIso = parseDayKey(addDaysToDayKey(todayKey, 2)).toISOString();
  const recentLogs = listLogsSince(logs, parseDayKey(pastDays[0].date)).filter(
    (log) => log.loggedAt < endIso,
  );
  return [
    ...pastDays.map((day) => ({
      useMm: calculateWaterUseMm(day, season, profile.lat),
      rainMm: getFallenRainMm(day),
      wateredMm: sumLoggedMmOnDay(recentLogs, day.date),
    })),
    {
      useMm: isMorning ? 0 : calculateWaterUseMm(getDay(forecast, todayKey), season, profile.lat),
      rainMm: 0,
      wateredMm: sumLoggedMm(listLogsSince(recentLogs, parseDayKey(todayKey))),
    },
  ];
}

function calculateDeficitMm(days) {
  return days.reduce((deficitMm, { useMm, rainMm, wateredMm }) => {
    const nextDeficitMm = deficitMm + useMm - calculateEffectiveRainMm(rainMm) - wateredMm;
    return Math.min(MAX_DEFICIT_MM, Math.max(0, nextDeficitMm));
  }, 0);
}

/**
 * Runs a daily soil water balance from a full root zone seven days ago to the next morning.
 * `unwateredDeficitMm` is the deficit without the logs. Returns null if an input is unknown.
 */
export function calculateWaterBalance(profile, forecast, logs) {
  const days = listBalanceDays(profile, forecast, logs);
  const useMm = calculateSum(days.map((day) => day.useMm));
  const rainMm = calculateSum(days.map((day) => day.rainMm));
  if (useMm === null || rainMm === null) return null;
  return {
    useMm,
    rainMm,
    effectiveRainMm: calculateSum(days.map((day) => calculateEffectiveRainMm(day.rainMm))),
    deficitMm: calculateDeficitMm(days),
    unwateredDeficitMm: calculateDeficitMm(days.map((day) => ({ ...day, wateredMm: 0 }))),
  };
}
