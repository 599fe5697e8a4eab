import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { buildScanResult } from '../../test/buildScan';
import { createTestServices, PICKED_PHOTO, PREPARED_PHOTO } from '../../test/createTestServices';
import { buildPremiumEntitlement, buildUsage } from '../../test/factories';
import { advanceTime, press, renderApp } from '../../test/renderApp';
import { analysePhoto, listDeletedUris, renderCapture } from '../../test/renderCapture';

const WEED_RESULT = buildScanResult('weed');
const NOTHING_STORED = { scanCount: 0, photoCount: 0, scansUsed: 0 };

function getStoredCounts({ stores, services }) {
  return {
    scanCount: stores.scans.getState().records.length,
    photoCount: services.photoFiles.fileNames.size,
    scansUsed: stores.usage.getState().usage.scansUsed,
  };
}

const delayResponse = () =>
  new Promise((resolve) => setTimeout(() => resolve({ data: WEED_RESULT }), 5000));

describe('a successful scan', () => {
  it('is stored, counted once and shown', async () => {
    const app = await renderCapture();

    await analysePhoto(app);

    expect(screen.getByRole('heading', { name: 'Dandelion' })).toBeVisible();
    expect(getStoredCounts(app)).toEqual({ scanCount: 1, photoCount: 1, scansUsed: 1 });
  });

  it('leaves no cache file', async () => {
    const app = await renderCapture();

    await analysePhoto(app);

    expect(listDeletedUris(app).sort()).toEqual([PICKED_PHOTO.uri, PREPARED_PHOTO.uri]);
  });

  it('is not counted with Premium', async () => {
    const entitlement = { entitlement: buildPremiumEntitlement() };
    const app = await renderCapture({ data: { entitlement } });

    await analysePhoto(app);

    expect(getStoredCounts(app)).toMatchObject({ scanCount: 1, scansUsed: 0 });
  });

  it('is sent once on a double tap', async () => {
    const app = await renderCapture();
    const button = screen.getByRole('button', { name: 'Analyse photo' });

    await act(async () => [button, button].forEach((target) => fireEvent.press(target)));
    await advanceTime(0);

    expect(app.services.server.requests).toHaveLength(1);
  });
});

describe('a failed scan', () => {
  it.each([
    [503, 'upstreamUnavailable', /Sward is unavailable/],
    [504, 'upstreamTimeout', /took too long/],
    [422, 'subjectNotFound', /doesn't seem to show/],
  ])('explains %d %s and spends nothing', async (status, code, message) => {
    const app = await renderCapture();
    app.services.server.respondWithError('/scan', status, code);

    await analysePhoto(app);

    expect(screen.getByText(message)).toBeVisible();
    expect(getStoredCounts(app)).toEqual(NOTHING_STORED);
  });

  it('times out after 45 s', async () => {
    const app = await renderCapture();
    app.services.server.handle('/scan', async ({ timeout }) => {
      await new Promise((resolve) => setTimeout(resolve, timeout));
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
    });
    await analysePhoto(app);
    await advanceTime(44_000);
    expect(screen.getByRole('progressbar', { name: /Analysing/ })).toBeVisible();

    await advanceTime(1000);

    expect(screen.getByText(/took too long/)).toBeVisible();
  });

  it('requests invalid output once more before it fails', async () => {
    const app = await renderCapture();
    app.services.server.respond('/scan', { type: 'weed' });

    await analysePhoto(app);

    expect(app.services.server.requests).toHaveLength(2);
    expect(screen.getByText(/came back garbled/)).toBeVisible();
  });

  it('succeeds on Retry', async () => {
    const app = await renderCapture();
    app.services.server.respondWithError('/scan', 503, 'serverOverloaded');
    await analysePhoto(app);
    app.services.server.respond('/scan', WEED_RESULT);

    await analysePhoto(app, 'Retry');

    expect(getStoredCounts(app)).toEqual({ scanCount: 1, photoCount: 1, scansUsed: 1 });
  });

  it('replaces a photo of something else', async () => {
    const app = await renderCapture({ photo: { ...PICKED_PHOTO, uri: 'file:///cache/cat.jpg' } });
    app.services.server.respondWithError('/scan', 422, 'subjectNotFound');
    await analysePhoto(app);

    await press(app, 'Use another photo');
    await press(app, 'Take a photo');

    expect(await screen.findByRole('button', { name: 'Analyse photo' })).toBeVisible();
    expect(listDeletedUris(app)).toContain('file:///cache/cat.jpg');
  });

  it("opens the paywall, worded for the server's limit, on a 429", async () => {
    const app = await renderCapture();
    app.services.server.respondWithError('/scan', 429, 'dailyLimitReached');

    await analysePhoto(app);

    expect(screen.getByText(/Premium doesn't lift this limit/)).toBeVisible();
  });

  it('spends nothing when the photo cannot be stored', async () => {
    const app = await renderCapture();
    app.services.photoFiles.savePhoto = () => Promise.reject(new Error('No space left on device'));

    await analysePhoto(app);

    expect(screen.getByText(/Free up some storage/)).toBeVisible();
    expect(getStoredCounts(app)).toEqual(NOTHING_STORED);
  });
});

describe('a cancelled scan', () => {
  it.each(['Cancel', 'Back'])('drops the late answer after %s', async (buttonName) => {
    const app = await renderCapture();
    app.services.server.handle('/scan', delayResponse);
    await analysePhoto(app);

    await press(app, buttonName);
    await advanceTime(10_000);

    expect(getStoredCounts(app)).toEqual(NOTHING_STORED);
  });

  it('deletes a photo that was being stored', async () => {
    const app = await renderCapture();
    const { photoFiles } = app.services;
    const { savePhoto } = photoFiles;
    photoFiles.savePhoto = () => delayResponse().then(savePhoto);
    await analysePhoto(app);

    await press(app, 'Cancel');
    await advanceTime(10_000);

    expect(getStoredCounts(app)).toEqual(NOTHING_STORED);
  });
});

it('waits for a connection before analysing', async () => {
  await renderCapture({ isOnline: false });

  expect(screen.getByText(/Scanning needs a connection/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Analyse photo' })).toBeDisabled();
});

it('sends nothing at the cap', async () => {
  const app = await renderCapture({ data: { usage: { usage: buildUsage({ scansUsed: 2 }) } } });

  await analysePhoto(app);

  expect(screen.getByText(/You've used today's free scans/)).toBeVisible();
  expect(app.services.server.requests).toEqual([]);
});

describe('at launch', () => {
  it('scans a photo that was taken while Android had destroyed the activity', async () => {
    const services = createTestServices();
    services.photoPicker.getPendingPhoto.mockResolvedValue(PICKED_PHOTO);
    services.server.respond('/scan', WEED_RESULT);
    const app = await renderApp({ services });

    await press(app, 'Weed', 'radio');
    await analysePhoto(app);

    expect(screen.getByRole('heading', { name: 'Dandelion' })).toBeVisible();
    expect(services.photoFiles.deleteTemporaryPhotos).not.toHaveBeenCalled();
  });

  it('takes a recovered photo to the assistant', async () => {
    const services = createTestServices();
    services.photoPicker.getPendingPhoto.mockResolvedValue(PICKED_PHOTO);
    const app = await renderApp({ services });

    await press(app, 'Ask assistant about this');

    expect(app.navigation.getCurrentRoute().name).toBe('Assistant');
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('deletes the cache files of an interrupted scan', async () => {
    const { services } = await renderApp();

    expect(services.photoFiles.deleteTemporaryPhotos).toHaveBeenCalled();
  });
});
