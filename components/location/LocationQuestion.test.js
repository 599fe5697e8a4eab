import { act, screen } from '@testing-library/react-native';

import { COLUMBUS } from '../../test/factories';
import { FakeServer } from '../../test/FakeServer';
import { advanceTime, press, renderApp } from '../../test/renderApp';

const PERTH = { label: 'Perth, AU', lat: -31.95, lon: 115.86, countryCode: 'AU' };
const RALEIGH = { label: 'Raleigh, NC, US', lat: 35.77, lon: -78.64, countryCode: 'US' };
const LOCATED = { status: 'located', position: { lat: -33.87, lon: 151.21 } };
const SEARCH_DELAY_MS = 300;

const getProfile = (app) => app.stores.profile.getState().profile;
const listSearches = (app) =>
  app.services.server.requests
    .filter(({ url }) => url === '/locations')
    .map(({ params }) => params);

function openEditor({ locations = [PERTH, RALEIGH], positionResult, ...options } = {}) {
  const server = new FakeServer();
  server.respond('/locations', { locations });
  return renderApp({
    route: ['ProfileField', { field: 'location' }],
    location: { getApproximatePosition: async () => positionResult },
    server,
    ...options,
  });
}

async function searchFor(app, text) {
  await app.user.paste(screen.getByLabelText('Search by town or postcode'), text);
  await advanceTime(SEARCH_DELAY_MS);
}

describe('search', () => {
  it('sends one trimmed query, with the country, once typing pauses', async () => {
    const app = await openEditor();

    await app.user.type(screen.getByLabelText('Search by town or postcode'), ' perth ');
    await advanceTime(SEARCH_DELAY_MS);

    expect(listSearches(app)).toEqual([{ query: 'perth', countryCode: 'GB' }]);
  });

  it('stores the chosen location with its country and hemisphere', async () => {
    const app = await openEditor();
    await searchFor(app, 'perth');

    await press(app, 'Perth, AU');

    expect(getProfile(app)).toMatchObject({
      lat: -31.95,
      lon: 115.86,
      placeLabel: 'Perth, AU',
      countryCode: 'AU',
      hemisphere: 'south',
    });
  });

  it('shows that it is loading', async () => {
    const app = await openEditor();
    app.services.server.handle('/locations', () => new Promise(() => {}));

    await searchFor(app, 'perth');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('ignores a late answer to an earlier query', async () => {
    const app = await openEditor();
    let resolveResponse;
    const slowResponse = new Promise((resolve) => {
      resolveResponse = resolve;
    });
    app.services.server.handle('/locations', ({ params }) =>
      params.query === 'perth' ? slowResponse : { data: { locations: [RALEIGH] } },
    );
    await searchFor(app, 'perth');
    await searchFor(app, 'raleigh');

    await act(async () => resolveResponse({ data: { locations: [PERTH] } }));

    expect(screen.getByText('Raleigh, NC, US')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    const app = await openEditor({ locations: [] });

    await searchFor(app, 'qqq');

    expect(screen.getByText(/^Nothing found/)).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    const app = await openEditor();
    app.services.server.respondWithError('/locations', 503, 'upstreamUnavailable');
    await searchFor(app, 'perth');
    app.services.server.respond('/locations', { locations: [PERTH] });

    await press(app, 'Retry');

    expect(await screen.findByText('Perth, AU')).toBeOnTheScreen();
  });

  it('explains that it needs a connection', async () => {
    await openEditor({ isOnline: false });

    expect(screen.getByText(/^Searching needs a connection/)).toBeOnTheScreen();
  });

  it('runs when the connection returns', async () => {
    const app = await openEditor({ isOnline: false });
    await searchFor(app, 'perth');

    act(() => app.services.network.setOnline(true));

    expect(await screen.findByText('Perth, AU')).toBeOnTheScreen();
  });

  it('credits GeoNames with a link', async () => {
    const app = await openEditor();

    await press(app, /GeoNames/, 'link');

    expect(app.services.device.openUrl).toHaveBeenCalledWith('https://www.geonames.org/');
  });
});

describe('device position', () => {
  it('replaces the earlier location and its label', async () => {
    const app = await openEditor({ data: { profile: COLUMBUS }, positionResult: LOCATED });

    await press(app, 'Use my location');

    expect(getProfile(app)).toMatchObject({ lat: -33.87, placeLabel: null, hemisphere: 'south' });
  });

  it('links to the system settings after a refusal', async () => {
    const app = await openEditor({ positionResult: { status: 'denied' } });

    await press(app, 'Use my location');
    await press(app, 'Open settings');

    expect(app.services.device.openSystemSettings).toHaveBeenCalled();
  });

  it('no longer says that it is denied after a visit to the settings', async () => {
    const app = await openEditor({ positionResult: { status: 'denied' } });
    await press(app, 'Use my location');

    await press(app, 'Open settings');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('explains a failure', async () => {
    const app = await openEditor({ positionResult: { status: 'failed' } });

    await press(app, 'Use my location');

    expect(screen.getByText(/^Your location couldn't be found/)).toBeOnTheScreen();
  });

  it('is dropped if it arrives after the user has left', async () => {
    let resolvePosition;
    const slowResult = new Promise((resolve) => {
      resolvePosition = resolve;
    });
    const app = await openEditor({ positionResult: slowResult });
    await press(app, 'Use my location');
    await press(app, 'Back');

    await act(async () => resolvePosition(LOCATED));

    expect(getProfile(app).lat).toBeNull();
  });
});

describe('climate after a move', () => {
  it('changes once the user confirms the new suggestion', async () => {
    const app = await openEditor();
    await searchFor(app, 'perth');
    await press(app, 'Perth, AU');

    await press(app, 'Done');

    expect(getProfile(app).climateZone).toBe('mediterranean');
  });

  it('stays if the user does not confirm', async () => {
    const app = await openEditor();
    await searchFor(app, 'perth');
    await press(app, 'Perth, AU');

    await press(app, 'Back');

    expect(getProfile(app).climateZone).toBe('transition');
  });

  it('is not asked for when it already matches', async () => {
    const app = await openEditor();
    await searchFor(app, 'raleigh');

    await press(app, 'Raleigh, NC, US');

    expect(app.navigation.getCurrentRoute().name).toBe('Home');
  });
});

it('keeps the seasons when the location is removed', async () => {
  const profile = { lat: -31.95, lon: 115.86, placeLabel: 'Perth, AU', hemisphere: 'south' };
  const app = await openEditor({ data: { profile } });

  await press(app, 'Remove location');

  expect(getProfile(app)).toMatchObject({
    lat: null,
    lon: null,
    placeLabel: null,
    hemisphere: 'south',
  });
});
