import { toDayKey } from '../domain/dates';
import { buildUsage } from '../test/factories';
import { expect, openApp, press, test } from './support/app';

async function sendAtCap(page) {
  const usage = buildUsage({ dayKey: toDayKey(new Date()), messagesUsed: 3 });
  await openApp(page, { usage: { usage } });
  await press(page, 'Assistant', 'tab');
  await page.getByRole('textbox', { name: 'Ask about your lawn' }).fill('Can I mow wet grass?');
  await press(page, 'Send');
}

async function buyAtCap(page) {
  await sendAtCap(page);
  await press(page, 'Continue');
  await expect(page.getByText('Unlimited', { exact: true })).toBeVisible();
}

test('buying at the cap sends the waiting question', async ({ page }) => {
  await buyAtCap(page);

  await expect(page.getByText(/run a health scan/)).toBeVisible();
});

test('the store remembers a purchase when the stored entitlement is gone', async ({ page }) => {
  await buyAtCap(page);

  await page.evaluate(() => localStorage.removeItem('entitlement.json'));
  await page.reload();
  await press(page, 'Assistant', 'tab');

  await expect(page.getByText('Unlimited', { exact: true })).toBeVisible();
});

test('a subscription expired from the dev menu reverts to free', async ({ page }) => {
  await buyAtCap(page);

  await press(page, 'Dev menu');
  await press(page, 'Expire the subscription');

  await expect(page.getByText('0 messages left', { exact: true })).toBeVisible();
});

test('a double tap on the plan leaves the paywall open', async ({ page }) => {
  await openApp(page);
  await press(page, 'Settings');

  await page.getByRole('button', { name: /^Free plan/ }).dblclick({ delay: 50 });
  await press(page, 'Restore purchases');

  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
});
