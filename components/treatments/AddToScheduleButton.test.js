import { act, screen } from '@testing-library/react-native';

import { buildScan } from '../../test/buildScan';
import { buildTask } from '../../test/buildTask';
import { advanceTime, press, renderApp } from '../../test/renderApp';
import { AddToScheduleButton } from './AddToScheduleButton';

function renderButton(scan, { profile, tasks = [] } = {}) {
  const data = { profile, tasks: { tasks } };
  return renderApp({
    data,
    route: ['Main', { screen: 'Schedule' }],
    children: <AddToScheduleButton scan={scan} />,
  });
}

function listScanTasks(app) {
  return app.stores.tasks.getState().tasks.filter(({ source }) => source === 'scan');
}

async function acceptAll(app, buttonName = 'Add to schedule') {
  await press(app, buttonName);
  await press(app, /^Add \d+ task/);
}

function buildLimeScan(ph) {
  return buildScan('soil', { result: { ph, n: null } });
}

function buildLimeTask(applicationNumber, fields) {
  const id = `soil-scan:lime-${applicationNumber}`;
  return buildTask({ id, source: 'scan', scanId: 'soil-scan', dueDate: '2027-04-17', ...fields });
}

it('adds dated tasks and a follow-up scan for a weed', async () => {
  const app = await renderButton(buildScan('weed'));

  await acceptAll(app);

  expect(listScanTasks(app)).toMatchObject([
    { scanStep: { kind: 'removeWeed' }, dueDate: '2027-04-17', advisesHerbicide: false },
    { scanStep: { kind: 'sprayWeed' }, advisesHerbicide: true },
    { scanStep: { kind: 'followUp' }, dueDate: '2027-05-08' },
  ]);
});

it('words a task from its step', async () => {
  const app = await renderButton(buildScan('weed'));

  await acceptAll(app);

  expect(screen.getByRole('checkbox', { name: 'Remove by hand: Dandelion' })).toBeOnTheScreen();
});

it('shows an added dose in the current units', async () => {
  const app = await renderButton(buildLimeScan(5.9));
  await acceptAll(app);

  act(() => app.stores.profile.getState().updateProfile({ unitSystem: 'imperial' }));
  await advanceTime(0);

  expect(screen.getByText('17 April · 111 lb')).toBeOnTheScreen();
});

it('requests the notification permission for the reminders that it adds', async () => {
  const app = await renderButton(buildScan('weed'));

  await acceptAll(app);
  await advanceTime(0);

  expect(app.services.notifier.remindersById.has('weed-scan:removeWeed')).toBe(true);
});

it('warns about herbicides before a spray is added', async () => {
  const app = await renderButton(buildScan('weed'));

  await press(app, 'Add to schedule');

  expect(screen.getByText(/Keep children and pets/)).toBeOnTheScreen();
});

it('adds only the selected tasks', async () => {
  const app = await renderButton(buildScan('weed'));

  await press(app, 'Add to schedule');
  await press(app, /Spot-treat what is left/, 'checkbox');
  await press(app, 'Add 2 tasks');

  expect(listScanTasks(app).map(({ treatment }) => treatment)).toEqual([null, null]);
});

it.each([
  ['weed', {}],
  [
    'health',
    {
      issues: [
        {
          kind: 'moss',
          label: 'Moss',
          severity: 'low',
          treatment: 'Apply a herbicide.',
          urgent: [],
          prevention: [],
        },
      ],
    },
  ],
])('adds no herbicide from a %s scan when the owner avoids them', async (type, result) => {
  const scan = buildScan(type, {
    result,
    advisesHerbicide: true,
    herbicideTexts: ['Apply a herbicide.'],
  });
  const app = await renderButton(scan, { profile: { avoidHerbicides: true } });

  await acceptAll(app);

  expect(listScanTasks(app)).not.toHaveLength(0);
  expect(listScanTasks(app).filter((task) => task.advisesHerbicide)).toEqual([]);
});

it('puts the urgent actions and the treatment of an issue in the notes', async () => {
  const app = await renderButton(buildScan('health'));

  await acceptAll(app);

  expect(listScanTasks(app)[0]).toMatchObject({
    scanStep: { name: 'Drought stress' },
    category: 'watering',
    notes: 'Water the dry patch within two days.\nWater deeply in the early morning.',
  });
});

it('is absent for a healthy lawn', async () => {
  await renderButton(buildScan('health', { result: { issues: [] } }));

  expect(screen.queryByRole('button', { name: 'Add to schedule' })).toBeNull();
});

it('replaces the unfinished tasks of a corrected soil test', async () => {
  const tasks = [buildLimeTask(1), buildLimeTask(2)];
  const app = await renderButton(buildLimeScan(5.9), { tasks });

  await acceptAll(app, 'Update schedule');

  expect(listScanTasks(app)).toMatchObject([{ amendment: { productId: 'lime', gramsPerM2: 210 } }]);
});

it('does not offer a completed application again', async () => {
  const tasks = [buildLimeTask(1, { completedAt: '2027-04-14T12:00:00.000Z' })];
  const app = await renderButton(buildLimeScan(5.6), { tasks });

  await press(app, 'Add to schedule');

  expect(screen.queryByRole('checkbox', { name: /1 of 2/ })).toBeNull();
  expect(screen.getByRole('checkbox', { name: /2 of 2/ })).toBeOnTheScreen();
});

it('offers to delete tasks that a correction made unnecessary', async () => {
  const app = await renderButton(buildLimeScan(6.5), { tasks: [buildLimeTask(1)] });

  await press(app, 'Delete');

  expect(listScanTasks(app)).toEqual([]);
});
