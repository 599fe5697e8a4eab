import { useTranslation } from 'react-i18next';

import { findBestDay } from '../../domain/today/bestDay';
import { usePlanContext } from '../treatments/hooks/usePlanContext';
import { Banner } from '../ui';
import { useDayName } from './hooks/useDayName';
import { useForecast } from './hooks/useForecast';

/** An occurrence's best day this week, and why not today. Renders nothing without fresh data. */
export function BestDayNote({ occurrence }) {
  const { t } = useTranslation();
  const planContext = usePlanContext();
  const { freshForecast } = useForecast();
  const getDayName = useDayName();
  const bestDay = findBestDay(occurrence, planContext, freshForecast);
  if (!bestDay) return null;
  const { dayKey, isToday, todayObstacle } = bestDay;

  if (todayObstacle === 'germinated') {
    return <Banner icon="thermometer" tone="warning" message={t('soilWindows.statuses.closed')} />;
  }

  return (
    <Banner
      icon={dayKey ? 'calendar-check' : 'calendar-remove'}
      tone={isToday ? 'primary' : 'info'}
      message={
        dayKey
          ? t('bestDay.day', { day: getDayName(dayKey, freshForecast.todayKey) })
          : t('bestDay.none')
      }
      detail={todayObstacle && t(`bestDay.obstacles.${todayObstacle}`)}
    />
  );
}
