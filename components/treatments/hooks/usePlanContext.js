import { useMemo } from 'react';

import { useActiveTasks } from '../../schedule/hooks/useActiveTasks';
import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useProfile } from '../../common/hooks/useProfile';

/** The `{ tasks, profile, today }` that the rules in domain/treatments and domain/today take. */
export function usePlanContext() {
  const tasks = useActiveTasks();
  const profile = useProfile();
  const today = useTodayKey();

  return useMemo(() => ({ tasks, profile, today }), [tasks, profile, today]);
}
