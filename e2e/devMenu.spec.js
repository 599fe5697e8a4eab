import { COLUMBUS } from '../test/factories';
import { expect, openApp, press, test } from './support/app';

test('the dev entry says that results are canned', async ({ page }) => {
  await openApp(page);

  await expect(page.getByRole('button', { name: 'Dev menu' })).toHaveText('Canned results');
});

test('a weather scenario replaces the cached forecast at once', async ({ page }) => {
  await openApp(page, { profile: COLUMBUS });
  await expect(page.getByText(/frost/i).first()).toBeVisible();

  await press(page, 'Dev menu');
  await press(page, 'notCovered', 'radio');

  await expect(page.getByText('Forecast unavailable for this location')).toBeVisible();
});
