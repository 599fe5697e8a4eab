import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { buildWaterLog } from '../../test/buildWaterLog';
import { TEST_NOW } from '../../test/factories';
import { advanceTime, press, renderApp } from '../../test/renderApp';
import { renderWithWeather } from '../../test/renderWithWeather';

const route = ['Main', { screen: 'Watering' }];
const MONDAY_LOG = buildWaterLog('medium', '2027-04-12T06:45');
const IMPERIAL = { profile: { unitSystem: 'imperial' } };

const getLogs = (app) => app.stores.waterLogs.getState().records;
const getProfile = (app) => app.stores.profile.getState().profile;

async function saveField(app, label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await press(app, 'Save');
}

describe('logging', () => {
  it('shows Medium and Deep as 37 mm and 148%, with the bar full', async () => {
    const app = await renderApp({ route });

    await press(app, /^Medium/);
    await press(app, /^Deep/);

    expect(screen.getByText('37 mm')).toBeOnTheScreen();
    expect(screen.getByText('148%')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });

  it('shows quarter inches in imperial', async () => {
    const app = await renderApp({ route, data: { ...IMPERIAL, waterLogs: [MONDAY_LOG] } });

    await press(app, /^Deep/);

    expect(screen.getByText('1.5 in')).toBeOnTheScreen();
    expect(screen.getByText('of 1 in')).toBeOnTheScreen();
  });

  it('plays a haptic', async () => {
    const app = await renderApp({ route });

    await press(app, /^Light/);

    expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('logs once on a double tap', async () => {
    const app = await renderApp({ route });
    const button = screen.getByRole('button', { name: /^Light/ });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(getLogs(app)).toHaveLength(1);
  });

  it('removes only the new log on Undo', async () => {
    const app = await renderApp({ route, data: { waterLogs: [MONDAY_LOG] } });
    await press(app, /^Light/);

    await press(app, 'Undo');

    expect(getLogs(app)).toEqual([MONDAY_LOG]);
  });

  it('keeps the log after a restart', async () => {
    const app = await renderApp({ route, isOnline: false });
    await press(app, /^Deep/);
    screen.unmount();

    await renderApp({ route, services: app.services });

    expect(screen.getByText('Deep · 25 mm')).toBeOnTheScreen();
  });

  it('deletes a log after confirmation', async () => {
    const app = await renderApp({ route, data: { waterLogs: [MONDAY_LOG] } });

    await press(app, /^Delete Medium/);
    await press(app, 'Delete');

    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
  });
});

describe('weeks', () => {
  it('starts a new one at midnight on Sunday while the app is open', async () => {
    await renderApp({
      route,
      now: new Date(2027, 3, 18, 23, 59),
      data: { waterLogs: [MONDAY_LOG] },
    });

    await advanceTime(60_000);

    expect(screen.getByText('0%')).toBeOnTheScreen();
    expect(screen.getByText('Earlier weeks')).toBeOnTheScreen();
  });

  it("expands an earlier week's logs", async () => {
    const waterLogs = [buildWaterLog('deep', '2027-04-06T06:30')];
    const app = await renderApp({ route, data: { waterLogs } });

    await press(app, /^5 Apr/);

    expect(screen.getByText('Deep · 25 mm')).toBeOnTheScreen();
  });

  it('totals a week that spans several storage pages', async () => {
    const waterLogs = Array.from({ length: 120 }, (_, index) =>
      buildWaterLog('light', subMinutes(TEST_NOW, index)),
    );

    await renderApp({ route, data: { waterLogs } });

    expect(screen.getByText('720 mm')).toBeOnTheScreen();
  });

  it('loads older weeks only at the end of the list', async () => {
    const waterLogs = Array.from({ length: 150 }, (_, index) =>
      buildWaterLog('light', subDays(TEST_NOW, index)),
    );
    const app = await renderApp({ route, data: { waterLogs } });
    expect(getLogs(app)).toHaveLength(50);

    fireEvent(screen.getByText('Earlier weeks'), 'endReached');

    expect(getLogs(app)).toHaveLength(100);
  });
});

describe('target', () => {
  async function openTargetSheet(data) {
    const app = await renderApp({ route, data });
    await press(app, 'Weekly target');
    return app;
  }

  it('changes the progress', async () => {
    const app = await openTargetSheet({ waterLogs: [MONDAY_LOG] });

    await saveField(app, 'Water each week', ' 30 ');

    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  it('is typed in inches and stored in millimetres', async () => {
    const app = await openTargetSheet(IMPERIAL);

    await saveField(app, 'Water each week', '1,5');

    expect(getProfile(app).weeklyWaterTargetMm).toBe(37);
  });

  it('is unchanged when its rounded value is saved unedited', async () => {
    const app = await openTargetSheet({
      profile: { unitSystem: 'imperial', weeklyWaterTargetMm: 28 },
    });

    await press(app, 'Save');

    expect(getProfile(app).weeklyWaterTargetMm).toBe(28);
  });

  it('refuses zero and names the range', async () => {
    const app = await openTargetSheet();

    await saveField(app, 'Water each week', '0');

    expect(screen.getByText('Enter a number from 6 to 100.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    const app = await openTargetSheet();
    fireEvent.changeText(screen.getByLabelText('Water each week'), '30');

    await press(app, 'Close');

    // The dialog is a native window, which the test renderer takes for hidden by the sheet.
    expect(
      screen.getByText('Discard your changes?', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

it('shows sprinkler minutes on each level after the container test', async () => {
  const app = await renderApp({ route });
  await press(app, /^Sprinkler test/);

  await saveField(app, 'Average depth', '5');

  expect(screen.getByRole('button', { name: /^Light/ })).toHaveTextContent(/18 min/);
  expect(screen.getByRole('button', { name: /^Deep/ })).toHaveTextContent(/75 min/);
});

describe('with a forecast', () => {
  it('stops advising water once it is logged', async () => {
    const app = await renderWithWeather({ route });
    expect(screen.getByText('Water 25 mm this morning')).toBeOnTheScreen();

    await press(app, /^Deep/);

    expect(screen.getByText('No watering needed yet')).toBeOnTheScreen();
  });

  it.each([
    [0, 'today'],
    [1, 'tomorrow'],
    [2, 'on Saturday'],
  ])('waits for rain %i days ahead', async (offset, dayText) => {
    await renderWithWeather({ route, weather: { byOffset: { [offset]: { rainMm: 14 } } } });

    expect(screen.getByText(`Wait: rain is due ${dayText}`)).toBeOnTheScreen();
    expect(screen.getByText('The soil is dry, but 14 mm is forecast.')).toBeOnTheScreen();
  });

  it.each([
    [{}, /^Dry week ahead/],
    [{ 5: { rainMm: 20 } }, /^Heavy rain expected: Tuesday/],
  ])('warns of %j', async (byOffset, warning) => {
    await renderWithWeather({ route, weather: { byOffset } });

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  it("draws fallen rain in the week's bars", async () => {
    await renderWithWeather({ route, weather: { byOffset: { [-2]: { rainMm: 3 } } } });

    expect(screen.getByLabelText('Tuesday: 0 mm watered, 3 mm of rain')).toBeOnTheScreen();
  });
});
