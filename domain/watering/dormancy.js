import { calculateGrowthPotential, isDormant, resolveLawn } from '../schedule/growth';
import { calculateMean, calculateMeanAirC, listDaysBefore } from '../weather/days';

// PACE Turf: growth is minimal at or below this potential.
const MINIMAL_GROWTH_POTENTIAL = 0.1;
// Cool-season grass also stalls in great heat, but it then needs water to survive.
const MAX_DORMANT_MEAN_C = 20;
const MEAN_DAY_COUNT = 7;

/** Judges by the week before `dayKey`. Returns null if a temperature of that week is unknown. */
export function isTooColdToGrow({ season, forecast, dayKey }) {
  const days = listDaysBefore(forecast, dayKey, MEAN_DAY_COUNT);
  const meanC = calculateMean(days.map(calculateMeanAirC));
  if (meanC === null) return null;
  return (
    meanC < MAX_DORMANT_MEAN_C &&
    calculateGrowthPotential(season, meanC) <= MINIMAL_GROWTH_POTENTIAL
  );
}

/** Decides by the last week's temperature, or by the calendar when that is unknown. */
export function isLawnDormant(profile, freshForecast, now) {
  const { season } = resolveLawn(profile).grass;
  const isTooCold =
    freshForecast &&
    isTooColdToGrow({ season, forecast: freshForecast, dayKey: freshForecast.todayKey });
  return isTooCold ?? isDormant(profile, now.getMonth() + 1);
}
