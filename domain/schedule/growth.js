import { findGrass } from '../catalog';
import { APR, DEC, FEB, JAN, MAR, MONTHS, NOV, OCT, shiftMonth } from './months';

const DEFAULT_GRASS_ID = 'coolSeasonMix';
const DEFAULT_CLIMATE_ZONE = 'transition';

// Northern hemisphere, January to December.
const TYPICAL_MEAN_TEMPERATURES_C = {
  cold: [-5, -3, 3, 11, 16, 21, 24, 23, 18, 12, 5, -2],
  maritime: [5, 5, 7, 10, 13, 16, 18, 18, 15, 12, 8, 6],
  transition: [4, 6, 10, 16, 20, 25, 27, 26, 22, 16, 10, 6],
  mediterranean: [9, 11, 13, 15, 19, 23, 25, 25, 23, 18, 13, 9],
  subtropical: [12, 14, 17, 20, 24, 27, 28, 28, 26, 22, 17, 13],
  tropical: [26, 26, 27, 28, 28, 28, 28, 28, 28, 27, 27, 26],
};

const DORMANT_MONTHS = {
  cool: {
    cold: [DEC, JAN, FEB, MAR],
    maritime: [DEC, JAN, FEB],
    transition: [DEC, JAN, FEB],
    mediterranean: [],
    subtropical: [],
    tropical: [],
  },
  warm: {
    cold: [OCT, NOV, DEC, JAN, FEB, MAR, APR],
    maritime: [NOV, DEC, JAN, FEB, MAR],
    transition: [NOV, DEC, JAN, FEB, MAR],
    mediterranean: [DEC, JAN, FEB],
    subtropical: [DEC, JAN, FEB],
    tropical: [],
  },
};

// PACE Turf growth potential model.
const GROWTH_CURVES = {
  cool: { optimumC: 20, spreadC: 5.5 },
  warm: { optimumC: 31, spreadC: 7 },
};

const HEAT_STRESS_MEAN_C = 23;
const STRONG_GROWTH = 0.6;

/** The grass and climate zone whose tables apply, with defaults for unknown values. */
export function resolveLawn({ grassType, climateZone }) {
  return {
    grass: findGrass(grassType) ?? findGrass(DEFAULT_GRASS_ID),
    climateZone: climateZone ?? DEFAULT_CLIMATE_ZONE,
  };
}

export function calculateGrowthPotential(season, meanTemperatureC) {
  const { optimumC, spreadC } = GROWTH_CURVES[season];
  if (season === 'warm' && meanTemperatureC > optimumC) return 1;
  return Math.exp(-0.5 * ((meanTemperatureC - optimumC) / spreadC) ** 2);
}

function getMeanTemperatureC(profile, month) {
  const { climateZone } = resolveLawn(profile);
  return TYPICAL_MEAN_TEMPERATURES_C[climateZone][shiftMonth(month, profile.hemisphere) - 1];
}

export function isDormant(profile, month) {
  const { grass, climateZone } = resolveLawn(profile);
  return DORMANT_MONTHS[grass.season][climateZone].includes(shiftMonth(month, profile.hemisphere));
}

export function isHeatStressed(profile, month) {
  const { grass } = resolveLawn(profile);
  return grass.season === 'cool' && getMeanTemperatureC(profile, month) >= HEAT_STRESS_MEAN_C;
}

/** Growth from January to December as a share of the lawn's best month; 0 while dormant. */
export function getTypicalGrowth(profile) {
  const { season } = resolveLawn(profile).grass;
  const potentials = MONTHS.map((month) =>
    isDormant(profile, month)
      ? 0
      : calculateGrowthPotential(season, getMeanTemperatureC(profile, month)),
  );
  const peakPotential = Math.max(...potentials);
  return potentials.map((potential) => potential / peakPotential);
}

/** @returns {'dormant' | 'steady' | 'heat' | 'strong' | 'starting' | 'slowing'} */
export function getGrowthPhase(profile, month) {
  if (isDormant(profile, month)) return 'dormant';
  if (profile.climateZone === 'tropical') return 'steady';
  if (isHeatStressed(profile, month)) return 'heat';
  const growth = getTypicalGrowth(profile);
  if (growth[month - 1] >= STRONG_GROWTH) return 'strong';
  return growth[month - 1] > growth[(month + 10) % 12] ? 'starting' : 'slowing';
}
