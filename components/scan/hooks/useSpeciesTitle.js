import { findGrass, findWeed } from '../../../domain/catalog';
import { useSpeciesNames } from '../../common/hooks/useSpeciesNames';

/**
 * Returns a function that names a `grass` or `weed` in the user's language. A species that this
 * release's catalog lacks keeps the server's `name`.
 */
export function useSpeciesTitle() {
  const { getGrassName, getWeedName } = useSpeciesNames();

  return function getSpeciesTitle(type, { speciesId, name }) {
    if (type === 'grass') {
      return findGrass(speciesId) ? getGrassName(speciesId) : name;
    }
    return findWeed(speciesId) ? getWeedName(speciesId) : name;
  };
}
