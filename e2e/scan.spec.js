import { toDayKey } from '../domain/dates';
import { buildUsage, TEST_NOW } from '../test/factories';
import { dragBy, listStoredPhotoSizes, openCapture, scanPhoto } from './scanFlow';
import { expect, openApp, press, setScenarios, test } from './support/app';

const buildSpentUsage = (now) => ({
  usage: buildUsage({ dayKey: toDayKey(now), scansUsed: 2, messagesUsed: 3 }),
});

async function openPicker(page, data) {
  await openApp(page, data);
  await press(page, 'Scan');
}

test('acceptance 2: at the daily cap, a scanner opens the paywall and no camera', async ({
  page,
}) => {
  const fileChoosers = [];
  page.on('filechooser', (fileChooser) => fileChoosers.push(fileChooser));
  await openPicker(page, { usage: buildSpentUsage(new Date()) });

  await press(page, 'Grass');

  await expect(page.getByRole('dialog', { name: 'Sward Premium' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take a photo' })).toBeHidden();
  expect(fileChoosers).toEqual([]);
});

test('a purchase at the cap resumes the scan', async ({ page }) => {
  await openPicker(page, { usage: buildSpentUsage(new Date()) });
  await press(page, 'Weed');

  await press(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Take a photo' })).toBeVisible();
});

test('acceptance 3: setting the scanned grass updates the profile and offers regeneration', async ({
  page,
}) => {
  await openPicker(page, { profile: { grassType: 'bermuda' } });
  await scanPhoto(page, 'Grass');

  await press(page, 'Set as my grass type');

  await expect(page.getByText('This is your grass type')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Regenerate plan' })).toBeVisible();
  await press(page, 'Save');
  await page.reload();
  await expect(page.getByText(/Tall fescue.*240/)).toBeVisible();
  await press(page, 'Schedule', 'tab');
  await expect(page.getByText('the plan is out of date').last()).toBeVisible();
});

test('acceptance 4: a network drop shows Retry and spends no scan', async ({ page }) => {
  await openPicker(page);
  await openCapture(page, 'Grass');
  await page.route('**/scan', (route) => route.abort('connectionreset'));

  await press(page, 'Analyse photo');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('2 left today', { exact: true })).toBeVisible();
  expect(await listStoredPhotoSizes(page)).toEqual([]);
});

test('Retry succeeds once the model answers validly', async ({ page }) => {
  await setScenarios(page, { model: 'malformed' });
  await openPicker(page);
  await openCapture(page, 'Lawn health');
  await press(page, 'Analyse photo');
  await expect(page.getByText('The answer came back garbled')).toBeVisible();
  await setScenarios(page, { model: 'valid' });

  await press(page, 'Retry');

  await expect(page.getByRole('heading', { name: 'Drought stress' })).toBeVisible();
});

test('acceptance 12: the counts reset at local midnight while the app is open', async ({
  page,
}) => {
  await page.clock.install({ time: new Date(TEST_NOW).setHours(23, 30) });
  await openApp(page, { usage: buildSpentUsage(TEST_NOW) });
  await expect(page.getByText(/0 scans/)).toBeVisible();

  await page.clock.fastForward('31:00');

  await expect(page.getByText(/2 scans.*3 messages/)).toBeVisible();
});

test('a photo is resized to 1600 px on its long edge', async ({ page }) => {
  await openPicker(page);

  await scanPhoto(page, 'Soil test', { width: 2000, height: 1500 });

  expect(await listStoredPhotoSizes(page)).toEqual([{ width: 1600, height: 1200 }]);
});

test('a photo is cropped and rotated as framed', async ({ page }) => {
  await openPicker(page);
  await openCapture(page, 'Grass', { width: 1200, height: 900 });
  const frameBox = await page.getByRole('group', { name: 'Crop frame' }).boundingBox();

  const corner = page.getByRole('slider', { name: 'Top left corner' });
  await dragBy(page, corner, { x: frameBox.width / 2, y: 0 });
  await press(page, 'Rotate');
  await press(page, 'Analyse photo');

  await expect(page.getByRole('heading', { name: 'Tall fescue' })).toBeVisible();
  const [{ width, height }] = await listStoredPhotoSizes(page);
  expect(width).toBe(900);
  expect(height).toBeCloseTo(600, -2);
});

test('an unsaved result returns after a restart, and Discard deletes its photo', async ({
  page,
}) => {
  await openPicker(page);
  await scanPhoto(page, 'Weed');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Dandelion' })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect.poll(() => listStoredPhotoSizes(page)).toEqual([]);
});
