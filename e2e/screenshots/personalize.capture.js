import { addMinutes } from 'date-fns/addMinutes';

import { buildScan } from '../../test/buildScan';
import { buildPremiumEntitlement } from '../../test/factories';
import { choosePhoto, press, setScenarios, test } from '../support/app';
import { createLawnPhoto } from '../support/photos';
import { captureScreen, openApp, translate } from './capture';

const SEEDING_TASK = {
  title: 'Sow the worn path',
  category: 'seeding',
  month: 4,
  notes: 'Rake the soil, sow and keep it damp.',
  reason: 'Your notes mention a path worn by the dog.',
  treatment: 'seeding',
  nitrogenGramsPerM2: null,
};

async function openPersonalize(page, expiresAt = new Date(2999, 0, 1)) {
  const entitlement = buildPremiumEntitlement({ expiresAt: expiresAt.toISOString() });
  await openApp(page, { entitlement: { entitlement }, scans: [buildScan('weed')] });
  await press(page, translate('tabs.schedule'), 'tab');
  await press(page, translate('personalize.title'));
}

test('form, then preview', async ({ page }) => {
  await openPersonalize(page);
  await captureScreen(page, 'personalize');
  await page.getByRole('textbox').fill('Dandelions along the path, and a dry patch by the drive.');
  await press(page, translate('personalize.addPhoto'));
  const photo = await createLawnPhoto(page, { flowerCount: 2 });
  await choosePhoto(page, photo, translate('photos.library'));
  await captureScreen(page, 'personalize-filled');
  await press(page, translate('personalize.submit'));
  await captureScreen(page, 'personalize-preview');
});

test('offline', async ({ page, context }) => {
  await openPersonalize(page);
  await context.setOffline(true);
  await captureScreen(page, 'personalize-offline');
});

test('locked after Premium expires', async ({ page }) => {
  await page.clock.install();
  await openPersonalize(page, addMinutes(new Date(), 30));
  await page.clock.fastForward('01:00:00');
  await page.getByText(translate('personalize.unlock')).waitFor();
  await captureScreen(page, 'personalize-locked');
});

for (const model of ['delayed', 'unavailable']) {
  test(`model ${model}`, async ({ page }) => {
    await setScenarios(page, { model });
    await openPersonalize(page);
    await press(page, translate('personalize.submit'));
    await captureScreen(page, `personalize-${model}`);
  });
}

for (const [name, tasks] of Object.entries({ conflict: [SEEDING_TASK], empty: [] })) {
  test(`preview ${name}`, async ({ page }) => {
    const headers = { 'access-control-allow-origin': '*' };
    await page.route('**/plan', (route) => route.fulfill({ headers, json: { tasks } }));
    await openPersonalize(page);
    await press(page, translate('personalize.submit'));
    await captureScreen(page, `personalize-${name}`);
  });
}
