import { getRequestLimitResetTime } from './requestLimit';

it('resets at the next UTC midnight, whatever the local date', () => {
  const resetTime = getRequestLimitResetTime(new Date('2027-12-31T20:30:00-08:00'));

  expect(resetTime.toISOString()).toBe('2028-01-02T00:00:00.000Z');
});
