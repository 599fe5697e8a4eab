import { REFERENCE_CITIES } from './referenceCities';

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The haversine of the angle between two positions, which grows with their distance. */
function calculateHaversine(first, second) {
  const latTerm = Math.sin(toRadians(second.lat - first.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(second.lon - first.lon) / 2) ** 2;
  return latTerm + Math.cos(toRadians(first.lat)) * Math.cos(toRadians(second.lat)) * lonTerm;
}

function findNearestCity(position) {
  return REFERENCE_CITIES.reduce((nearestCity, city) =>
    calculateHaversine(position, city) < calculateHaversine(position, nearestCity)
      ? city
      : nearestCity,
  );
}

function findCountryZone(countryCode) {
  const cities = REFERENCE_CITIES.filter((city) => city.countryCode === countryCode);
  const zones = new Set(cities.map((city) => city.climateZone));
  return zones.size === 1 ? cities[0].climateZone : null;
}

/**
 * Returns the zone of the nearest reference city. Without a position it returns the country's
 * zone, or null if the country spans several zones or has no reference city.
 */
export function suggestClimateZone({ lat, lon, countryCode }) {
  return lat === null ? findCountryZone(countryCode) : findNearestCity({ lat, lon }).climateZone;
}
