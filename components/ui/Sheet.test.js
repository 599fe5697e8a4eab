import { screen } from '@testing-library/react-native';
import { useState } from 'react';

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
