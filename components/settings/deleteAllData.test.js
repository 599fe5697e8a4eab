import { screen } from '@testing-library/react-native';

import { buildPremiumEntitlement, buildUsage, COLUMBUS } from '../../test/factories';
import { FakeNotifier } from '../../test/FakeNotifier';
import { createMemoryPhotoFiles } from '../../test/memoryFiles';
import { press, renderApp } from '../../test/renderApp';

const FAILURE_MESSAGE = "Some data couldn't be deleted. Please try again.";

function openSettings(data) {
  const notifier = new FakeNotifier();
  notifier.isPermissionGranted = true;
  return renderApp({
    data: { profile: COLUMBUS, usage: { usage: buildUsage() }, ...data },
    photoFiles: createMemoryPhotoFiles(['lawn.jpg']),
    notifier,
    route: ['Settings'],
  });
}

async function deleteAllData(app) {
  await press(app, 'Delete all data');
  await press(app, 'Delete');
}

function throwOnce(service, methodName) {
  jest.spyOn(service, methodName).mockImplementationOnce(() => {
    throw new Error(`${methodName} failed.`);
  });
}

it('returns to onboarding', async () => {
  const app = await openSettings();

  await deleteAllData(app);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('removes every data file but the entitlement, unreadable ones included', async () => {
  const app = await openSettings();
  app.services.dataFiles.writeText('scans.1.json.unreadable-1', '{');

  await deleteAllData(app);

  expect(app.services.dataFiles.listFileNames()).toEqual(['entitlement.json']);
});

it('removes every photo', async () => {
  const app = await openSettings();

  await deleteAllData(app);

  expect(app.services.photoFiles.fileNames.size).toBe(0);
});

it('cancels every reminder', async () => {
  const app = await openSettings();
  expect(await app.services.notifier.listScheduled()).not.toEqual([]);

  await deleteAllData(app);

  expect(await app.services.notifier.listScheduled()).toEqual([]);
});

it('keeps a subscription while the store is unreachable', async () => {
  const app = await openSettings({ entitlement: { entitlement: buildPremiumEntitlement() } });
  jest.spyOn(app.services.billing, 'getEntitlement').mockRejectedValue(new Error('Offline.'));

  await deleteAllData(app);

  expect(app.stores.entitlement.getState().entitlement.premium).toBe(true);
});

it('deletes nothing when the user cancels', async () => {
  const app = await openSettings();

  await press(app, 'Delete all data');
  await press(app, 'Cancel');

  expect(app.services.dataFiles.hasFile('profile.json')).toBe(true);
  expect(app.services.photoFiles.fileNames.size).toBe(1);
});

it.each([
  ['notifier', 'cancel'],
  ['photoFiles', 'deleteAllPhotos'],
  ['dataFiles', 'deleteFile'],
])('reports a failure of %s.%s', async (serviceName, methodName) => {
  const app = await openSettings();
  throwOnce(app.services[serviceName], methodName);

  await deleteAllData(app);

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('finishes on a second attempt after a failure', async () => {
  const app = await openSettings();
  throwOnce(app.services.photoFiles, 'deleteAllPhotos');
  await deleteAllData(app);

  await deleteAllData(app);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
