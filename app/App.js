import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ICON_FONT } from '../components/ui/Icon';
import { createStores } from '../stores/createStores';
import { FONTS } from '../styles/typography';
import { AppProviders } from './AppProviders';
import { AppShell } from './AppShell';
import { RecoveryScreen } from './screens/RecoveryScreen';

/** `children` render above the app, inside its providers. */
export function App({ services, children }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONTS, ...ICON_FONT });
  const [session, setSession] = useState(() => ({ id: 0, stores: createStores(services) }));
  const isReady = areFontsLoaded || fontError !== null;

  const context = useMemo(
    () => ({
      services,
      stores: session.stores,
      restartApp: () => setSession({ id: session.id + 1, stores: createStores(services) }),
    }),
    [services, session],
  );

  useEffect(() => {
    if (isReady) {
      hideAsync();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders key={session.id} context={context}>
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        <AppShell>{children}</AppShell>
      </ErrorBoundary>
    </AppProviders>
  );
}
