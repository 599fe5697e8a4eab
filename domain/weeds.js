export function isAnnualWeed({ lifeCycle }) {
  return lifeCycle === 'summerAnnual' || lifeCycle === 'winterAnnual';
}

/** No selective spray removes a perennial grass from a lawn. */
export function isPerennialGrass({ weedClass, lifeCycle }) {
  return weedClass === 'grassy' && lifeCycle === 'perennial';
}
