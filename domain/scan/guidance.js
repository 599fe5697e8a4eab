import { findGrass } from '../catalog';

const ANNUAL_LIFE_CYCLES = ['summerAnnual', 'winterAnnual'];

/** Returns the ids of the care tips for a grass result that has none from the model. */
export function listGrassTipIds({ speciesId, season }) {
  const grass = findGrass(speciesId);
  const repairTipIds = grass ? [grass.isSoldAsSeed ? 'seed' : 'sod'] : [];
  return ['mowing', season, ...repairTipIds];
}

/** Returns the id of each guidance block for a weed of this class and life cycle. */
export function getWeedGuidanceIds({ weedClass, lifeCycle }) {
  const isPerennialGrass = weedClass === 'grassy' && lifeCycle === 'perennial';

  return {
    manual: weedClass,
    postEmergent: isPerennialGrass ? 'perennialGrass' : weedClass,
    preEmergent: ANNUAL_LIFE_CYCLES.includes(lifeCycle) ? lifeCycle : 'other',
    prevention: weedClass === 'sedge' ? 'wetSoil' : 'thinLawn',
  };
}
