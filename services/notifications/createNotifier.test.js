import * as Notifications from 'expo-notifications';

import { createNotifier } from './createNotifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const REMINDER = {
  id: 'springFeed',
  title: 'Spring feed',
  body: '10–31 May',
  month: 5,
  remindAt: '2026-05-10T09:00:00.000Z',
};

async function scheduleReminder(notifier) {
  await notifier.schedule(REMINDER);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

describe('createNotifier', () => {
  it('schedules a reminder for its instant', async () => {
    const request = await scheduleReminder(createNotifier());

    expect(request.trigger).toMatchObject({ type: 'date', date: new Date(REMINDER.remindAt) });
  });

  it('reads back the reminder that it scheduled', async () => {
    const notifier = createNotifier();
    const request = await scheduleReminder(notifier);
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

    expect(await notifier.listScheduled()).toEqual([REMINDER]);
  });

  it('reports the tap that launched the app', async () => {
    const notifier = createNotifier();
    const request = await scheduleReminder(notifier);
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
    const listener = jest.fn();

    notifier.subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledWith(REMINDER);
  });
});
