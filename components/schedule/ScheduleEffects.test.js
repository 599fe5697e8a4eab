import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildTask } from '../../test/buildTask';
import { FakeNotifier } from '../../test/FakeNotifier';
import { advanceTime, press, renderApp } from '../../test/renderApp';

const SCHEDULE_ROUTE = ['Main', { screen: 'Schedule' }];
const TASK = buildTask({ id: 'edging', dueDate: '2027-04-20', reminder: true });

function renderWithNotifier(notifierState, data) {
  const notifier = Object.assign(new FakeNotifier(), notifierState);
  return renderApp({ notifier, data, route: SCHEDULE_ROUTE });
}

function renderWithReminder() {
  return renderWithNotifier({ isPermissionGranted: true }, { tasks: { tasks: [TASK] } });
}

async function listScheduled(app) {
  await advanceTime(0);
  return app.services.notifier.listScheduled();
}

describe('permission', () => {
  it('is not requested at launch', async () => {
    const app = await renderWithNotifier({});

    expect(app.services.notifier.calls).toEqual([]);
  });

  it('schedules the time-critical tasks once it is granted', async () => {
    const app = await renderWithNotifier({});

    await press(app, 'Turn on');

    expect((await listScheduled(app)).map(({ id }) => id)).toEqual([
      'overseed',
      'autumnFeed',
      'finalFeed',
      'springPreEmergent',
      'springFeed',
    ]);
  });

  it('is offered on Home', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  it('is requested when a reminder is set on a task', async () => {
    const app = await renderWithNotifier({}, { tasks: { tasks: [{ ...TASK, reminder: false }] } });
    await press(app, /^Edge paths/);

    await press(app, 'Remind me', 'switch');

    expect(await listScheduled(app)).toMatchObject([{ id: 'edging' }]);
  });

  it('leads to the system settings after a refusal', async () => {
    const app = await renderWithNotifier({ permissionResponse: false });
    await press(app, 'Turn on');

    await press(app, 'Open settings');

    expect(app.services.device.openSystemSettings).toHaveBeenCalled();
  });

  it('is noticed when it was granted in the system settings', async () => {
    AppState.addEventListener.mockClear();
    const app = await renderWithNotifier({}, { tasks: { tasks: [TASK] } });
    app.services.notifier.isPermissionGranted = true;

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(await listScheduled(app)).toHaveLength(1);
  });

  it('is not offered again after "Not now"', async () => {
    const app = await renderWithNotifier({});

    await press(app, 'Not now');

    expect(screen.queryByText('Turn on')).toBeNull();
  });
});

describe('reminders', () => {
  it('are scheduled for 09:00', async () => {
    const app = await renderWithReminder();

    expect(await listScheduled(app)).toMatchObject([
      { title: 'Edge paths', body: '20 April', remindAt: new Date(2027, 3, 20, 9).toISOString() },
    ]);
  });

  it('follow an edit', async () => {
    const app = await renderWithReminder();

    act(() => app.stores.tasks.getState().updateTask('edging', { title: 'Edge the drive' }));

    expect(await listScheduled(app)).toMatchObject([{ title: 'Edge the drive' }]);
  });

  it('follow the language', async () => {
    const app = await renderWithReminder();

    act(() => app.stores.profile.getState().updateProfile({ language: 'fr' }));

    expect(await listScheduled(app)).toMatchObject([{ body: '20 avril' }]);
  });

  it('are cancelled on completion', async () => {
    const app = await renderWithReminder();

    await press(app, 'Edge paths', 'checkbox');

    expect(await listScheduled(app)).toEqual([]);
  });

  it('are cancelled by the toggle', async () => {
    const app = await renderWithReminder();

    act(() => app.stores.preferences.getState().setRemindersEnabled(false));

    expect(await listScheduled(app)).toEqual([]);
  });

  it('are cancelled for a preventer once weedkillers are avoided', async () => {
    const app = await renderWithNotifier({ isPermissionGranted: true });

    act(() => app.stores.profile.getState().updateProfile({ avoidHerbicides: true }));

    expect((await listScheduled(app)).map(({ id }) => id)).not.toContain('springPreEmergent');
  });

  it('report a failure to schedule', async () => {
    const schedule = () => Promise.reject(new Error('Scheduling failed'));

    await renderWithNotifier({ isPermissionGranted: true, schedule });

    expect(await screen.findByText("Reminders couldn't be updated.")).toBeOnTheScreen();
  });

  it("open the task's month when tapped", async () => {
    const app = await renderWithNotifier({ isPermissionGranted: true });
    await act(async () => app.navigation.navigate('About'));

    await act(async () => app.services.notifier.pressReminder('autumnFeed'));

    expect(screen.getByRole('tab', { name: 'September' })).toBeSelected();
  });
});
