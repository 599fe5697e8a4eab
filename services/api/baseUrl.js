/** Returns `baseUrl`, and throws unless it is an HTTPS address: requests carry photos and text. */
export function requireHttpsUrl(baseUrl) {
  if (!/^https:\/\/[^\s/]+/i.test(baseUrl)) {
    throw new Error(`API_BASE_URL must be an https:// address; got ${JSON.stringify(baseUrl)}.`);
  }
  return baseUrl;
}
