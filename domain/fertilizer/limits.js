import { findGrass } from '../catalog';
import { resolveLawn } from '../schedule/growth';
import { isUnknownWarmZoneGrass } from '../schedule/substitutions';

// 1 lb per 1,000 ft², the usual ceiling for one application of any nutrient.
export const MAX_NUTRIENT_GRAMS_PER_M2 = 4.9;
// 0.5 lb per 1,000 ft².
export const LIGHT_NITROGEN_GRAMS_PER_M2 = 2.5;
// 0.7 lb per 1,000 ft², from Florida's urban turf fertilizer rule.
export const MAX_QUICK_RELEASE_GRAMS_PER_M2 = 3.4;
const LOW_INPUT_ANNUAL_GRAMS_PER_M2 = 10;

/** Returns the most nitrogen that the lawn takes in one application and in one year. */
export function getNitrogenLimits(profile) {
  // An unknown grass in a warm zone may be centipede, the least tolerant of nitrogen.
  const grass = isUnknownWarmZoneGrass(profile)
    ? findGrass('centipede')
    : resolveLawn(profile).grass;
  const annualGramsPerM2 = grass.annualNitrogenGramsPerM2.max;
  const isLowInput = annualGramsPerM2 <= LOW_INPUT_ANNUAL_GRAMS_PER_M2;
  return {
    singleGramsPerM2: isLowInput ? LIGHT_NITROGEN_GRAMS_PER_M2 : MAX_NUTRIENT_GRAMS_PER_M2,
    annualGramsPerM2,
  };
}

/** Returns the most N, P₂O₅ and K₂O for one application, in g/m². */
export function getDoseLimits(profile, isSlowRelease) {
  const { singleGramsPerM2 } = getNitrogenLimits(profile);
  return {
    n: isSlowRelease
      ? singleGramsPerM2
      : Math.min(singleGramsPerM2, MAX_QUICK_RELEASE_GRAMS_PER_M2),
    p: MAX_NUTRIENT_GRAMS_PER_M2,
    k: MAX_NUTRIENT_GRAMS_PER_M2,
  };
}
