import { buildPremiumEntitlement, COLUMBUS } from '../test/factories';
import { expect, openApp, press, test } from './support/app';

async function openSettings(page, data) {
  await openApp(page, data);
  await press(page, 'Settings');
}

const listDataFileNames = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('.json')));

test('acceptance 9: imperial units show mowing height and watering in inches', async ({ page }) => {
  await openSettings(page);

  await press(page, /^Units/);
  await press(page, /^Imperial/, 'radio');
  await press(page, 'Done');
  await press(page, 'Back');

  await press(page, 'Schedule', 'tab');
  await press(page, /^May/, 'tab');
  await expect(page.getByText('Mow at 3–4 in').last()).toBeVisible();
  await press(page, 'Watering', 'tab');
  await expect(page.getByRole('button', { name: /Medium.*0\.5 in/ })).toBeVisible();
});

test('a location in the other hemisphere updates the seasons and offers a new plan', async ({
  page,
}) => {
  await openSettings(page, { profile: COLUMBUS });

  await press(page, /^Location/);
  await page.getByRole('textbox', { name: 'Search by town or postcode' }).fill('sao paulo');
  await page
    .getByRole('button', { name: /^São Paulo/ })
    .first()
    .click();
  await expect(page.getByRole('radio', { name: 'Hot and humid' })).toBeChecked();
  await press(page, 'Done');

  await expect(page.getByRole('button', { name: 'Climate Hot and humid' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Hemisphere Southern' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Regenerate plan' })).toBeInViewport();
});

test('deleting all data returns to onboarding and keeps only the subscription', async ({
  page,
}) => {
  const entitlement = buildPremiumEntitlement({ expiresAt: '2999-01-01T00:00:00.000Z' });
  await openSettings(page, { profile: COLUMBUS, entitlement: { entitlement } });

  await press(page, 'Delete all data');
  await press(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await listDataFileNames(page)).toEqual(['entitlement.json']);
  expect(await page.evaluate(() => localStorage.getItem('entitlement.json'))).toContain(
    '"premium":true',
  );
});
