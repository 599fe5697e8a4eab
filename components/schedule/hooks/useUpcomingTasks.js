import { useMemo } from 'react';

import { listUpcomingTasks } from '../../../domain/schedule/occurrences';
import { useAppStore } from '../../../stores/AppContext';
import { useTodayKey } from '../../shared/hooks/useEnvironment';

/** The next `count` occurrences to do, or all of them. */
export function useUpcomingTasks(count) {
  const tasks = useAppStore('tasks', (state) => state.tasks);
  const todayKey = useTodayKey();
  return useMemo(() => listUpcomingTasks(tasks, todayKey, count), [tasks, todayKey, count]);
}
