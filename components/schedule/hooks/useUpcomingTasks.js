import { useMemo } from 'react';

import { listUpcomingTasks } from '../../../domain/schedule/occurrences';
import { isRoutineOutOfSeason } from '../../../domain/schedule/rules';
import { isLawnDormant } from '../../../domain/watering/dormancy';
import { useNow } from '../../shared/hooks/useEnvironment';
import { usePlanContext } from '../../treatments/hooks/usePlanContext';
import { useForecast } from '../../weather/hooks/useForecast';

/** The occurrences to do, most urgent first, less the routines that the weather contradicts. */
export function useUpcomingTasks() {
  const { tasks, profile, today } = usePlanContext();
  const isDormant = isLawnDormant(profile, useForecast().freshForecast, useNow());

  return useMemo(
    () =>
      listUpcomingTasks(tasks, today).filter(
        ({ task, status }) => status !== 'due' || !isRoutineOutOfSeason(task, isDormant),
      ),
    [tasks, today, isDormant],
  );
}
