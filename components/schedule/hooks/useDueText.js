import { useTranslation } from 'react-i18next';

import { parseDayKey } from '../../../domain/dates';
import { isRoutineTask } from '../../../domain/schedule/rules';
import { hasFullMonthWindow } from '../../../domain/schedule/task';
import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';

/** Returns a function from an occurrence to the text of its due window or completion day. */
export function useDueText() {
  const { t } = useTranslation();
  const { formatDay, formatDayRange, formatFullDate, formatMonth, formatRelativeDay } =
    useFormatters();
  const todayKey = useTodayKey();

  return function getDueText({ task, year, startDay, endDay, status }) {
    if (status === 'completed') {
      return t('tasks.doneOn', { date: formatRelativeDay(task.completedAt, todayKey) });
    }
    if (task.dueDate) return formatRelativeDay(task.dueDate, todayKey);
    if (task.year !== null && year !== parseDayKey(todayKey).getFullYear()) {
      return t('tasks.dueBy', { date: formatFullDate(endDay) });
    }
    if (status === 'due' && !isRoutineTask(task)) {
      return t('tasks.dueBy', { date: formatDay(endDay) });
    }
    return hasFullMonthWindow(task) ? formatMonth(task.month) : formatDayRange(startDay, endDay);
  };
}
