import { FakeBilling } from './FakeBilling';

it('remembers a purchase across a restart', async () => {
  const onChange = jest.fn();
  await new FakeBilling({ onChange }).purchase('weekly');

  const restartedBilling = new FakeBilling(onChange.mock.lastCall[0]);

  expect(await restartedBilling.restore()).toMatchObject({ premium: true, plan: 'weekly' });
});

it('ends a weekly subscription after a week', async () => {
  jest.useFakeTimers({ now: new Date(2027, 3, 15) });
  const billing = new FakeBilling();
  await billing.purchase('weekly');

  jest.setSystemTime(new Date(2027, 3, 22));

  expect(await billing.getEntitlement()).toMatchObject({ premium: false });
});
