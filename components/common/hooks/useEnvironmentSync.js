import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { useServices, useStores } from '../../../stores/AppContext';
import { useOnForeground } from './useOnForeground';

/** Keeps the environment store in step with the device's clock and network. */
export function useEnvironmentSync() {
  const { network } = useServices();
  const { refreshClock, setOnline } = useStores().environment.getState();

  useEffect(() => network.subscribe(setOnline), [network, setOnline]);

  useOnForeground(refreshClock);

  useEffect(() => {
    let timeoutId;
    // Ticking on the minute makes the day change exactly at midnight.
    function scheduleTick() {
      timeoutId = setTimeout(
        handleTick,
        millisecondsInMinute - (Date.now() % millisecondsInMinute),
      );
    }
    function handleTick() {
      refreshClock();
      scheduleTick();
    }
    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [refreshClock]);
}
