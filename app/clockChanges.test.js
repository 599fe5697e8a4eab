/** @jest-environment ./test/TimeZoneEnvironment.js */
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildTask } from '../test/buildTask';
import { buildWaterLog } from '../test/buildWaterLog';
import { FakeNotifier } from '../test/FakeNotifier';
import { advanceTime, renderApp } from '../test/renderApp';

// Thursday evening in Los Angeles, and Friday afternoon in Auckland.
const NOW = new Date('2027-04-16T02:00:00Z');

async function returnToForeground() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await advanceTime(0);
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  global.setTimeZone('America/Los_Angeles');
});

it('follows the date of a new time zone', async () => {
  const app = await renderApp({ now: NOW });

  global.setTimeZone('Pacific/Auckland');
  await returnToForeground();

  expect(app.stores.environment.getState().todayKey).toBe('2027-04-16');
});

it('moves a reminder to 09:00 in a new time zone', async () => {
  const task = buildTask({ dueDate: '2027-05-01', reminder: true });
  const notifier = Object.assign(new FakeNotifier(), { isPermissionGranted: true });
  await renderApp({ now: NOW, notifier, data: { tasks: { tasks: [task] } } });

  global.setTimeZone('Pacific/Auckland');
  await returnToForeground();

  expect(new Date(notifier.remindersById.get(task.id).remindAt)).toEqual(
    new Date('2027-05-01T09:00:00+12:00'),
  );
});

it.each([
  ['back', '2020-01-01T12:00:00Z'],
  ['forward', '2035-01-01T12:00:00Z'],
])(
  'keeps the tasks and the watering log when the clock is set %s by years',
  async (_direction, time) => {
    const app = await renderApp({ now: NOW, data: { waterLogs: [buildWaterLog('deep', NOW)] } });
    const readUserData = () =>
      ['tasks.json', 'waterLogs.1.json'].map(app.services.dataFiles.readText);
    const userData = readUserData();

    jest.setSystemTime(new Date(time));
    await returnToForeground();

    expect(readUserData()).toEqual(userData);
  },
);
