import { screen } from '@testing-library/react-native';

import { buildTask } from '../../test/buildTask';
import { renderApp } from '../../test/renderApp';
import { ConflictNotice } from './ConflictNotice';

it.each([
  [{ treatment: 'nitrogen', month: 1 }, /dormant in January/],
  [
    { treatment: 'nitrogen', month: 9, nitrogenGramsPerM2: 3 },
    /one month: 7.9 g per m², when your grass takes 4.9 g per m²/,
  ],
  [{ treatment: 'seeding', month: 5 }, /Too close to “.+” in March/],
])('words the conflict of %j with the standard plan', async (fields, expectedMessage) => {
  await renderApp({ children: <ConflictNotice task={buildTask(fields)} /> });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
