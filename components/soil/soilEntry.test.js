import { fireEvent, screen } from '@testing-library/react-native';

import { buildUsage } from '../../test/factories';
import { press, renderApp } from '../../test/renderApp';

const ROUTE = ['SoilEntry'];

function typePh(text) {
  fireEvent.changeText(screen.getByLabelText('pH reading'), text);
}

it('opens a result without a photo, offline', async () => {
  const app = await renderApp({ route: ROUTE, isOnline: false });

  typePh('5,8');
  await app.user.press(screen.getAllByRole('radio', { name: 'Low' })[1]);
  await press(app, 'See what to apply');

  expect(app.navigation.getCurrentRoute().name).toBe('Result');
  expect(app.stores.scans.getState().records).toMatchObject([
    { type: 'soil', imageFileName: null, result: { ph: 5.8, n: null, p: 'low', k: null } },
  ]);
});

it('spends no scan', async () => {
  const app = await renderApp({ route: ROUTE, data: { usage: { usage: buildUsage() } } });

  typePh('6');
  await press(app, 'See what to apply');

  expect(app.stores.usage.getState().usage.scansUsed).toBe(0);
});

it('asks for at least one value', async () => {
  const app = await renderApp({ route: ROUTE });

  await press(app, 'See what to apply');

  expect(screen.getByText('Enter at least one value.')).toBeOnTheScreen();
});

it('stores nothing while a value is invalid', async () => {
  const app = await renderApp({ route: ROUTE });

  typePh('2.9');
  await press(app, 'See what to apply');

  expect(screen.getAllByText('Enter a number from 3 to 10.')).not.toHaveLength(0);
  expect(app.stores.scans.getState().records).toEqual([]);
});

it('asks before typed values are discarded', async () => {
  const app = await renderApp({ route: ROUTE });

  typePh('6');
  await press(app, 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
