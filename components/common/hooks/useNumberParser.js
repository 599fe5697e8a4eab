import { useTranslation } from 'react-i18next';

import { parseNumber } from '../../../domain/numbers';
import { useServices } from '../../../stores/AppContext';
import { useFormatters } from './useFormatters';

/**
 * Returns `parseTypedNumber(text, { min, max })`, which gives `{ value }`, or `{ error }` with the
 * message to show beside the field. `min` and `max` are in the field's own unit.
 */
export function useNumberParser() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { formatNumber } = useFormatters();

  return function parseTypedNumber(text, { min, max }) {
    const { value, error } = parseNumber(text, device.getLocale().decimalSeparator);
    if (error) {
      return { error: t(`numberErrors.${error}`) };
    }
    if (value < min || value > max) {
      const limits = { min: formatNumber(min, 2), max: formatNumber(max, 2) };
      return { error: t('numberErrors.outOfRange', limits) };
    }
    return { value };
  };
}
