import { FakeNotifier } from '../../test/FakeNotifier';
import { syncReminders } from './syncReminders';

const REMINDER = {
  id: 'springFeed',
  title: 'Spring feed',
  body: '10–31 May',
  month: 5,
  remindAt: '2026-05-10T09:00:00.000Z',
};

async function listCallsOfSecondSync(reminders) {
  const notifier = new FakeNotifier();
  await syncReminders(notifier, [REMINDER]);
  notifier.calls = [];
  await syncReminders(notifier, reminders);
  return notifier.calls;
}

describe('syncReminders', () => {
  it('leaves an unchanged reminder alone', async () => {
    expect(await listCallsOfSecondSync([{ ...REMINDER }])).toEqual([]);
  });

  it('cancels a reminder that is no longer listed', async () => {
    expect(await listCallsOfSecondSync([])).toEqual([['cancel', 'springFeed']]);
  });

  it('replaces a reminder whose text changed', async () => {
    const reminder = { ...REMINDER, title: 'Frühjahrsdüngung' };

    expect(await listCallsOfSecondSync([reminder])).toEqual([
      ['cancel', 'springFeed'],
      ['schedule', reminder],
    ]);
  });
});
