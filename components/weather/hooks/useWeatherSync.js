import { useEffect } from 'react';

import { useStores } from '../../../stores/AppContext';
import { useIsOnline, useNow } from '../../common/hooks/useEnvironment';
import { useForecastCell } from './useForecast';

/** Keeps the cached forecast in step with the location, the clock and the network. */
export function useWeatherSync() {
  const { refreshForecast, cancelRequest, clearForecast } = useStores().weather.getState();
  const cell = useForecastCell();
  const now = useNow();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (cell === null) {
      clearForecast();
    } else if (isOnline) {
      refreshForecast(cell, now);
    } else {
      // With no request on record, reconnecting fetches without the retry delay.
      cancelRequest();
    }
  }, [cell, now, isOnline, refreshForecast, cancelRequest, clearForecast]);
}
