import { useTranslation } from 'react-i18next';

import { listPendingOccurrences } from '../../domain/schedule/occurrences';
import { findBestDay } from '../../domain/today/bestDay';
import { useTodayKey } from '../shared/hooks/useEnvironment';
import { useProfile } from '../shared/hooks/useProfile';
import { Banner } from '../ui';
import { useDayName } from './hooks/useDayName';
import { useForecast } from './hooks/useForecast';

/** A task's best day this week, and why not today. Renders nothing without fresh data. */
export function BestDayNote({ task }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { freshForecast } = useForecast();
  const getDayName = useDayName();
  const [occurrence] = listPendingOccurrences(task, useTodayKey());
  const bestDay = occurrence && findBestDay(occurrence, profile, freshForecast);
  if (!bestDay) return null;
  const { dayKey, isToday, todayObstacle } = bestDay;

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
