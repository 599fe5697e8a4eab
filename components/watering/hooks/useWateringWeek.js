import { useMemo } from 'react';

import { getWateringAdvice } from '../../../domain/watering/advice';
import { calculateProgress, listWeekLogs } from '../../../domain/watering/week';
import { useAppStore } from '../../../stores/AppContext';
import { useNow } from '../../common/hooks/useEnvironment';
import { useProfile } from '../../common/hooks/useProfile';
import { useForecast } from '../../weather/hooks/useForecast';

export function useWateringWeek() {
  const profile = useProfile();
  const now = useNow();
  const logs = useAppStore('waterLogs', (state) => state.records);
  const { freshForecast } = useForecast();

  return useMemo(() => {
    const weekLogs = listWeekLogs(logs, now);
    return {
      weekLogs,
      progress: calculateProgress(weekLogs, profile.weeklyWaterTargetMm),
      advice: getWateringAdvice({ profile, freshForecast, logs, now }),
    };
  }, [profile, freshForecast, logs, now]);
}
