import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './app/App';
import { requireHttpsUrl } from './services/api/baseUrl';
import { UnavailableBilling } from './services/billing/UnavailableBilling';
import { createServices } from './services/createServices';

preventAutoHideAsync();

const services = createServices({
  apiBaseUrl: requireHttpsUrl(Constants.expoConfig.extra.apiBaseUrl),
  billing: new UnavailableBilling(),
});

registerRootComponent(() => <App services={services} />);
