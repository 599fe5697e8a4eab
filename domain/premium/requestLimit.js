/** The server counts requests per UTC day. */
export function getRequestLimitResetTime(now) {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate() + 1));
}
