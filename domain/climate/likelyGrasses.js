import { GRASSES } from '../catalog';

// The most common first.
const GRASS_IDS_BY_ZONE = {
  cold: ['coolSeasonMix', 'kentuckyBluegrass', 'tallFescue', 'perennialRyegrass', 'fineFescue'],
  maritime: ['coolSeasonMix', 'perennialRyegrass', 'fineFescue', 'kentuckyBluegrass', 'bentgrass'],
  transition: ['tallFescue', 'bermuda', 'zoysia', 'kentuckyBluegrass', 'coolSeasonMix'],
  mediterranean: ['tallFescue', 'bermuda', 'stAugustine', 'kikuyu', 'zoysia'],
  subtropical: ['bermuda', 'stAugustine', 'zoysia', 'centipede', 'bahia'],
  tropical: ['carpetgrass', 'zoysia', 'bermuda', 'stAugustine', 'seashorePaspalum'],
};

// Where a country's lawns differ from the zone's.
const GRASS_IDS_BY_COUNTRY = {
  AU: {
    maritime: ['stAugustine', 'kikuyu', 'bermuda', 'tallFescue', 'perennialRyegrass'],
    transition: ['tallFescue', 'bermuda', 'stAugustine', 'kikuyu'],
    mediterranean: ['stAugustine', 'bermuda', 'kikuyu', 'zoysia'],
    subtropical: ['stAugustine', 'bermuda', 'kikuyu', 'zoysia'],
  },
  BR: {
    subtropical: ['zoysia', 'carpetgrass', 'bahia', 'stAugustine', 'bermuda'],
    tropical: ['zoysia', 'bahia', 'carpetgrass', 'stAugustine', 'bermuda'],
  },
  JP: { transition: ['zoysia', 'bermuda', 'kentuckyBluegrass', 'tallFescue'] },
  KR: { transition: ['zoysia', 'kentuckyBluegrass', 'tallFescue'] },
  NZ: { maritime: ['perennialRyegrass', 'fineFescue', 'tallFescue', 'kikuyu', 'bentgrass'] },
  US: { tropical: ['stAugustine', 'zoysia', 'bermuda', 'bahia', 'seashorePaspalum'] },
  ZA: {
    mediterranean: ['kikuyu', 'stAugustine', 'bermuda'],
    subtropical: ['kikuyu', 'bermuda', 'stAugustine'],
  },
};

/** Splits the catalog into the grasses that are common in this region and the rest. */
export function groupGrassesByLikelihood({ climateZone, countryCode }) {
  const likelyIds =
    GRASS_IDS_BY_COUNTRY[countryCode]?.[climateZone] ?? GRASS_IDS_BY_ZONE[climateZone] ?? [];
  const otherIds = GRASSES.map((grass) => grass.id).filter((id) => !likelyIds.includes(id));
  return { likelyIds, otherIds };
}
