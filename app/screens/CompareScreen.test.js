import { fireEvent, screen } from '@testing-library/react-native';

import { buildScan } from '../../test/buildScan';
import { press, renderApp } from '../../test/renderApp';

const SCANS = [buildScan('weed'), buildScan('grass'), buildScan('health')];

const renderCompare = (scans) => renderApp({ data: { scans }, route: ['Compare'] });

it('compares any two photos', async () => {
  const app = await renderCompare(SCANS);

  await press(app, 'Before: Drought stress, Today', 'radio');
  await press(app, 'After: Tall fescue, Today', 'radio');

  const [before, after] = screen.getAllByRole('radio', { checked: true });
  expect(before).toHaveAccessibleName(/Drought stress/);
  expect(after).toHaveAccessibleName(/Tall fescue/);
});

it("moves the divider with a screen reader's adjust action", async () => {
  await renderCompare(SCANS);
  const slider = screen.getByRole('adjustable', { name: 'Before and after' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ now: 60 });
});

it('asks for a second photo when the other scan was typed in', async () => {
  await renderCompare([buildScan('weed'), buildScan('soil', { imageFileName: null })]);

  expect(screen.getByText('Two photos needed')).toBeVisible();
});
