import { useTranslation } from 'react-i18next';

import { findBestDay } from '../../../domain/today/bestDay';
import { hasConflict } from '../../../domain/treatments/conflicts';
import { usePlanContext } from '../../treatments/hooks/usePlanContext';
import { useDayName } from '../../weather/hooks/useDayName';
import { useForecast } from '../../weather/hooks/useForecast';
import { useDueText } from './useDueText';
import { useTaskText } from './useTaskText';

/** Returns a function from an occurrence to the content of its row. */
export function useTaskSummary() {
  const { t } = useTranslation();
  const planContext = usePlanContext();
  const { freshForecast } = useForecast();
  const getDayName = useDayName();
  const getTaskText = useTaskText();
  const getDueText = useDueText();

  return function getTaskSummary(occurrence) {
    const { task, status } = occurrence;
    const { title, amount } = getTaskText(task);
    const dueText = getDueText(occurrence);
    if (status === 'completed') return { title, subtitle: dueText };

    const interval =
      task.mowing && (task.mowing.isWeekly ? t('tasks.weekly') : t('tasks.fortnightly'));
    const isConflicting = hasConflict(task, planContext);
    const bestDayKey = findBestDay(occurrence, planContext, freshForecast)?.dayKey;
    return {
      title,
      subtitle: [dueText, amount ?? interval].filter(Boolean).join(' · '),
      bestDay:
        bestDayKey && t('bestDay.day', { day: getDayName(bestDayKey, freshForecast.todayKey) }),
      hasConflict: isConflicting,
      hasHerbicide: task.advisesHerbicide && !isConflicting,
    };
  };
}
