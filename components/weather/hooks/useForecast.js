import { useMemo } from 'react';

import {
  getForecastCell,
  getFreshForecast,
  isSameCell,
  readForecast,
} from '../../../domain/weather/forecast';
import { useAppStore } from '../../../stores/AppContext';
import { useNow } from '../../common/hooks/useEnvironment';
import { useProfile } from '../../common/hooks/useProfile';

export function useForecastCell() {
  const { lat, lon } = useProfile();
  return useMemo(() => getForecastCell({ lat, lon }), [lat, lon]);
}

/**
 * Reads the cache of the lawn's location. `forecast` may be stale and is for display; advice uses
 * `freshForecast`. Either is null when there is none.
 */
export function useForecast() {
  const cell = useForecastCell();
  const now = useNow();
  const cache = useAppStore('weather', (state) =>
    isSameCell(state.cache?.cell, cell) ? state.cache : null,
  );

  return useMemo(() => {
    const forecast = cache?.response ? readForecast(cache, now) : null;
    return {
      forecast,
      freshForecast: getFreshForecast(forecast),
      isOutsideCoverage: cache?.response === null,
    };
  }, [cache, now]);
}
