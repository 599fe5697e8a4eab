import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { buildTask } from '../../test/buildTask';
import { buildWaterLog } from '../../test/buildWaterLog';
import { buildWeatherCache, TEST_DAY_FIELDS } from '../../test/buildWeather';
import { buildPremiumEntitlement, buildUsage, TEST_NOW } from '../../test/factories';
import { press, renderApp } from '../../test/renderApp';
import { renderWithWeather } from '../../test/renderWithWeather';

const MOWING_TASKS = { tasks: [buildTask({ title: 'Mow', category: 'mowing', month: 4 })] };
const RAIN_YESTERDAY = { byOffset: { [-1]: { rainMm: 30 } } };

describe('headline', () => {
  it('says that it is a good day to mow', async () => {
    await renderWithWeather({ weather: RAIN_YESTERDAY, data: { tasks: MOWING_TASKS } });

    expect(screen.getByRole('heading', { name: 'Good day to mow' })).toBeOnTheScreen();
  });

  it('says to water after a dry week', async () => {
    await renderWithWeather();

    expect(screen.getByRole('heading', { name: 'Water 25 mm this morning' })).toBeOnTheScreen();
  });

  it('names the due task without a forecast', async () => {
    await renderApp({ data: { tasks: { tasks: [buildTask({ month: 4 })] } } });

    expect(screen.getByRole('heading', { name: 'Edge paths' })).toBeOnTheScreen();
  });

  it('is followed by the grass, area and town', async () => {
    await renderWithWeather();

    expect(screen.getByText('Tall fescue · 240 m² · Columbus')).toBeOnTheScreen();
  });
});

describe('scan bar', () => {
  it('shows the remaining counts', async () => {
    await renderApp({ data: { usage: { usage: buildUsage({ scansUsed: 1 }) } } });

    expect(screen.getByText('1 scan and 3 messages left today')).toBeOnTheScreen();
  });

  it('shows no counts to a subscriber', async () => {
    await renderApp({ data: { entitlement: { entitlement: buildPremiumEntitlement() } } });

    expect(screen.getByText('Unlimited scans and messages')).toBeOnTheScreen();
  });
});

describe('watering card', () => {
  const waterLogs = [buildWaterLog('medium', '2027-04-12T07:00')];

  it('shows the amount left without a location', async () => {
    await renderApp({ data: { waterLogs } });

    expect(screen.getByText('12 of 25 mm this week')).toBeOnTheScreen();
    expect(screen.getByText('13 mm to go by Sunday')).toBeOnTheScreen();
  });

  it('replaces the amount left with advice, and leaves rain out of the progress', async () => {
    await renderWithWeather({ weather: RAIN_YESTERDAY, data: { waterLogs } });

    expect(screen.getByText('Rain has covered this week')).toBeOnTheScreen();
    expect(screen.getByText('48%')).toBeOnTheScreen();
    expect(screen.queryByText(/to go/)).toBeNull();
  });

  it('gives no advice from a stale forecast', async () => {
    const cache = buildWeatherCache({ ...TEST_DAY_FIELDS, fetchedAt: subHours(TEST_NOW, 13) });

    await renderWithWeather({ isOnline: false, data: { weather: { cache } } });

    expect(screen.getByText('25 mm to go by Sunday')).toBeOnTheScreen();
  });

  it('asks for no water while the calendar says dormant', async () => {
    await renderApp({ now: new Date(2027, 0, 14, 9) });

    expect(screen.getByText('No watering needed')).toBeOnTheScreen();
  });
});

it('says when the crabgrass window opens', async () => {
  const byOffset = { 1: { soilTemperatureC: 12 }, 2: { soilTemperatureC: 12 } };

  await renderWithWeather({
    weather: { everyDay: { soilTemperatureC: 9 }, byOffset },
    data: { profile: { grassType: 'stAugustine' } },
  });

  expect(screen.getByText('Crabgrass preventer')).toBeOnTheScreen();
  expect(screen.getByText('Expected start: Saturday')).toBeOnTheScreen();
});

it.each([
  [/^Scan your lawn/, 'ScanPicker'],
  ['History', 'History'],
  ['Settings', 'Settings'],
  [/mm this week/, 'Watering'],
  [/^Forecast unavailable/, 'ProfileField'],
])('opens a screen from %s', async (buttonName, routeName) => {
  const app = await renderApp();

  await press(app, buttonName);

  expect(app.navigation.getCurrentRoute().name).toBe(routeName);
});
