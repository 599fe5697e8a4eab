import axios from 'axios';
import { useCallback, useEffect, useState } from 'react';

/** The dev server's scenarios. `scenarios` is null while that server is unreachable. */
export function useServerScenarios(apiBaseUrl) {
  const url = `${apiBaseUrl}/dev/scenarios`;
  const [scenarios, setScenarios] = useState(null);

  const loadScenarios = useCallback(
    () =>
      axios.get(url).then(
        ({ data }) => setScenarios(data),
        () => setScenarios(null),
      ),
    [url],
  );

  useEffect(() => {
    loadScenarios();
  }, [loadScenarios]);

  const selectScenario = (selection) =>
    axios.put(url, selection).then(loadScenarios, () => setScenarios(null));

  return { scenarios, loadScenarios, selectScenario };
}
