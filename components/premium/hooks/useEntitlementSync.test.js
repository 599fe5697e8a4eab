import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { FakeBilling } from '../../../dev/FakeBilling';
import { NO_SUBSCRIPTION } from '../../../domain/premium/entitlement';
import { buildPremiumEntitlement, TEST_NOW } from '../../../test/factories';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { PlanSection } from '../PlanSection';

const EXPIRING_ENTITLEMENT = buildPremiumEntitlement({
  expiresAt: addMinutes(TEST_NOW, 2).toISOString(),
});

function renderPlan(billing, entitlement) {
  const data = entitlement && { entitlement: { entitlement } };
  return renderApp({ billing, data, children: <PlanSection /> });
}

it('finds an existing subscription at launch', async () => {
  await renderPlan(new FakeBilling({ subscription: buildPremiumEntitlement() }));

  expect(screen.getByText('Sward Premium')).toBeOnTheScreen();
});

it('reverts to free at launch when the store reports no subscription', async () => {
  await renderPlan(new FakeBilling(), buildPremiumEntitlement());

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('checks again after a day', async () => {
  const billing = new FakeBilling({ subscription: buildPremiumEntitlement() });
  await renderPlan(billing);
  billing.expireSubscription();

  jest.setSystemTime(TEST_NOW.getTime() + millisecondsInDay);
  await advanceTime(millisecondsInMinute);

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('keeps Premium while the store is unreachable', async () => {
  await renderPlan(new FakeBilling({ scenario: 'unavailable' }), EXPIRING_ENTITLEMENT);

  expect(screen.getByText('Sward Premium')).toBeOnTheScreen();
});

it('reverts to free at expiresAt while the store is unreachable', async () => {
  await renderPlan(new FakeBilling({ scenario: 'unavailable' }), EXPIRING_ENTITLEMENT);

  await advanceTime(2 * millisecondsInMinute);

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('stays Premium past expiresAt when the store has renewed', async () => {
  const billing = new FakeBilling({ subscription: EXPIRING_ENTITLEMENT });
  await renderPlan(billing);
  await billing.purchase('yearly');

  await advanceTime(2 * millisecondsInMinute);

  expect(screen.getByText('Sward Premium')).toBeOnTheScreen();
});

it('ignores a check that started before a purchase', async () => {
  const billing = new FakeBilling();
  billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, NO_SUBSCRIPTION));
  const app = await renderPlan(billing);

  await act(() => app.stores.entitlement.getState().purchasePlan('weekly'));
  await advanceTime(1000);

  expect(screen.getByText('Sward Premium')).toBeOnTheScreen();
});
