import { calculateGrowthPotential, isDormant, resolveLawn } from '../schedule/growth';
import { calculateMean, calculateMeanAirC, listDaysBefore } from '../weather/days';

// PACE Turf: growth is minimal at or below this potential.
const MINIMAL_GROWTH_POTENTIAL = 0.1;
// Cool-season grass also stalls in great heat, but it then needs water to survive.
const MAX_DORMANT_MEAN_C = 20;
const MEAN_DAY_COUNT = 7;

function calculateRecentMeanC(forecast) {
  const days = listDaysBefore(forecast, forecast.todayKey, MEAN_DAY_COUNT);
  return calculateMean(days.map(calculateMeanAirC));
}

/** Decides by the last week's temperature, or by the calendar when that is unknown. */
export function isLawnDormant(profile, freshForecast, now) {
  const meanC = freshForecast && calculateRecentMeanC(freshForecast);
  if (meanC === null) return isDormant(profile, now.getMonth() + 1);
  const { season } = resolveLawn(profile).grass;
  return (
    meanC < MAX_DORMANT_MEAN_C &&
    calculateGrowthPotential(season, meanC) <= MINIMAL_GROWTH_POTENTIAL
  );
}
