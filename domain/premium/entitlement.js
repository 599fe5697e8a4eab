export function isPremiumActive({ premium, expiresAt }, now) {
  return premium && expiresAt !== null && now < new Date(expiresAt);
}
