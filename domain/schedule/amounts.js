import { getMowHeightMm } from '../catalog';
import { getNitrogenLimits, MAX_QUICK_RELEASE_GRAMS_PER_M2 } from '../fertilizer/limits';
import { getTypicalGrowth, isHeatStressed, resolveLawn } from './growth';

const WEEKLY_MOWING_GROWTH = 0.2;

export const COMPOST_DEPTH_MM = 6;
export const MAX_THATCH_DEPTH_MM = 13;

// Share of a full dose, by rule id. Rules that are not listed get a full dose.
const FEED_SHARES = {
  cool: { springFeed: 0.5 },
  coolMaritime: { springFeed: 0.8, summerFeed: 0.6, finalFeed: 0.6 },
  warm: { finalFeed: 0.5 },
};

const SEED_GRAMS_PER_M2 = {
  kentuckyBluegrass: 10,
  perennialRyegrass: 25,
  annualRyegrass: 25,
  tallFescue: 25,
  fineFescue: 15,
  bentgrass: 4,
  coolSeasonMix: 20,
  bermuda: 7,
  centipede: 2,
  bahia: 35,
  buffalograss: 10,
  kikuyu: 5,
  carpetgrass: 10,
};

export function getSeedGramsPerM2(profile) {
  return SEED_GRAMS_PER_M2[resolveLawn(profile).grass.id];
}

/** In summer heat, cool-season grass is kept in the upper half of its height range. */
export function getMowing(profile, month) {
  const { grass, climateZone } = resolveLawn(profile);
  const { min, max } = getMowHeightMm(grass, climateZone, profile.hemisphere);
  return {
    minMm: isHeatStressed(profile, month) ? Math.round((min + max) / 2) : min,
    maxMm: max,
    isWeekly: getTypicalGrowth(profile)[month - 1] >= WEEKLY_MOWING_GROWTH,
  };
}

function getFeedShare(profile, ruleId) {
  const { grass, climateZone } = resolveLawn(profile);
  const isCoolMaritime = grass.season === 'cool' && climateZone === 'maritime';
  return FEED_SHARES[isCoolMaritime ? 'coolMaritime' : grass.season][ruleId] ?? 1;
}

/**
 * Nitrogen for one feed: its share of the middle of the grass's yearly range, within the single
 * dose limit. `feedRuleIds` lists the rule id of every feed in the plan.
 */
export function getNitrogenGramsPerM2(profile, ruleId, feedRuleIds) {
  const { min, max } = resolveLawn(profile).grass.annualNitrogenGramsPerM2;
  const totalShare = feedRuleIds.reduce((sum, id) => sum + getFeedShare(profile, id), 0);
  const fullDose = Math.min(
    (min + max) / 2 / totalShare,
    getNitrogenLimits(profile).singleGramsPerM2,
    // Sand leaches a full dose.
    profile.soilType === 'sand' ? MAX_QUICK_RELEASE_GRAMS_PER_M2 : Infinity,
  );
  return Math.round(fullDose * getFeedShare(profile, ruleId) * 10) / 10;
}
