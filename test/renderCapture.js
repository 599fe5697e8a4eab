import { fireEvent, screen } from '@testing-library/react-native';

import { buildScanResult } from './buildScan';
import { PICKED_PHOTO } from './createTestServices';
import { advanceTime, press, renderApp } from './renderApp';

/** Opens the crop screen of a weed scan, with the photo shown at 240 × 180 points. */
export async function renderCapture({ photo = PICKED_PHOTO, ...options } = {}) {
  const app = await renderApp({ route: ['Capture', { type: 'weed', photo }], ...options });
  app.services.server.respond('/scan', buildScanResult('weed'));
  const layout = { width: 288, height: 500 };
  fireEvent(screen.getByTestId('crop-stage'), 'layout', { nativeEvent: { layout } });
  return app;
}

export async function analysePhoto(app, buttonName = 'Analyse photo') {
  await press(app, buttonName);
  await advanceTime(0);
}

export function listDeletedUris({ services }) {
  return services.photoFiles.deleteTemporaryPhoto.mock.calls.flat();
}
