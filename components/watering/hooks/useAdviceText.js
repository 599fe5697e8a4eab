import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/hooks/useFormatters';

/** Returns a function that words a result of getWateringAdvice as `{ title, reason }`. */
export function useAdviceText() {
  const { t } = useTranslation();
  const { formatDepth, formatRain, formatWeekday } = useFormatters();

  function getWaitTitle({ dayKey, daysAhead }) {
    if (daysAhead === 0) return t('watering.advice.rainToday');
    if (daysAhead === 1) return t('watering.advice.rainTomorrow');
    return t('watering.advice.rainLater', { weekday: formatWeekday(dayKey) });
  }

  return function getAdviceText(advice) {
    const { kind, amountMm, deficitMm, rainMm, useMm } = advice;
    switch (kind) {
      case 'waterToday':
      case 'waterTomorrow':
        return {
          title: t(`watering.advice.${kind}`, { amount: formatDepth(amountMm) }),
          reason: t('watering.reasons.deficit', { amount: formatDepth(deficitMm) }),
        };
      case 'waitForRain':
        return {
          title: getWaitTitle(advice),
          reason: t('watering.reasons.waitForRain', { rain: formatRain(rainMm) }),
        };
      case 'coveredByRain':
        return {
          title: t('watering.advice.coveredByRain'),
          reason: t('watering.reasons.coveredByRain', {
            rain: formatRain(rainMm),
            amount: formatRain(useMm),
          }),
        };
      default:
        return { title: t(`watering.advice.${kind}`), reason: t(`watering.reasons.${kind}`) };
    }
  };
}
