import { toDayKey } from '../../domain/dates';

/** Returns the `profile` form field: what the model needs to know, and never the coordinates. */
export function createProfileField(profile) {
  return JSON.stringify({
    grassType: profile.grassType,
    units: profile.unitSystem,
    language: profile.language,
    climateZone: profile.climateZone,
    soilType: profile.soilType,
    areaM2: profile.areaValue,
    hemisphere: profile.hemisphere,
    countryCode: profile.countryCode,
    localDate: toDayKey(new Date()),
    avoidHerbicides: profile.avoidHerbicides,
  });
}
