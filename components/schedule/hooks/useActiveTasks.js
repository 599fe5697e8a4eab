import { useMemo } from 'react';

import { listActiveTasks } from '../../../domain/schedule/herbicideTasks';
import { useAppStore } from '../../../stores/AppContext';
import { useProfile } from '../../common/hooks/useProfile';

/** The stored tasks, less those that `avoidHerbicides` hides. */
export function useActiveTasks() {
  const tasks = useAppStore('tasks', (state) => state.tasks);
  const { avoidHerbicides } = useProfile();
  return useMemo(() => listActiveTasks(tasks, { avoidHerbicides }), [tasks, avoidHerbicides]);
}
