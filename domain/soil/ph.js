import { findGrass } from '../catalog';

export const PH_RANGE = { min: 3, max: 10 };
export const PH_METHODS = ['water', 'cacl2', 'kcl'];

const DEFAULT_IDEAL_PH = { min: 6, max: 7 };
// Purdue: most turf grows well up to pH 7.5, so acidifying below that is not worth the risk.
const TOLERATED_PH = 7.5;
const ACID_SOIL_GRASS_MAX_PH = 6.2;
const ACID_SOIL_GRASS_MARGIN = 0.5;

// Published regressions; docs/soil.md gives the sources.
const WATER_PH_CONVERTERS = {
  water: (ph) => ph,
  cacl2: (ph) => (ph + 0.9) / 1.05,
  kcl: (ph) => -1.95 + 11.58 * Math.log10(ph),
};

function isValidPh(ph) {
  return Number.isFinite(ph) && ph >= PH_RANGE.min && ph <= PH_RANGE.max;
}

function getIdealPh(grassType) {
  return findGrass(grassType)?.idealPh ?? DEFAULT_IDEAL_PH;
}

function getToleratedPh(idealPh) {
  return idealPh.max <= ACID_SOIL_GRASS_MAX_PH
    ? idealPh.max + ACID_SOIL_GRASS_MARGIN
    : Math.max(idealPh.max, TOLERATED_PH);
}

function getPhStatus(waterPh, idealPh) {
  if (waterPh < idealPh.min) return 'tooAcidic';
  if (waterPh <= idealPh.max) return 'ideal';
  return waterPh <= getToleratedPh(idealPh) ? 'acceptable' : 'tooAlkaline';
}

/** Returns `{ waterPh, idealPh, status }`, or null when `ph` is absent or outside PH_RANGE. */
export function assessPh({ ph, phMethod, grassType }) {
  if (!isValidPh(ph)) return null;
  const waterPh = Math.round(WATER_PH_CONVERTERS[phMethod ?? 'water'](ph) * 100) / 100;
  const idealPh = getIdealPh(grassType);
  return { waterPh, idealPh, status: getPhStatus(waterPh, idealPh) };
}
