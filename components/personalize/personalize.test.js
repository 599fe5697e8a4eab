import { fireEvent, screen } from '@testing-library/react-native';

import { buildScan } from '../../test/buildScan';
import { PICKED_PHOTO, PREPARED_PHOTO } from '../../test/createTestServices';
import { buildPremiumEntitlement } from '../../test/factories';
import { FakeServer } from '../../test/FakeServer';
import { advanceTime, press, renderApp } from '../../test/renderApp';
import { PersonalizeChip } from './PersonalizeChip';

const DIG_TASK = {
  title: 'Dig out dandelions',
  category: 'weedControl',
  month: 5,
  notes: 'Lift the taproot.',
  reason: 'They grow by the path.',
  treatment: null,
  nitrogenGramsPerM2: null,
};
const EDGE_TASK = { ...DIG_TASK, title: 'Edge the path', category: 'other', reason: 'It is worn.' };
const WINTER_FEED = { ...EDGE_TASK, title: 'Feed in winter', month: 1, treatment: 'nitrogen' };

function renderPersonalize({ planTasks = [DIG_TASK, EDGE_TASK], data, ...options } = {}) {
  const server = new FakeServer();
  server.respond('/plan', { tasks: planTasks });
  const entitlement = buildPremiumEntitlement();
  return renderApp({
    route: ['Personalize'],
    data: { entitlement: { entitlement }, ...data },
    server,
    ...options,
  });
}

const getNotesField = () => screen.getByLabelText('What should the plan know?');

async function submitNotes(app, notes = 'Weeds by the path') {
  fireEvent.changeText(getNotesField(), notes);
  await press(app, 'Suggest tasks');
}

async function addPhoto(app) {
  await press(app, 'Add a photo');
  await press(app, 'Choose from library');
}

function listPersonalizedTitles(app) {
  const { tasks } = app.stores.tasks.getState();
  return tasks.filter(({ source }) => source === 'personalized').map(({ title }) => title);
}

describe('for a free user', () => {
  it('is locked', async () => {
    await renderApp({ route: ['Personalize'] });

    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Suggest tasks' })).toBeNull();
  });

  it('opens the paywall from its chip', async () => {
    const app = await renderApp({ children: <PersonalizeChip /> });

    await press(app, 'Personalize');

    expect(app.stores.overlays.getState().paywall.reason).toBe('personalize');
  });
});

describe('the form', () => {
  it('sends the notes, the photos and the saved scans', async () => {
    const app = await renderPersonalize({ data: { scans: [buildScan('weed')] } });
    await addPhoto(app);

    await submitNotes(app, ' Shade ');

    const form = app.services.server.requests.find(({ url }) => url === '/plan').data;
    expect(form.get('notes')).toBe('Shade');
    expect(form.getAll('images')).toHaveLength(1);
    expect(JSON.parse(form.get('scans'))).toMatchObject([
      { type: 'weed', scannedOn: '2027-04-15' },
    ]);
  });

  it('takes at most three photos', async () => {
    const app = await renderPersonalize();

    await addPhoto(app);
    await addPhoto(app);
    await addPhoto(app);

    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
  });

  it('deletes the picked original of a photo', async () => {
    const app = await renderPersonalize();

    await addPhoto(app);

    expect(app.services.photoFiles.deleteTemporaryPhoto).toHaveBeenCalledWith(PICKED_PHOTO.uri);
  });

  it('deletes its photos when the screen closes', async () => {
    const app = await renderPersonalize();
    await addPhoto(app);

    await screen.unmountAsync();

    expect(app.services.photoFiles.deleteTemporaryPhoto).toHaveBeenCalledWith(PREPARED_PHOTO.uri);
  });

  it('removes a photo', async () => {
    const app = await renderPersonalize();
    await addPhoto(app);

    await press(app, 'Remove photo 1');

    expect(screen.queryByRole('button', { name: 'Remove photo 1' })).toBeNull();
  });

  it.each([
    ['empty', ' ', 'Write a note or add a photo first.'],
    ['overlong', 'a'.repeat(2001), 'Shorten your notes to 2,000 characters.'],
  ])('refuses %s notes', async (_description, notes, expectedMessage) => {
    const app = await renderPersonalize();

    await submitNotes(app, notes);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderPersonalize({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Suggest tasks' })).toBeDisabled();
  });

  it('keeps the notes after a failure and offers Retry', async () => {
    const app = await renderPersonalize();
    app.services.server.respondWithError('/plan', 503, 'upstreamUnavailable');

    await submitNotes(app, 'Shade');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getNotesField()).toHaveDisplayValue('Shade');
  });

  it('opens the paywall when the daily limit of the server is reached', async () => {
    const app = await renderPersonalize();
    app.services.server.respondWithError('/plan', 429, 'dailyLimitReached');

    await submitNotes(app);

    expect(app.stores.overlays.getState().paywall.reason).toBe('dailyLimit');
  });

  it('drops the answer to a cancelled request', async () => {
    const app = await renderPersonalize();
    const response = { data: { tasks: [DIG_TASK] } };
    app.services.server.handle(
      '/plan',
      () => new Promise((resolve) => setTimeout(resolve, 9000, response)),
    );
    await submitNotes(app, 'Shade');

    await press(app, 'Cancel');
    await advanceTime(9000);

    expect(screen.getByRole('button', { name: 'Suggest tasks' })).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('gives the reason for each proposal', async () => {
    const app = await renderPersonalize();

    await submitNotes(app);

    expect(await screen.findByText('They grow by the path.')).toBeOnTheScreen();
  });

  it('adds the selected tasks and opens the schedule', async () => {
    const app = await renderPersonalize();
    await submitNotes(app);

    await press(app, /Edge the path/, 'checkbox');
    await press(app, 'Add 1 task');

    expect(listPersonalizedTitles(app)).toEqual(['Dig out dandelions']);
    expect(app.navigation.getCurrentRoute().name).toBe('Schedule');
  });

  it('leaves a conflicting proposal unselected and says why', async () => {
    const app = await renderPersonalize({ planTasks: [WINTER_FEED] });

    await submitNotes(app);

    expect(await screen.findByRole('checkbox', { name: /Feed in winter/ })).not.toBeChecked();
    expect(screen.getByText(/dormant in January/)).toBeOnTheScreen();
  });

  it('says when there is nothing new', async () => {
    const app = await renderPersonalize({ planTasks: [] });

    await submitNotes(app);

    expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
  });
});

it('keeps accepted tasks and locks again when Premium expires', async () => {
  const app = await renderPersonalize();
  await submitNotes(app);
  await press(app, 'Add 2 tasks');
  screen.unmount();

  const now = new Date(2028, 5, 1);
  const laterApp = await renderApp({ services: app.services, now, route: ['Personalize'] });

  expect(listPersonalizedTitles(laterApp)).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
});
