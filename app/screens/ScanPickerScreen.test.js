import { screen } from '@testing-library/react-native';

import { buildScan } from '../../test/buildScan';
import { buildPremiumEntitlement, buildUsage } from '../../test/factories';
import { advanceTime, press, renderApp } from '../../test/renderApp';

const SPENT_USAGE = { usage: buildUsage({ scansUsed: 2 }) };

const renderPicker = (options) => renderApp({ route: ['ScanPicker'], ...options });

it('gives the tip and the privacy note before a photo is taken', async () => {
  const app = await renderPicker();

  await press(app, 'Soil test');

  expect(screen.getByText(/Crop out your name and address/)).toBeVisible();
  expect(screen.getByText(/sent for analysis and is not kept/)).toBeVisible();
});

it('opens the paywall in place of the photo sources at the cap', async () => {
  const app = await renderPicker({ data: { usage: SPENT_USAGE } });

  await press(app, 'Grass');

  expect(await screen.findByText(/You've used today's free scans/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});

it('resumes the chosen scanner after a purchase', async () => {
  const app = await renderPicker({ data: { usage: SPENT_USAGE } });
  await press(app, 'Weed');
  await advanceTime(2000);

  await press(app, 'Continue');
  await advanceTime(2000);

  expect(screen.getByText(/Get close to one plant/)).toBeVisible();
});

it('has no cap with Premium', async () => {
  const entitlement = { entitlement: buildPremiumEntitlement() };
  const app = await renderPicker({ data: { usage: SPENT_USAGE, entitlement } });

  await press(app, 'Grass');

  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeVisible();
});

it('restores the scans at local midnight', async () => {
  await renderPicker({ data: { usage: SPENT_USAGE }, now: new Date(2027, 3, 15, 23, 59) });
  expect(screen.getByText('0 left today')).toBeVisible();

  await advanceTime(60_000);

  expect(screen.getByText('2 left today')).toBeVisible();
});

it('disables the scanners with a banner when offline', async () => {
  await renderPicker({ isOnline: false });

  expect(screen.getByText(/You're offline/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Grass' })).toBeDisabled();
});

it('lets soil values be typed when offline and at the cap', async () => {
  const app = await renderPicker({ isOnline: false, data: { usage: SPENT_USAGE } });

  await press(app, /Type in soil values/);

  expect(app.navigation.getCurrentRoute().name).toBe('SoilEntry');
});

it('links to the system settings when the camera is denied', async () => {
  const app = await renderPicker();
  app.services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
  await press(app, 'Grass');
  await press(app, 'Take a photo');

  await press(app, 'Open settings');

  expect(app.services.device.openSystemSettings).toHaveBeenCalled();
});

it('no longer says that the camera is denied after a visit to the settings', async () => {
  const app = await renderPicker();
  app.services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
  await press(app, 'Grass');
  await press(app, 'Take a photo');

  await press(app, 'Open settings');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows progress while a library photo is downloaded', async () => {
  const app = await renderPicker();
  app.services.photoPicker.pickPhoto.mockReturnValueOnce(new Promise(() => {}));
  await press(app, 'Grass');

  await press(app, 'Choose from library');

  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeBusy();
});

it('keeps the library usable when the camera is denied', async () => {
  const app = await renderPicker();
  app.services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
  await press(app, 'Grass');
  await press(app, 'Take a photo');

  await press(app, 'Choose from library');

  expect(await screen.findByRole('button', { name: 'Analyse photo' })).toBeVisible();
});

it('refuses a photo under 300 px', async () => {
  const app = await renderPicker();
  const photo = { uri: 'file:///cache/small.jpg', width: 299, height: 200 };
  app.services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'picked', photo });
  await press(app, 'Grass');

  await press(app, 'Choose from library');

  expect(await screen.findByText(/That photo is too small/)).toBeVisible();
});

it('opens a recent scan', async () => {
  const app = await renderPicker({ data: { scans: [buildScan('weed')] } });

  await press(app, /Dandelion/);

  expect(screen.getByText('Taraxacum officinale')).toBeVisible();
});
