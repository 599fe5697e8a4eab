import { screen } from '@testing-library/react-native';

import { buildTask } from '../../test/buildTask';
import { press } from '../../test/renderApp';
import { renderWithWeather } from '../../test/renderWithWeather';

const MOWING_TASK = buildTask({ title: 'Mow the verge', category: 'mowing', month: 4 });

async function openMowingTask(options) {
  const app = await renderWithWeather({ data: { tasks: { tasks: [MOWING_TASK] } }, ...options });
  await press(app, /^Mow the verge/);
}

it('names the best day and why today is not', async () => {
  await openMowingTask({ weather: { byOffset: { 0: { rainMm: 8 }, 1: { rainMm: 8 } } } });

  expect(screen.getByRole('alert', { name: 'Best day this week: Saturday' })).toBeOnTheScreen();
  expect(screen.getByText('Not today: rain is due.')).toBeOnTheScreen();
});

it('says so when no day suits', async () => {
  await openMowingTask({ weather: { everyDay: { maxC: 35 } } });

  expect(screen.getByText("No good day in this week's forecast")).toBeOnTheScreen();
});

it('shows nothing without a forecast', async () => {
  await openMowingTask({ isOnline: false });

  expect(screen.queryByText(/Best day|No good day/)).toBeNull();
});
