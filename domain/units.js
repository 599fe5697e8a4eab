export const MM_PER_INCH = 25.4;
export const M2_PER_SQUARE_FOOT = 0.09290304;
export const GRAMS_PER_POUND = 453.59237;
export const OUNCES_PER_POUND = 16;

export function convertCelsiusToFahrenheit(temperatureC) {
  return (temperatureC * 9) / 5 + 32;
}

export function convertToPoundsPerThousandSquareFeet(gramsPerM2) {
  return (gramsPerM2 * M2_PER_SQUARE_FOOT * 1000) / GRAMS_PER_POUND;
}

export function convertToQuarterInches(lengthMm) {
  return Math.round((lengthMm / MM_PER_INCH) * 4) / 4;
}

/** Returns square metres or square feet. */
export function convertAreaToDisplay(areaM2, unitSystem) {
  return unitSystem === 'imperial' ? areaM2 / M2_PER_SQUARE_FOOT : areaM2;
}

export function convertAreaToMetric(displayArea, unitSystem) {
  return unitSystem === 'imperial' ? displayArea * M2_PER_SQUARE_FOOT : displayArea;
}
