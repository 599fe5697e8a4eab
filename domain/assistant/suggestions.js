import { findGrass } from '../catalog';
import { getGrowthPhase } from '../schedule/growth';

const SUGGESTION_COUNT = 4;

// Most useful first. The phase already accounts for the grass, the climate and the hemisphere.
const SUGGESTIONS_BY_PHASE = {
  dormant: ['dormantCare', 'prepareSpring', 'soilTest', 'mowerCare'],
  starting: ['firstFeed', 'preventWeeds', 'mowHeight', 'moss'],
  strong: ['mowHeight', 'killWeeds', 'barePatches', 'watering'],
  heat: ['heatCare', 'watering', 'brownPatches', 'mowHeight'],
  slowing: ['prepareWinter', 'leaves', 'killWeeds', 'soilTest'],
  steady: ['mowHeight', 'killWeeds', 'brownPatches', 'watering'],
};
const HERBICIDE_SUGGESTIONS = ['preventWeeds', 'killWeeds'];

function adaptSuggestion(suggestionId, grass, avoidHerbicides) {
  // No weedkiller is safe to recommend for an unknown grass.
  if (HERBICIDE_SUGGESTIONS.includes(suggestionId) && (avoidHerbicides || !grass)) {
    return 'manualWeeding';
  }
  if (suggestionId === 'barePatches' && grass?.isSoldAsSeed) return 'seedPatches';
  return suggestionId;
}

/** Returns the ids of the questions to suggest for this lawn in `month` (1–12). */
export function listSuggestionIds(profile, month) {
  const grass = findGrass(profile.grassType);
  const suggestionIds = SUGGESTIONS_BY_PHASE[getGrowthPhase(profile, month)].map((suggestionId) =>
    adaptSuggestion(suggestionId, grass, profile.avoidHerbicides),
  );
  return grass ? suggestionIds : ['identifyGrass', ...suggestionIds].slice(0, SUGGESTION_COUNT);
}
