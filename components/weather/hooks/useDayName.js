import { useTranslation } from 'react-i18next';

import { addDaysToDayKey } from '../../../domain/dates';
import { useFormatters } from '../../common/hooks/useFormatters';

/** Returns a function that names a day of the coming week: "Today", "Tomorrow" or its weekday. */
export function useDayName() {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();

  return function getDayName(dayKey, todayKey) {
    if (dayKey === todayKey) return t('dates.today');
    return dayKey === addDaysToDayKey(todayKey, 1) ? t('dates.tomorrow') : formatWeekday(dayKey);
  };
}
