import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetwork() {
  // The reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    /** Calls `listener(isOnline)` now and on every change. Returns the unsubscribe function. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
