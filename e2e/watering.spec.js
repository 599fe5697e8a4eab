import { TEST_NOW } from '../test/factories';
import { expect, openApp, press, test } from './support/app';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: TEST_NOW });
  await openApp(page);
  await press(page, 'Watering', 'tab');
});

test('acceptance check 7: Medium and Deep against 25 mm show 37 mm and 148%', async ({ page }) => {
  await press(page, /^Medium/);
  await press(page, /^Deep/);

  await expect(page.getByText('37 mm', { exact: true })).toBeVisible();
  await expect(page.getByText('148%').last()).toBeVisible();
});

test('Home shows a logged watering after a restart', async ({ page }) => {
  await press(page, /^Medium/);

  await page.reload();

  await expect(page.getByText('12 of 25 mm this week')).toBeVisible();
});

test('the container test adds sprinkler minutes to the levels', async ({ page }) => {
  await press(page, /^Sprinkler test/);
  await page.getByLabel('Average depth').fill('7,5');
  await press(page, 'Save');

  await expect(page.getByRole('button', { name: /^Medium.*24 min/ })).toBeVisible();
});
