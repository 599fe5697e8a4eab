// Countries and territories where most people live south of the equator.
const SOUTHERN_COUNTRY_CODES = [
  'AR BO BR CL EC FK PE PY UY',
  'AO BI BW CD CG KE KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZA ZM ZW',
  'AS AU CC CK CX FJ ID NC NF NR NU NZ PF PG PN SB TK TL TO TV VU WF WS',
].flatMap((countryCodes) => countryCodes.split(' '));

/** Uses `lat`, or `countryCode` if `lat` is null. Returns `north` if both are null. */
export function getHemisphere({ lat, countryCode }) {
  const isSouthern = lat === null ? SOUTHERN_COUNTRY_CODES.includes(countryCode) : lat < 0;
  return isSouthern ? 'south' : 'north';
}
