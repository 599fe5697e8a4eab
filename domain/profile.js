import * as z from 'zod';

import { getHemisphere } from './climate/hemisphere';

export const CLIMATE_ZONES = [
  'cold',
  'maritime',
  'transition',
  'mediterranean',
  'subtropical',
  'tropical',
];
export const HEMISPHERES = ['north', 'south'];
export const SOIL_TYPES = ['clay', 'loam', 'sand', 'unknown'];
export const UNIT_SYSTEMS = ['metric', 'imperial'];

// In square metres and square feet.
export const AREA_RANGES = {
  metric: { min: 1, max: 100_000 },
  imperial: { min: 11, max: 1_000_000 },
};

const DEFAULT_WEEKLY_WATER_TARGET_MM = 25;

export const profileSchema = z.object({
  id: z.string(),
  grassType: z.string().nullable(),
  climateZone: z.enum(CLIMATE_ZONES).nullable(),
  hemisphere: z.enum(HEMISPHERES),
  soilType: z.enum(SOIL_TYPES),
  // Square metres in both unit systems; 0 until onboarding has asked for it.
  areaValue: z.number().nonnegative(),
  unitSystem: z.enum(UNIT_SYSTEMS),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  placeLabel: z.string().nullable(),
  countryCode: z.string().nullable(),
  language: z.string(),
  weeklyWaterTargetMm: z.number().positive(),
  sprinklerRateMmPerHour: z.number().positive().nullable(),
  avoidHerbicides: z.boolean(),
  disclaimerAccepted: z.boolean(),
});

/** Returns the profile that onboarding starts from. `countryCode` may be null. */
export function createProfile({ id, language, countryCode }) {
  return {
    id,
    grassType: null,
    climateZone: null,
    hemisphere: getHemisphere({ lat: null, countryCode }),
    soilType: 'unknown',
    areaValue: 0,
    unitSystem: countryCode === 'US' ? 'imperial' : 'metric',
    lat: null,
    lon: null,
    placeLabel: null,
    countryCode,
    language,
    weeklyWaterTargetMm: DEFAULT_WEEKLY_WATER_TARGET_MM,
    sprinklerRateMmPerHour: null,
    avoidHerbicides: false,
    disclaimerAccepted: false,
  };
}

/** Returns the profile fields that follow from a location. Any argument may be null. */
export function getLocationFields({ lat, lon, label, countryCode }) {
  return {
    lat,
    lon,
    placeLabel: label,
    countryCode,
    hemisphere: getHemisphere({ lat, countryCode }),
  };
}
