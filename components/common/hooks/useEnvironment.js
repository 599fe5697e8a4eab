import { useAppStore } from '../../../stores/AppContext';

/** The current time, refreshed every minute and on return to the foreground. */
export function useNow() {
  return useAppStore('environment', (state) => state.now);
}

/** Today's day key, which changes at local midnight. */
export function useTodayKey() {
  return useAppStore('environment', (state) => state.todayKey);
}

export function useIsOnline() {
  return useAppStore('environment', (state) => state.isOnline);
}
