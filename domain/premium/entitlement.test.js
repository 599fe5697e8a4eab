import { addHours } from 'date-fns/addHours';

import { buildPremiumEntitlement, TEST_NOW } from '../../test/factories';
import {
  createEntitlement,
  isPremiumActive,
  isVerificationDue,
  NO_SUBSCRIPTION,
} from './entitlement';

const EXPIRED_ENTITLEMENT = buildPremiumEntitlement({ expiresAt: TEST_NOW.toISOString() });

describe('isPremiumActive', () => {
  it('holds before expiresAt', () => {
    expect(isPremiumActive(EXPIRED_ENTITLEMENT, addHours(TEST_NOW, -1))).toBe(true);
  });

  it('ends at expiresAt', () => {
    expect(isPremiumActive(EXPIRED_ENTITLEMENT, TEST_NOW)).toBe(false);
  });
});

describe('createEntitlement', () => {
  it('stores an expired subscription as free, with the time of the check', () => {
    expect(createEntitlement(EXPIRED_ENTITLEMENT, TEST_NOW)).toEqual({
      ...NO_SUBSCRIPTION,
      lastVerified: TEST_NOW.toISOString(),
    });
  });
});

describe('isVerificationDue', () => {
  it.each([
    [23, false],
    [24, true],
    [-24, true],
  ])('%i hours after the last check is %s', (hourCount, expected) => {
    const now = addHours(TEST_NOW, hourCount);

    expect(isVerificationDue(buildPremiumEntitlement(), now)).toBe(expected);
  });

  it('is due if the store has never answered', () => {
    expect(isVerificationDue({ ...NO_SUBSCRIPTION, lastVerified: null }, TEST_NOW)).toBe(true);
  });

  it('is due at expiresAt', () => {
    expect(isVerificationDue(EXPIRED_ENTITLEMENT, TEST_NOW)).toBe(true);
  });
});
