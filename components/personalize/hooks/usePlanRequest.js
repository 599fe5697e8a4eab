import { useEffect, useRef, useState } from 'react';

import { createPersonalizedTasks } from '../../../domain/treatments/personalizedTasks';
import { useServices, useStores } from '../../../stores/AppContext';
import { useHerbicideDetector } from '../../common/hooks/useHerbicideDetector';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useProfile } from '../../common/hooks/useProfile';

const IDLE_REQUEST = { status: 'idle' };

/**
 * Asks the server for proposals. `request.status` is `idle`, `loading`, `failed` (with
 * `errorCode`) or `done` (with `proposals`).
 */
export function usePlanRequest() {
  const { api } = useServices();
  const stores = useStores();
  const profile = useProfile();
  const detectHerbicide = useHerbicideDetector();
  const { openPaywall } = useOverlays();
  const [request, setRequest] = useState(IDLE_REQUEST);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendRequest(input) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setRequest({ status: 'loading' });
    try {
      const response = await api.requestPlan({ ...input, profile, signal });
      const proposals = createPersonalizedTasks({
        planTasks: response.tasks,
        tasks: stores.tasks.getState().tasks,
        profile,
        detectHerbicide,
        now: new Date(),
      });
      setRequest({ status: 'done', proposals });
    } catch (error) {
      if (signal.aborted) return;
      setRequest({ status: 'failed', errorCode: error.code });
      if (error.code === 'dailyLimitReached') {
        openPaywall({ reason: 'dailyLimit' });
      }
    }
  }

  function resetRequest() {
    controllerRef.current?.abort();
    setRequest(IDLE_REQUEST);
  }

  return { request, sendRequest, resetRequest };
}
