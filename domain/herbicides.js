import { findGrass, GRASSES } from './catalog';

export const HERBICIDE_INGREDIENTS = [
  ...new Set(
    GRASSES.flatMap(({ herbicides }) => [...herbicides.tolerated, ...herbicides.injurious]),
  ),
];

/**
 * Returns the active ingredients that injure this grass, and those that it is known to tolerate.
 * Any other ingredient counts as unsafe. Returns null for an unknown grass.
 */
export function getHerbicideTolerance(grassType) {
  return findGrass(grassType)?.herbicides ?? null;
}

/** `terms` are words or word stems that mean "herbicide" in the language of `text`. */
export function mentionsHerbicide(text, terms) {
  const lowercaseText = text.toLowerCase();
  return [...HERBICIDE_INGREDIENTS, ...terms].some((term) =>
    lowercaseText.includes(term.toLowerCase()),
  );
}
