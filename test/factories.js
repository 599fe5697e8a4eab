import { createProfile } from '../domain/profile';

/** A Thursday morning in the local time zone. Screen tests and browser flows start at this time. */
export const TEST_NOW = new Date(2027, 3, 15, 9, 41);
export const TEST_DAY_KEY = '2027-04-15';

export const COLUMBUS = { lat: 39.96, lon: -83, placeLabel: 'Columbus, Ohio', countryCode: 'US' };

/** An onboarded profile without a location. */
export function buildProfile(overrides) {
  return {
    ...createProfile({ id: 'profile-1', language: 'en', countryCode: 'GB' }),
    grassType: 'tallFescue',
    climateZone: 'transition',
    soilType: 'loam',
    areaValue: 240,
    disclaimerAccepted: true,
    ...overrides,
  };
}

export function buildUsage(overrides) {
  return { dayKey: TEST_DAY_KEY, scansUsed: 0, messagesUsed: 0, ...overrides };
}

export function buildPremiumEntitlement(overrides) {
  return {
    premium: true,
    plan: 'yearly',
    expiresAt: '2028-04-01T00:00:00.000Z',
    lastVerified: TEST_NOW.toISOString(),
    ...overrides,
  };
}
