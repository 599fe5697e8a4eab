import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` now and on every change. Returns the unsubscribe function. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
