import {
  convertAreaToDisplay,
  convertCelsiusToFahrenheit,
  convertToPoundsPerThousandSquareFeet,
  convertToQuarterInches,
  GRAMS_PER_POUND,
  MM_PER_INCH,
  OUNCES_PER_POUND,
} from '../../domain/units';

/** Keeps two significant digits or more: 0.25, 2.5, 25. */
function getFractionDigitCount(value) {
  if (value >= 10) return 0;
  return value >= 1 ? 1 : 2;
}

/** Formatters that take metric values and return text in the user's units and locale. */
export function createQuantityFormatters({ t, locale, unitSystem }) {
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
  const formatAmount = (value) => formatNumber(value, getFractionDigitCount(value));
  const appendDepthUnit = (value) =>
    isImperial ? t('units.inches', { value }) : t('units.mm', { value });

  /** Without a unit; to the nearest millimetre or quarter inch. */
  const formatDepthValue = (depthMm) =>
    isImperial ? formatNumber(convertToQuarterInches(depthMm), 2) : formatNumber(depthMm);

  /** Without a unit; finer than formatDepthValue, as light rain is under a quarter inch. */
  const formatRainValue = (rainMm) =>
    isImperial ? formatNumber(rainMm / MM_PER_INCH, 2) : formatNumber(rainMm, rainMm < 1 ? 1 : 0);

  function formatMass(massGrams) {
    if (!isImperial) {
      return massGrams < 1000
        ? t('units.grams', { value: formatAmount(massGrams) })
        : t('units.kilograms', { value: formatAmount(massGrams / 1000) });
    }
    const pounds = massGrams / GRAMS_PER_POUND;
    return pounds < 1
      ? t('units.ounces', { value: formatAmount(pounds * OUNCES_PER_POUND) })
      : t('units.pounds', { value: formatAmount(pounds) });
  }

  function formatTemperature(temperatureC) {
    const degrees = Math.round(
      isImperial ? convertCelsiusToFahrenheit(temperatureC) : temperatureC,
    );
    // `|| 0` turns -0 into 0.
    return `${formatNumber(degrees || 0).replace('-', '−')}°`;
  }

  return {
    formatNumber,
    formatDepthValue,
    formatRainValue,
    formatMass,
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
