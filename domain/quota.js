const FREE_DAILY_SCANS = 2;
const FREE_DAILY_MESSAGES = 3;

/** Returns the stored counters if they belong to `dayKey`, and zeroed counters otherwise. */
export function getUsageOnDay(usage, dayKey) {
  return usage.dayKey === dayKey ? usage : { dayKey, scansUsed: 0, messagesUsed: 0 };
}

export function getRemainingQuota(usage, dayKey) {
  const { scansUsed, messagesUsed } = getUsageOnDay(usage, dayKey);
  return {
    remainingScans: Math.max(0, FREE_DAILY_SCANS - scansUsed),
    remainingMessages: Math.max(0, FREE_DAILY_MESSAGES - messagesUsed),
  };
}
