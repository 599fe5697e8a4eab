import { useEffect, useState } from 'react';

import { useServices } from '../../../stores/AppContext';
import { useIsOnline } from '../../common/hooks/useEnvironment';
import { useProfile } from '../../common/hooks/useProfile';

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;

/** Searches as the user types. `status` is `offline`, `idle`, `loading`, `failed` or `loaded`. */
export function useLocationSearch() {
  const { api } = useServices();
  const { countryCode } = useProfile();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState(null);

  const query = text.trim();
  const shouldSearch = isOnline && query.length >= MIN_QUERY_LENGTH;

  useEffect(() => {
    if (!shouldSearch) {
      return undefined;
    }
    const controller = new AbortController();
    const timeoutId = setTimeout(async () => {
      const outcome = await api
        .searchLocations({ query, countryCode, signal: controller.signal })
        .then(
          (locations) => ({ status: 'loaded', locations }),
          (error) => ({ status: 'failed', errorCode: error.code }),
        );
      if (!controller.signal.aborted) {
        setResponse({ query, ...outcome });
      }
    }, DEBOUNCE_MS);

    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [api, query, countryCode, shouldSearch, attemptCount]);

  function getResult() {
    if (!isOnline) return { status: 'offline' };
    if (!shouldSearch) return { status: 'idle' };
    return response?.query === query ? response : { status: 'loading' };
  }

  function retrySearch() {
    setResponse(null);
    setAttemptCount(attemptCount + 1);
  }

  return { text, setText, result: getResult(), retrySearch };
}
