import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { FakeServer } from '../../test/FakeServer';
import { press, renderApp } from '../../test/renderApp';

const SYDNEY = { label: 'Sydney, AU', lat: -33.87, lon: 151.21, countryCode: 'AU' };

const buildLocale = (languageTag) => ({
  languageTags: [languageTag],
  regionCode: languageTag.slice(-2),
  decimalSeparator: '.',
});
const getProfile = (app) => app.stores.profile.getState().profile;

function openStep(step, options) {
  const server = new FakeServer();
  server.respond('/locations', { locations: [SYDNEY] });
  return renderApp({
    route: ['Onboarding', { screen: step }],
    data: { profile: null },
    server,
    ...options,
  });
}

async function chooseSydney(app) {
  await app.user.paste(screen.getByLabelText('Search by town or postcode'), 'sydney');
  await press(app, 'Sydney, AU');
}

it('stores every answer', async () => {
  const app = await openStep('welcome');

  await press(app, 'Get started');
  await press(app, 'Continue');
  await chooseSydney(app);
  await press(app, 'Continue');
  await press(app, /^Kikuyu/, 'radio');
  await press(app, 'Continue');
  await press(app, /^Sand/, 'radio');
  await press(app, 'Continue');
  await app.user.paste(screen.getByLabelText('Lawn size'), '180');
  await press(app, 'Continue');
  await press(app, 'I understand');

  expect(getProfile(app)).toMatchObject({
    unitSystem: 'metric',
    placeLabel: 'Sydney, AU',
    hemisphere: 'south',
    climateZone: 'subtropical',
    grassType: 'kikuyu',
    soilType: 'sand',
    areaValue: 180,
    disclaimerAccepted: true,
  });
});

it('starts again if the app is closed before the disclaimer is accepted', async () => {
  const { services } = await openStep('disclaimer');
  screen.unmount();

  await renderApp({ services });

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('shows the progress of each step', async () => {
  await openStep('grassType');

  expect(screen.getByRole('progressbar', { name: 'Step 4 of 7' })).toBeOnTheScreen();
});

it('goes back one step on the hardware back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await openStep('unitSystem');
  await press(app, 'Continue');

  const [, handleBackPress] = addEventListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.getByText('Which units do you use?')).toBeOnTheScreen();
});

it('preselects imperial units on a US phone', async () => {
  await openStep('unitSystem', { locale: buildLocale('en-US') });

  expect(screen.getByRole('radio', { name: /Imperial/ })).toBeChecked();
});

describe('language', () => {
  it("defaults to the device's", async () => {
    await openStep('welcome', { locale: buildLocale('de-DE') });

    expect(screen.getByRole('button', { name: 'Deutsch' })).toBeOnTheScreen();
  });

  it('keeps earlier answers through the reload for Arabic', async () => {
    const app = await openStep('soilType');
    await press(app, /^Clay/, 'radio');
    await press(app, 'Back');
    await press(app, 'English');
    await press(app, 'العربية', 'radio');
    screen.unmount();

    const reloadedApp = await renderApp({ services: app.services });

    expect(getProfile(reloadedApp)).toMatchObject({ language: 'ar', soilType: 'clay' });
  });
});

describe('climate', () => {
  it("preselects the country's zone when there is no location", async () => {
    await openStep('climateZone');

    expect(screen.getByRole('radio', { checked: true, name: 'Suggested' })).toHaveTextContent(
      /Mild and damp/,
    );
  });

  it('needs an answer where the country has several zones', async () => {
    await openStep('climateZone', { locale: buildLocale('en-US') });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it("stores the user's choice in preference to the suggestion", async () => {
    const app = await openStep('climateZone');

    await press(app, /^Freezing winters/, 'radio');
    await press(app, 'Continue');

    expect(getProfile(app).climateZone).toBe('cold');
  });

  it('takes the hemisphere from the device region when there is no location', async () => {
    await openStep('climateZone', { locale: buildLocale('en-AU') });

    expect(screen.getByRole('radio', { name: /^Southern/ })).toBeChecked();
  });

  it('suggests again after the user goes back and chooses a location', async () => {
    const app = await openStep('location');
    await press(app, 'Skip for now');
    await press(app, /^Freezing winters/, 'radio');
    await press(app, 'Back');

    await chooseSydney(app);

    expect(screen.getByRole('radio', { name: /^Hot and humid/ })).toBeChecked();
  });
});

it('returns to the device region when a chosen location is removed', async () => {
  const app = await openStep('location');
  await chooseSydney(app);
  await press(app, 'Back');

  await press(app, 'Remove location');

  expect(getProfile(app)).toMatchObject({ lat: null, countryCode: 'GB', hemisphere: 'north' });
});

it('offers an Australian lawn St. Augustine first, as Buffalo', async () => {
  const app = await openStep('location');
  await chooseSydney(app);

  await press(app, 'Continue');

  expect(screen.getAllByRole('radio')[1]).toHaveTextContent(/^BuffaloVery wide blades/);
});

it('asks for the area before it continues', async () => {
  const app = await openStep('area');

  await press(app, 'Continue');

  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});
