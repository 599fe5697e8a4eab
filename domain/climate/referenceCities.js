import { AFRICA_CITIES } from './cities/africa';
import { ASIA_CITIES } from './cities/asia';
import { EUROPE_CITIES } from './cities/europe';
import { NORTH_AMERICA_CITIES } from './cities/northAmerica';
import { OCEANIA_CITIES } from './cities/oceania';
import { SOUTH_AMERICA_CITIES } from './cities/southAmerica';

// Each table maps a climate zone to rows of [name, countryCode, lat, lon].
const CITY_TABLES = [
  AFRICA_CITIES,
  ASIA_CITIES,
  EUROPE_CITIES,
  NORTH_AMERICA_CITIES,
  OCEANIA_CITIES,
  SOUTH_AMERICA_CITIES,
];

export const REFERENCE_CITIES = CITY_TABLES.flatMap(Object.entries).flatMap(([climateZone, rows]) =>
  rows.map(([name, countryCode, lat, lon]) => ({ name, countryCode, lat, lon, climateZone })),
);
