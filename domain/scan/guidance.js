import { findGrass } from '../catalog';
import { isAnnualWeed, isPerennialGrass } from '../weeds';

/** Returns the ids of the care tips for a grass result that has none from the model. */
export function listGrassTipIds({ speciesId, season }) {
  const grass = findGrass(speciesId);
  const repairTipIds = grass ? [grass.isSoldAsSeed ? 'seed' : 'sod'] : [];
  return ['mowing', season, ...repairTipIds];
}

/** Returns the id of each guidance block for a weed of this class and life cycle. */
export function getWeedGuidanceIds(weed) {
  const { weedClass, lifeCycle } = weed;

  return {
    manual: weedClass,
    postEmergent: isPerennialGrass(weed) ? 'perennialGrass' : weedClass,
    preEmergent: isAnnualWeed(weed) ? lifeCycle : 'other',
    prevention: weedClass === 'sedge' ? 'wetSoil' : 'thinLawn',
  };
}
