import { useMemo } from 'react';

import { useAppStore } from '../../../stores/AppContext';
import { useTodayKey } from '../../shared/hooks/useEnvironment';
import { useProfile } from '../../shared/hooks/useProfile';

/** The `{ tasks, profile, today }` that the rules in domain/treatments take. */
export function usePlanContext() {
  const tasks = useAppStore('tasks', (state) => state.tasks);
  const profile = useProfile();
  const today = useTodayKey();

  return useMemo(() => ({ tasks, profile, today }), [tasks, profile, today]);
}
