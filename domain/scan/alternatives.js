import { findGrass, findWeed, getMowHeightMm } from '../catalog';

function describeGrass({ speciesId, name, season }, { climateZone, hemisphere }) {
  const grass = findGrass(speciesId);
  const mowHeightMm = grass && getMowHeightMm(grass, climateZone, hemisphere);

  return {
    speciesId,
    species: name,
    scientificName: grass?.scientificName ?? null,
    season: grass?.season ?? season,
    mowHeightMinMm: mowHeightMm?.min ?? null,
    mowHeightMaxMm: mowHeightMm?.max ?? null,
    tips: null,
  };
}

function describeWeed({ speciesId, name, weedClass }) {
  const weed = findWeed(speciesId);

  return {
    speciesId,
    name,
    scientificName: weed?.scientificName ?? null,
    weedClass: weed?.weedClass ?? weedClass,
    lifeCycle: weed?.lifeCycle ?? null,
    preEmergent: null,
    postEmergent: null,
    manual: null,
    prevention: null,
  };
}

const SPECIES_TYPES = {
  grass: {
    describeSpecies: describeGrass,
    toCandidate: ({ speciesId, species, season }) => ({ speciesId, name: species, season }),
  },
  weed: {
    describeSpecies: describeWeed,
    toCandidate: ({ speciesId, name, weedClass }) => ({ speciesId, name, weedClass }),
  },
};

/**
 * Returns the species that the user can choose, each with `isSelected`: the model's alternatives
 * and, once one is chosen, its first guess. No entry moves, so a double tap chooses once.
 */
export function listSpeciesChoices({ type, result, modelResult }) {
  if (!SPECIES_TYPES[type]) {
    return [];
  }
  const { toCandidate } = SPECIES_TYPES[type];
  const candidates = modelResult
    ? [...modelResult.alternatives, toCandidate(modelResult)]
    : result.alternatives;
  const selectedName = toCandidate(result).name;
  return candidates.map((candidate) => ({
    ...candidate,
    isSelected: candidate.name === selectedName,
  }));
}

/**
 * Returns the changes that make `alternative`, one of the scan's species choices, its
 * species. Its facts come from the catalog, and the model's guidance becomes null, because it was
 * written for another species. Choosing the model's own species again restores its result.
 */
export function chooseAlternative(scan, alternative, profile) {
  const modelResult = scan.modelResult ?? scan.result;
  const { describeSpecies, toCandidate } = SPECIES_TYPES[scan.type];
  const modelCandidate = toCandidate(modelResult);

  if (alternative.name === modelCandidate.name) {
    return { result: modelResult, modelResult: null };
  }
  const alternatives = [modelCandidate, ...modelResult.alternatives].filter(
    ({ name }) => name !== alternative.name,
  );
  return {
    result: { ...modelResult, ...describeSpecies(alternative, profile), alternatives },
    modelResult,
  };
}
