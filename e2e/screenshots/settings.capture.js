import { buildPremiumEntitlement, COLUMBUS } from '../../test/factories';
import { expect, press, test } from '../support/app';
import { captureScreen, openApp, scrollDown, translate } from './capture';

const NEW_PROFILE = {
  grassType: null,
  climateZone: null,
  soilType: 'unknown',
  areaValue: 0,
  disclaimerAccepted: false,
};

const pressKey = (page, key) => press(page, translate(key));
const findByKey = (page, role, key) => page.getByRole(role, { name: translate(key) }).first();

async function openSettings(page, data) {
  await openApp(page, data);
  await pressKey(page, 'home.settings');
}

test('onboarding', async ({ page }) => {
  await openApp(page, { profile: NEW_PROFILE });
  await expect(findByKey(page, 'button', 'onboarding.start')).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');
  await pressKey(page, 'onboarding.start');
  await captureScreen(page, 'onboarding-units');
  await pressKey(page, 'common.continue');
  await captureScreen(page, 'onboarding-location');
  await findByKey(page, 'textbox', 'location.search').fill('Sydney');
  const result = page.getByRole('button', { name: /^Sydney.*Australia$/ }).first();
  await expect(result).toBeVisible();
  await captureScreen(page, 'onboarding-location-results');
  await result.click();
  await captureScreen(page, 'onboarding-climate');
  await pressKey(page, 'common.continue');
  await captureScreen(page, 'onboarding-grass');
  await scrollDown(page, 800);
  await captureScreen(page, 'onboarding-grass-others');
  await pressKey(page, 'common.continue');
  await captureScreen(page, 'onboarding-soil');
  await pressKey(page, 'common.continue');
  await pressKey(page, 'common.continue');
  await captureScreen(page, 'onboarding-area-error');
  await findByKey(page, 'radio', 'profile.area.presets.medium').click();
  await captureScreen(page, 'onboarding-area');
  await pressKey(page, 'common.continue');
  await captureScreen(page, 'onboarding-disclaimer');
});

test('settings', async ({ page }) => {
  await openSettings(page, { profile: COLUMBUS });
  await captureScreen(page, 'settings');
  await findByKey(page, 'switch', 'settings.noHerbicides').click();
  await captureScreen(page, 'settings-regenerate');
  await scrollDown(page, 2000);
  await captureScreen(page, 'settings-end');
  await pressKey(page, 'settings.deleteAll.action');
  await captureScreen(page, 'settings-delete');
});

test('language, hemisphere and about', async ({ page }) => {
  await openSettings(page, { entitlement: { entitlement: buildPremiumEntitlement() } });
  for (const field of ['language', 'hemisphere']) {
    await findByKey(page, 'button', `profile.fields.${field}`).click();
    await captureScreen(page, `settings-${field}`);
    await pressKey(page, 'common.done');
  }
  await pressKey(page, 'about.title');
  await captureScreen(page, 'about');
  await scrollDown(page, 2000);
  await captureScreen(page, 'about-credits');
});

test('location states', async ({ page }) => {
  await openSettings(page, { profile: COLUMBUS });
  await findByKey(page, 'button', 'profile.fields.location').click();
  // Granting an empty list refuses every permission.
  await page.context().grantPermissions([]);
  await pressKey(page, 'location.useDevice');
  await expect(page.getByText(translate('location.denied'))).toBeVisible();
  await captureScreen(page, 'location-denied');

  const searchField = findByKey(page, 'textbox', 'location.search');
  await searchField.fill('Qqqqq');
  await expect(page.getByText(translate('location.noMatches'))).toBeVisible();
  await captureScreen(page, 'location-no-matches');

  await page.route('**/locations?*', (route) => route.abort());
  await searchField.fill('Leeds');
  await captureScreen(page, 'location-search-failed');
});
