import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildScan } from '../../test/buildScan';
import { press, renderApp } from '../../test/renderApp';

const WINDOW = { width: 320, height: 568, scale: 2, fontScale: 3.6 };

beforeEach(() => Dimensions.set({ window: WINDOW }));

it('keeps a scanner tile within the window', async () => {
  await renderApp({ route: ['ScanPicker'] });

  expect(screen.getByRole('button', { name: 'Grass' })).toHaveStyle({ minWidth: 260 });
});

it('offers the themes as a list', async () => {
  const app = await renderApp({ route: ['Settings'] });

  await press(app, 'Dark', 'radio');

  expect(app.stores.preferences.getState().themePreference).toBe('dark');
});

it('still leads from an unsaved result to the assistant', async () => {
  await renderApp({ data: { scans: [buildScan('weed', { saved: false })] } });

  expect(screen.getByRole('button', { name: 'Ask assistant about this' })).toBeVisible();
});
