import { act, screen } from '@testing-library/react-native';

import { Text } from '../components/ui';
import { createTestServices } from '../test/createTestServices';
import { fillDisk } from '../test/failingFiles';
import { advanceTime, press, renderApp } from '../test/renderApp';

const WRITE_FAILED = /latest changes aren't saved/;

function changeArea(app, areaValue) {
  act(() => app.stores.profile.getState().updateProfile({ areaValue }));
}

describe('a full disk', () => {
  it('is reported', async () => {
    const app = await renderApp();
    fillDisk(app.services.dataFiles);

    changeArea(app, 500);

    expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  });

  it('loses nothing once space is freed and Retry is pressed', async () => {
    const app = await renderApp();
    const freeDisk = fillDisk(app.services.dataFiles);
    changeArea(app, 500);
    freeDisk();

    await press(app, 'Retry');

    screen.unmount();
    const restartedApp = await renderApp({ services: app.services });
    expect(restartedApp.stores.profile.getState().profile.areaValue).toBe(500);
  });
});

it('names the data in a file that it could not open', async () => {
  const services = createTestServices();
  services.dataFiles.writeText('waterLogs.1.json', '');

  await renderApp({ services });

  expect(screen.getByText(/couldn't be opened \(watering log\)/)).toBeOnTheScreen();
});

it('changes the day at local midnight while it is open', async () => {
  const app = await renderApp({ now: new Date(2027, 3, 15, 23, 59, 50) });

  await advanceTime(10_000);

  expect(app.stores.environment.getState().todayKey).toBe('2027-04-16');
});

it('lays out Arabic right to left', async () => {
  const app = await renderApp({ data: { profile: { language: 'ar' } } });

  expect(app.services.device.setLayoutDirection).toHaveBeenCalledWith(true);
});

it('applies the chosen theme to system UI', async () => {
  const preferences = { themePreference: 'dark', areRemindersEnabled: true };

  const app = await renderApp({ data: { preferences } });

  expect(app.services.device.setThemePreference).toHaveBeenCalledWith('dark');
});

describe('a render error', () => {
  const failure = { isActive: true };

  function FailingText() {
    if (failure.isActive) {
      throw new Error('Simulated render error.');
    }
    return <Text>Recovered</Text>;
  }

  beforeEach(() => {
    failure.isActive = true;
    // React logs the errors that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  it('shows the recovery screen', async () => {
    await renderApp({ children: <FailingText /> });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('is left with Restart', async () => {
    const app = await renderApp({ children: <FailingText /> });
    failure.isActive = false;

    await press(app, 'Restart');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
