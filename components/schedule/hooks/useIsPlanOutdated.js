import { useMemo } from 'react';

import { isPlanOutdated } from '../../../domain/schedule/plan';
import { useAppStore } from '../../../stores/AppContext';
import { useProfile } from '../../common/hooks/useProfile';

export function useIsPlanOutdated() {
  const profile = useProfile();
  const planProfile = useAppStore('tasks', (state) => state.planProfile);
  return useMemo(
    () => planProfile !== null && isPlanOutdated(planProfile, profile),
    [planProfile, profile],
  );
}
