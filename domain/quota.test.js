import { getRemainingQuota } from './quota';

const usage = { dayKey: '2027-04-15', scansUsed: 2, messagesUsed: 1 };

it('subtracts what was used today', () => {
  expect(getRemainingQuota(usage, '2027-04-15')).toEqual({
    remainingScans: 0,
    remainingMessages: 2,
  });
});

it('restores 2 scans and 3 messages on another day', () => {
  expect(getRemainingQuota(usage, '2027-04-16')).toEqual({
    remainingScans: 2,
    remainingMessages: 3,
  });
});
