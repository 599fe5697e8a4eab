import { COLUMBUS } from '../test/factories';
import { expect, openApp, setScenarios, test } from './support/app';

test('acceptance check 8: a forecast minimum of −2 °C shows a frost warning on Home', async ({
  page,
}) => {
  await openApp(page, { profile: COLUMBUS });

  await expect(page.getByText('−2°', { exact: true })).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'Frost expected' })).toBeVisible();
});

test('a location outside coverage has no forecast', async ({ page }) => {
  await setScenarios(page, { weather: 'notCovered' });

  await openApp(page, { profile: COLUMBUS });

  await expect(page.getByText('Forecast unavailable for this location')).toBeVisible();
});

test('an official alert appears on Home', async ({ page }) => {
  await setScenarios(page, { weather: 'alert' });

  await openApp(page, { profile: COLUMBUS });

  await expect(page.getByRole('alert').filter({ hasText: 'Wind Advisory' })).toBeVisible();
});

test('the cached forecast is marked stale when 13 hours pass without a refresh', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, { profile: COLUMBUS });
  await expect(page.getByText('Just updated')).toBeVisible();
  await setScenarios(page, { weather: 'unavailable' });

  await page.clock.fastForward('13:01:00');

  await expect(page.getByText('Out of date')).toBeVisible();
  await expect(page.getByText('13 hours ago')).toBeVisible();
});
