import { act, fireEvent, screen } from '@testing-library/react-native';

import { PICKED_PHOTO, PREPARED_PHOTO } from '../../test/createTestServices';
import { advanceTime, press } from '../../test/renderApp';
import { analysePhoto, listDeletedUris, renderCapture } from '../../test/renderCapture';

function performAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

const getSentEdits = ({ services }) => services.photoEditor.preparePhoto.mock.lastCall[1];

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

describe('the upload', () => {
  async function renderPreparedCapture() {
    const app = await renderCapture();
    await advanceTime(1000);
    return app;
  }

  it('is prepared before Analyse is pressed', async () => {
    const { services } = await renderPreparedCapture();

    expect(services.photoEditor.preparePhoto).toHaveBeenCalledTimes(1);
  });

  it('is not prepared again for Analyse or Retry', async () => {
    const app = await renderPreparedCapture();
    app.services.server.respondWithError('/scan', 503, 'serverOverloaded');

    await analysePhoto(app);
    await analysePhoto(app, 'Retry');

    expect(app.services.photoEditor.preparePhoto).toHaveBeenCalledTimes(1);
  });

  it('follows an edit that is made after it was prepared', async () => {
    const app = await renderPreparedCapture();

    await press(app, 'Rotate');
    await analysePhoto(app);

    expect(getSentEdits(app).rotationDegrees).toBe(90);
  });

  it.each(['Rotate', 'Back'])('is deleted after %s', async (buttonName) => {
    const app = await renderPreparedCapture();

    await press(app, buttonName);

    expect(listDeletedUris(app)).toContain(PREPARED_PHOTO.uri);
  });

  it('is prepared again after a failure', async () => {
    const app = await renderCapture();
    app.services.photoEditor.preparePhoto.mockRejectedValueOnce(new Error('Out of memory'));
    await analysePhoto(app);

    await analysePhoto(app, 'Retry');

    expect(screen.getByRole('heading', { name: 'Dandelion' })).toBeVisible();
  });
});
