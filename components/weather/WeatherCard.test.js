import { act, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { buildWeatherCache, buildWeatherResponse, TEST_DAY_FIELDS } from '../../test/buildWeather';
import { TEST_NOW } from '../../test/factories';
import { FakeServer } from '../../test/FakeServer';
import { advanceTime, press, renderApp } from '../../test/renderApp';
import { renderWithWeather } from '../../test/renderWithWeather';

const TODAY_LABEL = 'Today: clear. High 22°, low 12°';
const UNAVAILABLE = 'Forecast unavailable for this location';
const LONDON = { lat: 51.51, lon: -0.13 };
const RESPONSE = buildWeatherResponse(TEST_DAY_FIELDS);

function buildCachedData(ageHours) {
  const fetchedAt = subHours(TEST_NOW, ageHours);
  return { weather: { cache: buildWeatherCache({ ...TEST_DAY_FIELDS, fetchedAt }) } };
}

async function updateProfile(app, changes) {
  act(() => app.stores.profile.getState().updateProfile(changes));
  await advanceTime(0);
}

describe('fetching', () => {
  it('sends one request, with coordinates rounded to 0.1°', async () => {
    const app = await renderWithWeather();
    await advanceTime(2 * 60_000);

    expect(app.services.server.requests.map(({ params }) => params)).toEqual([
      { lat: 40, lon: -83 },
    ]);
  });

  it('shows a skeleton until the first forecast arrives', async () => {
    const server = new FakeServer();
    server.handle('/weather', () => new Promise(() => {}));

    await renderWithWeather({ server });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('refreshes a cache that turns an hour old while the app is open', async () => {
    await renderWithWeather({ data: buildCachedData(1) });
    expect(screen.getByText('1 hour ago')).toBeOnTheScreen();

    await advanceTime(60_000);
    await advanceTime(0);

    expect(screen.getByText('Just updated')).toBeOnTheScreen();
  });

  it('fetches on reconnecting', async () => {
    const app = await renderWithWeather({ isOnline: false });

    act(() => app.services.network.setOnline(true));

    expect(await screen.findByLabelText(TODAY_LABEL)).toBeOnTheScreen();
  });

  it('loads the forecast on Retry after a failure', async () => {
    const app = await renderWithWeather({ server: new FakeServer() });
    app.services.server.respond('/weather', RESPONSE);

    await press(app, 'Retry');

    expect(await screen.findByLabelText(TODAY_LABEL)).toBeOnTheScreen();
  });

  it('waits five minutes before retrying by itself', async () => {
    const app = await renderWithWeather({ server: new FakeServer() });

    await advanceTime(4 * 60_000);
    expect(app.services.server.requests).toHaveLength(1);
    await advanceTime(60_000);
    expect(app.services.server.requests).toHaveLength(2);
  });
});

describe('location', () => {
  it('says that the forecast is unavailable without one', async () => {
    await renderApp();

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('says that the forecast is unavailable outside coverage', async () => {
    const server = new FakeServer();
    server.respondWithError('/weather', 404, 'locationNotCovered');

    await renderWithWeather({ server });

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it("never shows the previous location's cache", async () => {
    const app = await renderWithWeather({ data: buildCachedData(0), isOnline: false });

    await updateProfile(app, LONDON);

    expect(screen.getByText('No forecast yet')).toBeOnTheScreen();
  });

  it("drops the previous location's late response", async () => {
    const server = new FakeServer();
    server.handle('/weather', async ({ params }) => {
      if (params.lat === 40) await new Promise((resolve) => setTimeout(resolve, 5000));
      return { data: RESPONSE };
    });
    const app = await renderWithWeather({ server });

    await updateProfile(app, LONDON);
    await advanceTime(5000);

    expect(app.stores.weather.getState().cache.cell).toEqual({ lat: 51.5, lon: -0.1 });
  });

  it('deletes the cache when the location is removed', async () => {
    const app = await renderWithWeather();

    await updateProfile(app, { lat: null, lon: null });

    expect(app.stores.weather.getState().cache).toBeNull();
  });
});

describe('cache', () => {
  it('is shown with its age after an offline restart', async () => {
    const { services } = await renderWithWeather();
    screen.unmount();
    services.network.setOnline(false);

    await renderApp({ services, now: subHours(TEST_NOW, -3) });

    expect(screen.getByLabelText(TODAY_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('3 hours ago')).toBeOnTheScreen();
    expect(screen.queryByText('Out of date')).toBeNull();
  });

  it('is kept and marked stale after 12 hours when the refresh fails', async () => {
    await renderWithWeather({ data: buildCachedData(13), server: new FakeServer() });

    expect(screen.getByLabelText(TODAY_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });
});

describe('content', () => {
  it.each([
    [{ 2: { minC: -2 } }, /^Frost expected: Saturday/],
    [{ 1: { maxC: 33 } }, /^Heat expected: Tomorrow/],
    [{ 0: { rainMm: 25 } }, /^Heavy rain expected: Today/],
    [{}, 'Dry week ahead: under 5 mm of rain.'],
  ])('warns of %j', async (byOffset, warning) => {
    await renderWithWeather({ weather: { byOffset } });

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  it('shows unknown values as dashes, not zeros', async () => {
    const byOffset = { 6: { minC: null, maxC: null, summary: null } };

    await renderWithWeather({ weather: { byOffset } });

    expect(screen.getByLabelText('Wednesday: no data. High –, low –')).toBeOnTheScreen();
  });

  it('shows an official alert verbatim', async () => {
    const alert = {
      headline: 'Wind <Advisory> & {{gusts}}',
      description: 'Gusts to 50 mph.',
      instruction: 'Secure outdoor objects.',
      expiresAt: null,
    };
    const app = await renderWithWeather({ weather: { alertDetails: [alert] } });

    await press(app, 'Read the official alert');

    expect(screen.getByText(alert.headline)).toBeOnTheScreen();
    expect(screen.getByText('Gusts to 50 mph. Secure outdoor objects.')).toBeOnTheScreen();
  });

  it('links to Open-Meteo beside the data', async () => {
    const app = await renderWithWeather();

    await press(app, 'Based on Open-Meteo.com', 'link');

    expect(app.services.device.openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });
});
