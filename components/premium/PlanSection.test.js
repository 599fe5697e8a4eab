import { screen } from '@testing-library/react-native';

import { FakeBilling } from '../../dev/FakeBilling';
import { SUBSCRIPTIONS_URL } from '../../services/billing/subscriptionsUrl';
import { buildPremiumEntitlement } from '../../test/factories';
import { press, renderApp } from '../../test/renderApp';
import { PlanSection } from './PlanSection';

function renderAsSubscriber() {
  const expiresAt = new Date(2028, 3, 1, 12).toISOString();
  const billing = new FakeBilling({ subscription: buildPremiumEntitlement({ expiresAt }) });
  return renderApp({ billing, children: <PlanSection /> });
}

it('opens the paywall from the free plan', async () => {
  const app = await renderApp({ children: <PlanSection /> });

  await press(app, /Free plan/);

  expect(await screen.findByText('$29.99')).toBeOnTheScreen();
});

it("shows a subscriber's plan and its end date", async () => {
  await renderAsSubscriber();

  expect(screen.getByText('Yearly plan, paid until 1 April 2028')).toBeOnTheScreen();
});

it("opens the store's subscriptions page", async () => {
  const app = await renderAsSubscriber();

  await press(app, 'Manage subscription', 'link');

  expect(app.services.device.openUrl).toHaveBeenCalledWith(SUBSCRIPTIONS_URL);
});
