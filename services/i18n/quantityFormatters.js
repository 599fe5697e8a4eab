import {
  convertAreaToDisplay,
  convertCelsiusToFahrenheit,
  convertToPoundsPerThousandSquareFeet,
  convertToQuarterInches,
  GRAMS_PER_POUND,
  MM_PER_INCH,
  OUNCES_PER_POUND,
} from '../../domain/units';

const MAX_FRACTION_DIGIT_COUNT = 2;
const MASS_UNITS = {
  metric: [
    { key: 'units.grams', grams: 1 },
    { key: 'units.kilograms', grams: 1000 },
  ],
  imperial: [
    { key: 'units.ounces', grams: GRAMS_PER_POUND / OUNCES_PER_POUND },
    { key: 'units.pounds', grams: GRAMS_PER_POUND },
  ],
};

/** Keeps two significant digits or more: 0.25, 2.5, 25. */
function getFractionDigitCount(value) {
  if (value >= 10) return 0;
  return value >= 1 ? 1 : MAX_FRACTION_DIGIT_COUNT;
}

function roundAmount(value) {
  return Number(value.toFixed(getFractionDigitCount(value)));
}

/** Formatters that take metric values and return text in the user's units and locale. */
export function createQuantityFormatters({ t, locale, unitSystem, isRightToLeft }) {
  const isImperial = unitSystem === 'imperial';
  // Creating an Intl format is slow on Hermes.
  const numberFormats = new Map();

  function formatWithOptions(value, options) {
    const cacheKey = JSON.stringify(options);
    if (!numberFormats.has(cacheKey)) {
      numberFormats.set(cacheKey, new Intl.NumberFormat(locale, options));
    }
    return numberFormats.get(cacheKey).format(value);
  }

  const formatNumber = (value, maximumFractionDigits = 0) =>
    formatWithOptions(value, { maximumFractionDigits });
  const formatAmount = (value) => formatNumber(roundAmount(value), getFractionDigitCount(value));
  const appendDepthUnit = (value) =>
    isImperial ? t('units.inches', { value }) : t('units.mm', { value });

  /** Without a unit; to the nearest millimetre or quarter inch. */
  const formatDepthValue = (depthMm) =>
    isImperial ? formatNumber(convertToQuarterInches(depthMm), 2) : formatNumber(depthMm);

  /** Without a unit; finer than formatDepthValue, as light rain is under a quarter inch. */
  const formatRainValue = (rainMm) =>
    isImperial ? formatNumber(rainMm / MM_PER_INCH, 2) : formatNumber(rainMm, rainMm < 1 ? 1 : 0);

  function getMassUnit(massGrams) {
    const [smallUnit, largeUnit] = MASS_UNITS[unitSystem];
    return massGrams < largeUnit.grams ? smallUnit : largeUnit;
  }

  function formatMass(massGrams) {
    const { key, grams } = getMassUnit(massGrams);
    return t(key, { value: formatAmount(massGrams / grams) });
  }

  /** Multiplies the figure that formatMass shows, so that a total agrees with its parts. */
  function formatMassMultiple(massGrams, count) {
    const { key, grams } = getMassUnit(massGrams);
    return t(key, {
      value: formatNumber(roundAmount(massGrams / grams) * count, MAX_FRACTION_DIGIT_COUNT),
    });
  }

  function formatTemperature(temperatureC) {
    const degrees = Math.round(
      isImperial ? convertCelsiusToFahrenheit(temperatureC) : temperatureC,
    );
    const text = `${degrees < 0 ? '−' : ''}${formatNumber(Math.abs(degrees))}°`;
    // The left-to-right isolate keeps the minus sign and the degree sign on their own sides.
    return isRightToLeft ? `\u2066${text}\u2069` : text;
  }

  return {
    formatNumber,
    formatDepthValue,
    formatRainValue,
    formatMass,
    formatMassMultiple,
    formatTemperature,
    /** The initial text of a number field: no grouping, and never three decimals. */
    formatInputValue: (value, maximumFractionDigits = 2) =>
      formatWithOptions(value, { maximumFractionDigits, useGrouping: false }),
    formatPercent: (ratio) => formatWithOptions(ratio, { style: 'percent' }),
    formatDepth: (depthMm) => appendDepthUnit(formatDepthValue(depthMm)),
    formatRain: (rainMm) => appendDepthUnit(formatRainValue(rainMm)),
    formatHeightRange: ({ min, max }) =>
      appendDepthUnit(`${formatDepthValue(min)}–${formatDepthValue(max)}`),
    formatArea(areaM2) {
      const area = convertAreaToDisplay(areaM2, unitSystem);
      const value = formatNumber(area, area < 100 ? 1 : 0);
      return isImperial ? t('units.squareFeet', { value }) : t('units.squareMetres', { value });
    },
    formatRate: (gramsPerM2) =>
      isImperial
        ? t('units.poundsPerArea', {
            value: formatAmount(convertToPoundsPerThousandSquareFeet(gramsPerM2)),
          })
        : t('units.gramsPerArea', { value: formatAmount(gramsPerM2) }),
  };
}
