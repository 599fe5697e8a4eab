import { expect, openApp, press, test } from './support/app';

const FRESH_INSTALL = { profile: null };

async function openLocationStep(page) {
  await openApp(page, FRESH_INSTALL);
  await press(page, 'Get started');
  await press(page, 'Continue');
}

async function continueTo(page, heading) {
  await press(page, 'Continue');
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
}

async function finishFromGrassStep(page, areaText) {
  await continueTo(page, 'What is your soil like?');
  await continueTo(page, 'How big is your lawn?');
  await page.getByRole('textbox', { name: 'Lawn size' }).fill(areaText);
  await continueTo(page, 'Before you start');
  await press(page, 'I understand');
}

test('acceptance 1: onboarding without a location leads to Home with the free quota', async ({
  page,
}) => {
  await openLocationStep(page);

  await press(page, 'Skip for now');
  await continueTo(page, 'Which grass do you have?');
  await finishFromGrassStep(page, '240');

  await expect(page.getByText('Forecast unavailable for this location')).toBeVisible();
  await expect(page.getByText('2 scans and 3 messages left today')).toBeVisible();
});

test('a searched location sets the climate, the grass names and the forecast', async ({ page }) => {
  await openLocationStep(page);

  await page.getByRole('textbox', { name: 'Search by town or postcode' }).fill(' sydney ');
  await press(page, /^Sydney,.* Australia$/);
  await expect(page.getByRole('radio', { name: 'Hot and humid' })).toBeChecked();
  await continueTo(page, 'Which grass do you have?');
  await press(page, /^Buffalo/, 'radio');
  await finishFromGrassStep(page, '1,200');

  await expect(page.getByText('Buffalo · 1,200 m² · Sydney')).toBeVisible();
  await expect(page.getByText(/^Frost/).first()).toBeVisible();
});

test.describe('with location permission', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 51.0447, longitude: -114.0719 },
  });

  test("the device's position suggests its own climate, not its region's", async ({ page }) => {
    await openLocationStep(page);

    await press(page, 'Use my location');

    await expect(page.getByRole('radio', { name: 'Freezing winters' })).toBeChecked();
  });
});

test('a double tap on Continue advances one step', async ({ page }) => {
  await openApp(page, FRESH_INSTALL);
  await press(page, 'Get started');

  await page.getByRole('button', { name: 'Continue' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Where is your lawn?' })).toBeVisible();
});

test('a double tap on the last Continue does not accept the disclaimer', async ({ page }) => {
  await openLocationStep(page);
  await press(page, 'Skip for now');
  await continueTo(page, 'Which grass do you have?');
  await continueTo(page, 'What is your soil like?');
  await continueTo(page, 'How big is your lawn?');
  await page.getByRole('textbox', { name: 'Lawn size' }).fill('240');

  await page.getByRole('button', { name: 'Continue' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
});
