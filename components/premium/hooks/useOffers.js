import { useEffect, useState } from 'react';

import { useServices } from '../../../stores/AppContext';

const LOADING_STATE = { status: 'loading', offers: [] };

/** Loads the store's offers. `status` is `loading`, `loaded` or `unavailable`. */
export function useOffers() {
  const { billing } = useServices();
  const [{ status, offers }, setState] = useState(LOADING_STATE);

  useEffect(() => {
    async function loadOffers() {
      const storeOffers = await billing.getOffers().catch(() => []);
      setState({ status: storeOffers.length > 0 ? 'loaded' : 'unavailable', offers: storeOffers });
    }
    if (status === 'loading') {
      loadOffers();
    }
  }, [billing, status]);

  return { status, offers, reloadOffers: () => setState(LOADING_STATE) };
}
