import grasses from './generated/grasses.json';
import weeds from './generated/weeds.json';

export const GRASSES = grasses;
const WEEDS = weeds;

export function findGrass(grassId) {
  return GRASSES.find((grass) => grass.id === grassId);
}

export function findWeed(weedId) {
  return WEEDS.find((weed) => weed.id === weedId);
}

/** Returns `{ min, max }`. `climateZone` may be null. */
export function getMowHeightMm({ mowHeightMm }, climateZone, hemisphere) {
  return mowHeightMm[climateZone] ?? mowHeightMm[hemisphere] ?? mowHeightMm.default;
}
