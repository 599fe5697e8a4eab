import { listDaysFrom } from '../weather/days';
import { hasFrost } from '../weather/warnings';
import { isLawnDormant } from './dormancy';
import { calculateEffectiveRainMm } from './effectiveRain';
import { calculateWaterBalance } from './waterBalance';
import { LEVEL_AMOUNTS_MM } from './waterLog';

// Frequent light watering keeps roots shallow, so advice starts at a Medium watering.
const MIN_DEFICIT_MM = LEVEL_AMOUNTS_MM.medium;
const DEEP_DEFICIT_MM = (LEVEL_AMOUNTS_MM.medium + LEVEL_AMOUNTS_MM.deep) / 2;
const USEFUL_RAIN_MM = LEVEL_AMOUNTS_MM.light;
const LOOKAHEAD_DAY_COUNT = 3;

function hasUsefulRain({ rainMm }) {
  return rainMm !== null && calculateEffectiveRainMm(rainMm) >= USEFUL_RAIN_MM;
}

function getMoistSoilAdvice({ useMm, rainMm, effectiveRainMm, unwateredDeficitMm }) {
  const isCoveredByRain = effectiveRainMm >= USEFUL_RAIN_MM && unwateredDeficitMm < MIN_DEFICIT_MM;
  return isCoveredByRain ? { kind: 'coveredByRain', rainMm, useMm } : { kind: 'moist' };
}

function getDrySoilAdvice({ deficitMm }, forecast) {
  const comingDays = listDaysFrom(forecast, forecast.todayKey, LOOKAHEAD_DAY_COUNT);
  const daysAhead = comingDays.findIndex(hasUsefulRain);
  if (daysAhead >= 0) {
    const { date, rainMm } = comingDays[daysAhead];
    return { kind: 'waitForRain', dayKey: date, daysAhead, rainMm };
  }

  const wateringDay = comingDays[forecast.isMorning ? 0 : 1];
  if (wateringDay.minC === null || comingDays.some((day) => day.rainMm === null)) return null;
  if (hasFrost(wateringDay)) return { kind: 'waitForThaw' };

  const level = deficitMm >= DEEP_DEFICIT_MM ? 'deep' : 'medium';
  return {
    kind: forecast.isMorning ? 'waterToday' : 'waterTomorrow',
    level,
    amountMm: LEVEL_AMOUNTS_MM[level],
    deficitMm,
  };
}

/**
 * Returns `{ kind, ...figures }`, or null when the data cannot support advice. `kind` is
 * `dormant`, `coveredByRain`, `moist`, `waitForRain`, `waitForThaw`, `waterToday` or
 * `waterTomorrow`. `freshForecast` is null when the forecast is missing or stale.
 */
export function getWateringAdvice({ profile, freshForecast, logs, now }) {
  if (isLawnDormant(profile, freshForecast, now)) return { kind: 'dormant' };
  const balance = freshForecast && calculateWaterBalance(profile, freshForecast, logs);
  if (balance === null) return null;
  return balance.deficitMm < MIN_DEFICIT_MM
    ? getMoistSoilAdvice(balance)
    : getDrySoilAdvice(balance, freshForecast);
}
