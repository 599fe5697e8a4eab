import { NavigationContainerRefContext } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useContext, useEffect } from 'react';

import { App } from '../app/App';
import { useStores } from '../stores/AppContext';
import { createTestServices } from './createTestServices';
import { TEST_NOW } from './factories';

function AppProbe({ onRender }) {
  const navigation = useContext(NavigationContainerRefContext);
  const stores = useStores();

  useEffect(() => {
    onRender({ navigation, stores });
  }, [navigation, stores, onRender]);

  return null;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app with fake timers set to `now`, and opens `route` (`[name, params]`).
 * `children` render above the app. Other options are as for createTestServices; passing an
 * earlier result's `services` restarts the app on the same phone.
 *
 * Resolves to `{ services, stores, navigation, user }`.
 */
export async function renderApp({
  now = TEST_NOW,
  route,
  children,
  services,
  ...serviceOptions
} = {}) {
  jest.useFakeTimers({ now });
  const app = {
    services: services ?? createTestServices(serviceOptions),
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
  };

  render(
    <App services={app.services}>
      <AppProbe onRender={(handles) => Object.assign(app, handles)} />
      {children}
    </App>,
  );
  await advanceTime(0);

  if (route) {
    act(() => app.navigation.navigate(...route));
    await advanceTime(0);
  }
  return app;
}

/** Presses the element with this role and accessible name once it appears. */
export async function press(app, name, role = 'button') {
  await app.user.press(await screen.findByRole(role, { name }));
}
