import { findGrass } from '../catalog';
import { resolveLawn } from './growth';
import { APR, MAR, MAY } from './months';
import { RULES } from './rules';

const WARM_ZONES = ['subtropical', 'tropical'];
const LOW_CUT_GRASS_IDS = ['bermuda', 'zoysia', 'kikuyu'];
const THATCH_FREE_GRASS_IDS = ['tallFescue', 'bahia', 'buffalograss', 'carpetgrass'];
// Stolons are the only runners of these grasses, and a dethatcher tears them out.
const STOLON_ONLY_GRASS_IDS = ['stAugustine', 'centipede'];
const TOPDRESSED_SOIL_TYPES = ['clay', 'sand'];
// Labels ask for 2 to 4 months between a pre-emergent and seed.
const PRE_EMERGENT_INTERVAL_MONTHS = 4;

// Null drops the row.
const HERBICIDE_FREE_RULE_IDS = {
  springPreEmergent: 'shadeOutWeeds',
  autumnPreEmergent: 'shadeOutWeeds',
  sprayWeeds: 'pullWeeds',
  sprayWinterWeeds: 'pullWeeds',
  treatMoss: null,
};

/** Whether the grass is unknown where it is probably not the cool-season default. */
export function isUnknownWarmZoneGrass({ grassType, climateZone }) {
  return !findGrass(grassType) && WARM_ZONES.includes(climateZone);
}

export function canUseHerbicide(profile) {
  return !profile.avoidHerbicides && !isUnknownWarmZoneGrass(profile);
}

export function canSpray(profile) {
  return canUseHerbicide(profile) && resolveLawn(profile).grass.herbicides.tolerated.length > 0;
}

/** Spring nitrogen yellows centipede and leads to its decline. */
export function isCentipedeSpring({ grassType }, northernMonth) {
  return grassType === 'centipede' && [MAR, APR, MAY].includes(northernMonth);
}

function isRowApplicable({ ruleId, month }, profile) {
  const { grass } = resolveLawn(profile);
  const { treatment } = RULES[ruleId];
  if (isUnknownWarmZoneGrass(profile) && ['nitrogen', 'seeding'].includes(treatment)) return false;
  if (treatment === 'nitrogen') return !isCentipedeSpring(profile, month);
  if (ruleId === 'lowCut') return LOW_CUT_GRASS_IDS.includes(grass.id);
  if (ruleId === 'topdress') return TOPDRESSED_SOIL_TYPES.includes(profile.soilType);
  if (ruleId === 'dethatch') {
    return ![...THATCH_FREE_GRASS_IDS, ...STOLON_ONLY_GRASS_IDS].includes(grass.id);
  }
  return true;
}

function replaceHerbicide(row, profile) {
  const { advisesHerbicide, treatment } = RULES[row.ruleId];
  const isAllowed = treatment === 'postEmergent' ? canSpray(profile) : canUseHerbicide(profile);
  return advisesHerbicide && !isAllowed
    ? { ...row, ruleId: HERBICIDE_FREE_RULE_IDS[row.ruleId] }
    : row;
}

function replaceSeeding(row, rows, profile) {
  if (RULES[row.ruleId].treatment !== 'seeding') return row;
  const followsPreEmergent = rows.some(
    ({ ruleId, month }) =>
      RULES[ruleId].treatment === 'preEmergent' &&
      (row.month - month + 12) % 12 < PRE_EMERGENT_INTERVAL_MONTHS,
  );
  const canSeed = resolveLawn(profile).grass.isSoldAsSeed && !followsPreEmergent;
  return canSeed ? row : { ...row, ruleId: 'plugPatches' };
}

/** Drops or replaces the calendar rows that do not suit the lawn. Months are northern. */
export function adaptRows(rows, profile) {
  return rows
    .filter((row) => isRowApplicable(row, profile))
    .map((row) => replaceHerbicide(row, profile))
    .filter((row) => row.ruleId !== null)
    .map((row, _index, remainingRows) => replaceSeeding(row, remainingRows, profile));
}
