import Constants from 'expo-constants';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '../app/App';
import { createServices } from '../services/createServices';
import { BrowserFrame } from './browser/BrowserFrame';
import { createBrowserServices } from './browser/createBrowserServices';
import { FakeBilling } from './FakeBilling';
import { DevMenu } from './menu/DevMenu';
import { readDevSetting, writeDevSetting } from './menu/devSettings';

const isBrowser = Platform.OS === 'web';

// The server runs on the computer that serves the bundle.
const apiHost = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
const apiBaseUrl = `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;

async function createDevServices() {
  const browserServices = isBrowser ? await createBrowserServices() : {};
  const billing = new FakeBilling({
    ...readDevSetting('fakeBilling'),
    onChange: (state) => writeDevSetting('fakeBilling', state),
  });
  return createServices({ apiBaseUrl, billing, ...browserServices });
}

const servicesPromise = createDevServices();

function LoadedApp() {
  const services = use(servicesPromise);
  const app = (
    <App services={services}>
      <DevMenu apiBaseUrl={apiBaseUrl} />
    </App>
  );
  return isBrowser ? <BrowserFrame>{app}</BrowserFrame> : app;
}

export function DevApp() {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
