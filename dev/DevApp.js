import { Suspense, use } from 'react';
import { NativeModules, Platform } from 'react-native';

import { App } from '../app/App';
import { createServices } from '../services/createServices';
import { BrowserFrame } from './browser/BrowserFrame';
import { createBrowserServices } from './browser/createBrowserServices';
import { FakeBilling } from './FakeBilling';
import { DevMenu } from './menu/DevMenu';
import { readDevSetting, writeDevSetting } from './menu/devSettings';

const isBrowser = Platform.OS === 'web';

// The server runs on the computer that serves the bundle.
const bundleUrl = isBrowser
  ? window.location.href
  : NativeModules.SourceCode.getConstants().scriptURL;
const apiHost = new URL(bundleUrl).hostname;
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
