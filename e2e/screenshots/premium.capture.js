import { toDayKey } from '../../domain/dates';
import { buildPremiumEntitlement, buildUsage } from '../../test/factories';
import { press, test } from '../support/app';
import { captureScreen, openApp, translate } from './capture';

async function sendQuestion(page, data) {
  await openApp(page, data);
  await press(page, translate('tabs.assistant'), 'tab');
  await page.getByRole('textbox').last().fill('Can I mow wet grass?');
  await press(page, translate('assistant.send'));
}

async function openPaywall(page, scenario) {
  // Runs after openApp has stored its own value.
  await page.addInitScript((text) => {
    addEventListener('DOMContentLoaded', () => localStorage.setItem('fakeBilling', text));
  }, JSON.stringify({ scenario }));
  const usage = buildUsage({ dayKey: toDayKey(new Date()), messagesUsed: 3 });
  await sendQuestion(page, { usage: { usage } });
}

function respondWithRequestLimit(page) {
  return page.route('**/chat', (route) =>
    route.fulfill({
      status: 429,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'dailyLimitReached', message: 'The daily limit is reached.' },
    }),
  );
}

test('offers, then nothing to restore', async ({ page }) => {
  await openPaywall(page, 'succeed');
  await captureScreen(page, 'paywall');
  await press(page, translate('premium.restore'));
  await captureScreen(page, 'paywall-nothing-to-restore');
  await press(page, translate('common.continue'));
  await captureScreen(page, 'paywall-purchased');
});

for (const scenario of ['delayed', 'unavailable']) {
  test(`store ${scenario}`, async ({ page }) => {
    await openPaywall(page, scenario);
    await captureScreen(page, `paywall-${scenario}`);
  });
}

for (const scenario of ['cancel', 'fail']) {
  test(`purchase ${scenario}`, async ({ page }) => {
    await openPaywall(page, scenario);
    await press(page, translate('common.continue'));
    await captureScreen(page, `paywall-${scenario}`);
  });
}

test('request limit', async ({ page }) => {
  await respondWithRequestLimit(page);
  await sendQuestion(page);
  await captureScreen(page, 'paywall-request-limit');
});

test('request limit for a subscriber', async ({ page }) => {
  await respondWithRequestLimit(page);
  await sendQuestion(page, { entitlement: { entitlement: buildPremiumEntitlement() } });
  await captureScreen(page, 'paywall-request-limit-premium');
});
