import { millisecondsInDay } from 'date-fns/constants';

export const PLANS = ['yearly', 'weekly'];

export const NO_SUBSCRIPTION = { premium: false, plan: null, expiresAt: null };

export function isPremiumActive({ premium, expiresAt }, now) {
  return premium && expiresAt !== null && now < new Date(expiresAt);
}

/** Returns the entitlement to store for the `subscription` that the store reported at `now`. */
export function createEntitlement(subscription, now) {
  const { premium, plan, expiresAt } = isPremiumActive(subscription, now)
    ? subscription
    : NO_SUBSCRIPTION;
  return { premium, plan, expiresAt, lastVerified: now.toISOString() };
}

/** A check is due daily, and at `expiresAt`, when the store may have renewed the subscription. */
export function isVerificationDue(entitlement, now) {
  if (entitlement.lastVerified === null) return true;
  if (entitlement.premium && !isPremiumActive(entitlement, now)) return true;
  // The difference is negative after the device's clock is set back.
  return Math.abs(now - new Date(entitlement.lastVerified)) >= millisecondsInDay;
}
