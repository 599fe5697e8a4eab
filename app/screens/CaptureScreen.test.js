import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { buildScanResult } from '../../test/buildScan';
import { createTestServices, PICKED_PHOTO, PREPARED_PHOTO } from '../../test/createTestServices';
import { buildPremiumEntitlement, buildUsage } from '../../test/factories';
import { advanceTime, press, renderApp } from '../../test/renderApp';

const WEED_RESULT = buildScanResult('weed');
const NOTHING_STORED = { scanCount: 0, photoCount: 0, scansUsed: 0 };

async function renderCapture({ photo = PICKED_PHOTO, ...options } = {}) {
  const app = await renderApp({ route: ['Capture', { type: 'weed', photo }], ...options });
  app.services.server.respond('/scan', WEED_RESULT);
  // The photo is then shown at 240 × 180 points.
  const layout = { width: 288, height: 500 };
  fireEvent(screen.getByTestId('crop-stage'), 'layout', { nativeEvent: { layout } });
  return app;
}

async function analysePhoto(app, buttonName = 'Analyse photo') {
  await press(app, buttonName);
  await advanceTime(0);
}

function performAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

function getStoredCounts({ stores, services }) {
  return {
    scanCount: stores.scans.getState().records.length,
    photoCount: services.photoFiles.fileNames.size,
    scansUsed: stores.usage.getState().usage.scansUsed,
  };
}

const getDeletedUris = ({ services }) => services.photoFiles.deleteTemporaryPhoto.mock.calls.flat();
const getSentEdits = ({ services }) => services.photoEditor.preparePhoto.mock.lastCall[1];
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

    expect(getDeletedUris(app)).toEqual([PREPARED_PHOTO.uri, PICKED_PHOTO.uri]);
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
    expect(getDeletedUris(app)).toEqual([PREPARED_PHOTO.uri]);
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
    expect(getDeletedUris(app)).toContain('file:///cache/cat.jpg');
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
    expect(getDeletedUris(app)).toContain(PREPARED_PHOTO.uri);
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

describe('the crop', () => {
  it('follows the actions of a screen reader', async () => {
    const app = await renderCapture();

    performAction('Bottom right corner', 'left');
    performAction('Crop frame', 'right');
    await analysePhoto(app);

    expect(getSentEdits(app).crop).toEqual({
      left: expect.closeTo(0.1),
      top: 0,
      right: 1,
      bottom: 1,
    });
  });

  it('turns with the photo', async () => {
    const app = await renderCapture();
    performAction('Top left corner', 'right');

    await press(app, 'Rotate');
    await analysePhoto(app);

    expect(getSentEdits(app)).toEqual({
      rotationDegrees: 90,
      crop: { left: 0, top: 0.1, right: 1, bottom: 1 },
    });
  });

  it('is refused under 300 px', async () => {
    await renderCapture({ photo: { ...PICKED_PHOTO, width: 320, height: 240 } });

    performAction('Top left corner', 'decrement');

    expect(screen.getByText(/That area is too small/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Analyse photo' })).toBeDisabled();
  });

  it('keeps the left corner on the physical left in a right-to-left language', async () => {
    const app = await renderCapture();
    const corner = screen.getByLabelText('Top left corner');

    act(() => app.stores.profile.getState().updateProfile({ language: 'ar' }));

    expect(corner).toHaveStyle({ start: 288 - 2 - 44 });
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
