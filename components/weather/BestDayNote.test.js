import { screen } from '@testing-library/react-native';

import { buildTask } from '../../test/buildTask';
import { renderApp } from '../../test/renderApp';
import { renderWithWeather } from '../../test/renderWithWeather';
import { BestDayNote } from './BestDayNote';

const children = <BestDayNote task={buildTask({ category: 'mowing', month: 4 })} />;

it('names the best day and why today is not', async () => {
  const byOffset = { 0: { rainMm: 8 }, 1: { rainMm: 8 } };

  await renderWithWeather({ children, weather: { byOffset } });

  expect(screen.getByText('Best day this week: Saturday')).toBeOnTheScreen();
  expect(screen.getByText('Not today: rain is due.')).toBeOnTheScreen();
});

it('says so when no day suits', async () => {
  await renderWithWeather({ children, weather: { everyDay: { maxC: 35 } } });

  expect(screen.getByText("No good day in this week's forecast")).toBeOnTheScreen();
});

it('shows nothing without a forecast', async () => {
  await renderApp({ children });

  expect(screen.queryByText(/Best day|No good day/)).toBeNull();
});
