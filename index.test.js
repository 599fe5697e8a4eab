import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('./app/App', () => ({}));
jest.mock('./services/createServices', () => ({ createServices: jest.fn() }));

function startApp(apiBaseUrl) {
  Constants.expoConfig.extra.apiBaseUrl = apiBaseUrl;
  jest.isolateModules(() => require('./index'));
}

it('starts with an HTTPS API address', () => {
  startApp('https://api.example.com');

  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});

it.each(['http://api.example.com', 'http://localhost:8080', 'api.example.com', '', undefined])(
  'refuses the API address %p',
  (apiBaseUrl) => {
    expect(() => startApp(apiBaseUrl)).toThrow('API_BASE_URL must be an https:// address');
  },
);
