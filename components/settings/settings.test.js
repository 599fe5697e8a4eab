import { screen } from '@testing-library/react-native';

import { M2_PER_SQUARE_FOOT } from '../../domain/units';
import { press, renderApp } from '../../test/renderApp';

const getProfile = (app) => app.stores.profile.getState().profile;
const openSettings = (profile) => renderApp({ data: { profile }, route: ['Settings'] });

async function chooseOption(app, rowName, optionName) {
  await press(app, rowName);
  await press(app, optionName, 'radio');
  await press(app, 'Done');
}

it.each([
  ['Grass', 'Zoysia'],
  ['Soil', 'Clay'],
  ['Climate', 'Dry summers'],
  ['Hemisphere', 'Southern'],
  ['Units', 'Imperial'],
])('shows %s as %s after editing it', async (rowName, optionName) => {
  const app = await openSettings();

  await chooseOption(app, new RegExp(`^${rowName}`), new RegExp(`^${optionName}`));

  expect(screen.getByRole('button', { name: rowName })).toHaveTextContent(optionName, {
    exact: false,
  });
});

it('keeps 1,000 sq ft through ten unit switches', async () => {
  const app = await openSettings({ unitSystem: 'imperial', areaValue: 1000 * M2_PER_SQUARE_FOOT });
  await press(app, /^Units/);

  for (let roundTripCount = 0; roundTripCount < 5; roundTripCount += 1) {
    await press(app, /Metric/, 'radio');
    await press(app, /Imperial/, 'radio');
  }
  await press(app, 'Done');

  expect(screen.getByText('1,000 sq ft')).toBeOnTheScreen();
});

it('offers to regenerate the plan after a change that affects it', async () => {
  const app = await openSettings();

  await chooseOption(app, /^Grass/, /^Zoysia/);

  expect(screen.getByRole('button', { name: 'Regenerate plan' })).toBeOnTheScreen();
});

it('turns on "No weedkillers"', async () => {
  const app = await openSettings();

  await press(app, /^No weedkillers/, 'switch');

  expect(getProfile(app).avoidHerbicides).toBe(true);
});

it('schedules reminders when they are turned on', async () => {
  const app = await openSettings();

  await press(app, 'Task reminders', 'switch');

  expect(await app.services.notifier.listScheduled()).not.toEqual([]);
});

it('edits the weekly watering target', async () => {
  const app = await openSettings();

  await press(app, /^Weekly watering target/);
  await app.user.paste(screen.getByDisplayValue('25'), '30');
  await press(app, 'Save');

  expect(getProfile(app).weeklyWaterTargetMm).toBe(30);
});

it('keeps the chosen theme after a restart', async () => {
  const app = await openSettings();
  await press(app, 'Dark', 'radio');
  screen.unmount();

  await renderApp({ services: app.services, route: ['Settings'] });

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

describe('language', () => {
  it('lists all 34 languages', async () => {
    const app = await openSettings();

    await press(app, /^Language/);

    expect(screen.getAllByRole('radio')).toHaveLength(34);
  });

  it('switches to a right-to-left layout for Hebrew', async () => {
    const app = await openSettings();

    await press(app, /^Language/);
    await press(app, 'עברית', 'radio');

    expect(app.services.device.setLayoutDirection).toHaveBeenLastCalledWith(true);
  });

  it('does not reload for Hebrew while changes cannot be written', async () => {
    const app = await openSettings();
    jest.spyOn(app.services.dataFiles, 'writeText').mockImplementation(() => {
      throw new Error('No space left on device.');
    });

    await press(app, /^Language/);
    await press(app, 'עברית', 'radio');

    expect(app.services.device.setLayoutDirection).not.toHaveBeenCalledWith(true);
  });
});

describe('About', () => {
  it('shows the version', async () => {
    const app = await openSettings();

    await press(app, 'About');

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  it('links to the weather source', async () => {
    const app = await renderApp({ route: ['About'] });

    await press(app, 'Weather data by Open-Meteo.com', 'link');

    expect(app.services.device.openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });

  it('reports a link that cannot be opened', async () => {
    const app = await renderApp({ route: ['About'] });
    app.services.device.openUrl.mockRejectedValue(new Error('No handler for the URL.'));

    await press(app, 'OFL 1.1', 'link');

    expect(screen.getByText("That link couldn't be opened.")).toBeOnTheScreen();
  });
});
