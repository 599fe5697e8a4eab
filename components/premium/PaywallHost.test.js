import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeBilling } from '../../dev/FakeBilling';
import { UnavailableBilling } from '../../services/billing/UnavailableBilling';
import { buildPremiumEntitlement } from '../../test/factories';
import { advanceTime, press, renderApp } from '../../test/renderApp';

async function renderPaywall({ reason = 'scans', ...options } = {}) {
  const app = await renderApp(options);
  const onUnlocked = jest.fn();
  act(() => app.stores.overlays.getState().openPaywall({ reason, onUnlocked }));
  await advanceTime(0);
  return { ...app, onUnlocked };
}

const getEntitlement = (app) => app.stores.entitlement.getState().entitlement;

it("offers both plans at the store's prices, with the yearly plan selected", async () => {
  await renderPaywall();

  expect(screen.getByRole('radio', { name: /Yearly.*\$29\.99/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Weekly.*\$3\.99/ })).not.toBeChecked();
});

it('states the renewal terms', async () => {
  await renderPaywall();

  expect(screen.getByText(/Renews automatically/)).toBeOnTheScreen();
});

it.each([
  ['scans', /free scans/],
  ['messages', /free messages/],
  ['personalize', /notes, photos and scans/],
  ['upgrade', /as often as you need/],
])('explains the reason %s', async (reason, expectedText) => {
  await renderPaywall({ reason });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('disables Continue while the prices load', async () => {
  await renderPaywall({ billing: new FakeBilling({ scenario: 'delayed' }) });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('buys the selected plan', async () => {
  const app = await renderPaywall();

  await press(app, /Weekly/, 'radio');
  await press(app, 'Continue');

  expect(getEntitlement(app)).toMatchObject({ premium: true, plan: 'weekly' });
});

it('closes and resumes after a purchase', async () => {
  const app = await renderPaywall();

  await press(app, 'Continue');

  expect(screen.queryByText('Sward Premium')).toBeNull();
  expect(app.onUnlocked).toHaveBeenCalledTimes(1);
});

it('buys once on a double tap', async () => {
  const app = await renderPaywall();
  const purchase = jest.spyOn(app.services.billing, 'purchase');
  const button = screen.getByRole('button', { name: 'Continue' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(purchase).toHaveBeenCalledTimes(1);
});

it('grants Premium without resuming if it was closed during the purchase', async () => {
  const app = await renderPaywall();
  app.services.billing.setScenario('delayed');

  await press(app, 'Continue');
  await press(app, 'Close');
  await advanceTime(5000);

  expect(getEntitlement(app).premium).toBe(true);
  expect(app.onUnlocked).not.toHaveBeenCalled();
});

it.each([
  ['cancel', /Purchase cancelled/],
  ['fail', /didn't go through/],
  ['unavailable', /store can't be reached/],
])('stays open and explains a purchase in the %s scenario', async (scenario, expectedText) => {
  const app = await renderPaywall();
  app.services.billing.setScenario(scenario);

  await press(app, 'Continue');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(getEntitlement(app).premium).toBe(false);
});

it('resumes after restoring a subscription', async () => {
  const app = await renderPaywall();
  await app.services.billing.purchase('yearly');

  await press(app, 'Restore purchases');

  expect(app.onUnlocked).toHaveBeenCalledTimes(1);
});

it('says when there is nothing to restore', async () => {
  const app = await renderPaywall();

  await press(app, 'Restore purchases');

  expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
});

it('loads the prices on Retry once the store is reachable', async () => {
  const app = await renderPaywall({ billing: new FakeBilling({ scenario: 'unavailable' }) });
  app.services.billing.setScenario('succeed');

  await press(app, 'Retry');

  expect(await screen.findByText('$29.99')).toBeOnTheScreen();
});

it('sells nothing with UnavailableBilling', async () => {
  await renderPaywall({ billing: new UnavailableBilling() });

  expect(screen.getByText(/store can't be reached/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

it("says when the server's limit resets and that Premium does not lift it", async () => {
  await renderPaywall({ reason: 'dailyLimit' });

  expect(screen.getByText(/resets at \d+:\d\d\. Premium doesn't lift/)).toBeOnTheScreen();
});

it("offers a subscriber no plan at the server's limit", async () => {
  const billing = new FakeBilling({ subscription: buildPremiumEntitlement() });

  await renderPaywall({ reason: 'dailyLimit', billing });

  expect(screen.getByText('Daily limit reached')).toBeOnTheScreen();
  expect(screen.queryByText('$29.99')).toBeNull();
});
