import { useMemo } from 'react';

import { listAgenda } from '../../../domain/today/agenda';
import { isLawnDormant } from '../../../domain/watering/dormancy';
import { useNow } from '../../common/hooks/useEnvironment';
import { usePlanContext } from '../../treatments/hooks/usePlanContext';
import { useForecast } from '../../weather/hooks/useForecast';

/** The occurrences to do, most urgent first. */
export function useAgenda() {
  const planContext = usePlanContext();
  const { freshForecast } = useForecast();
  const isDormant = isLawnDormant(planContext.profile, freshForecast, useNow());

  return useMemo(
    () => listAgenda({ planContext, freshForecast, isDormant }),
    [planContext, freshForecast, isDormant],
  );
}
