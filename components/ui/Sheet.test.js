import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { press, renderApp } from '../../test/renderApp';
import { Sheet, Text } from '.';

function OpenSheet(props) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && (
      <Sheet title="Details" onClose={() => setIsOpen(false)} {...props}>
        <Text>Content</Text>
      </Sheet>
    )
  );
}

it('closes when its close button is pressed', async () => {
  const app = await renderApp({ children: <OpenSheet /> });

  await press(app, 'Close');

  expect(screen.queryByText('Content')).toBeNull();
});

it('stays open when closing is not confirmed', async () => {
  const app = await renderApp({ children: <OpenSheet confirmClose={async () => false} /> });

  await press(app, 'Close');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('dismisses the keyboard of the screen underneath', async () => {
  jest.spyOn(Keyboard, 'dismiss');

  await renderApp({ children: <OpenSheet /> });

  expect(Keyboard.dismiss).toHaveBeenCalled();
});

describe('opened by a screen', () => {
  async function openScanTip() {
    const app = await renderApp({ route: ['ScanPicker'] });
    await press(app, 'Grass');
    return app;
  }
  const countTalkBackHiddenViews = () =>
    screen.UNSAFE_queryAllByProps({
      collapsable: false,
      importantForAccessibility: 'no-hide-descendants',
    }).length;

  it('hides the screen from TalkBack', async () => {
    await openScanTip();

    expect(countTalkBackHiddenViews()).toBeGreaterThan(0);
  });

  it('gives the screen back to screen readers when it closes', async () => {
    const app = await openScanTip();

    await press(app, 'Close');

    expect(screen.getByRole('button', { name: 'Grass' })).toBeVisible();
  });

  it("closes on Android's back button, and leaves the screen open", async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    const app = await openScanTip();
    const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;

    const isHandled = await act(async () => handleBackPress());

    expect(isHandled).toBe(true);
    expect(screen.queryByText('Choose from library')).toBeNull();
    expect(app.navigation.getCurrentRoute().name).toBe('ScanPicker');
  });

  it('closes when another screen opens', async () => {
    const app = await openScanTip();

    await act(async () => app.navigation.navigate('History'));

    expect(screen.queryByText('Choose from library')).toBeNull();
  });
});
