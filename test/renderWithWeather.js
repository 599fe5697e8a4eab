import { buildWeatherResponse, TEST_DAY_FIELDS } from './buildWeather';
import { COLUMBUS } from './factories';
import { FakeServer } from './FakeServer';
import { renderApp } from './renderApp';

/** Renders the app for a lawn in Columbus. `weather` is as for buildWeatherResponse. */
export function renderWithWeather({ weather, data, ...options } = {}) {
  const server = new FakeServer();
  server.respond('/weather', buildWeatherResponse({ ...TEST_DAY_FIELDS, ...weather }));
  return renderApp({
    server,
    data: { ...data, profile: { ...COLUMBUS, ...data?.profile } },
    ...options,
  });
}
