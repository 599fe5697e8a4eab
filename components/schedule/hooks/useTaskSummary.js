import { useTranslation } from 'react-i18next';

import { findBestDay } from '../../../domain/today/bestDay';
import { findTaskConflicts } from '../../../domain/treatments/conflicts';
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
    const hasConflict = findTaskConflicts({ task, ...planContext }).length > 0;
    const isAdvisable = status !== 'missed' && !hasConflict;
    const bestDayKey =
      isAdvisable && findBestDay(occurrence, planContext.profile, freshForecast)?.dayKey;
    return {
      title,
      subtitle: [dueText, amount ?? interval].filter(Boolean).join(' · '),
      bestDay:
        bestDayKey && t('bestDay.day', { day: getDayName(bestDayKey, freshForecast.todayKey) }),
      hasConflict,
      hasHerbicide: task.advisesHerbicide && !hasConflict,
    };
  };
}
