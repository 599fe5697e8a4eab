/** Combines the app's language with the device's region, which sets date and number formats. */
export function getFormatLocale(language, regionCode) {
  const hasRegion = /-[A-Z]{2}$/.test(language);
  return hasRegion || !regionCode ? language : `${language}-${regionCode}`;
}
