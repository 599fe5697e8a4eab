import { isSameCell } from '../../../domain/weather/forecast';
import { useAppStore } from '../../../stores/AppContext';
import { useIsOnline } from '../../common/hooks/useEnvironment';
import { useForecast, useForecastCell } from './useForecast';

/** `status` says why there is no newer forecast, and is `loading` when nothing prevents one. */
export function useWeatherCard() {
  const cell = useForecastCell();
  const isOnline = useIsOnline();
  const { forecast, freshForecast, isOutsideCoverage } = useForecast();
  const fetchForecast = useAppStore('weather', (state) => state.fetchForecast);
  const hasFailed = useAppStore(
    'weather',
    ({ request }) => isSameCell(request?.cell, cell) && request.failedAt !== null,
  );

  function getStatus() {
    if (cell === null) return 'noLocation';
    if (isOutsideCoverage) return 'notCovered';
    if (!isOnline) return 'offline';
    // A fresh response has no coming days when the phone's date is far ahead of the server's.
    return hasFailed || freshForecast?.days.length === 0 ? 'failed' : 'loading';
  }

  return { forecast, status: getStatus(), onRetry: () => fetchForecast(cell) };
}
