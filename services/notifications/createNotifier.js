import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'task-reminders';

/**
 * @typedef {object} Reminder
 * @property {string} id The task's id.
 * @property {string} title
 * @property {string} body
 * @property {number} month The month that a tap opens.
 * @property {string} remindAt ISO instant.
 */

function toReminder({ identifier, content }) {
  return { id: identifier, title: content.title, body: content.body, ...content.data };
}

/** Local notifications for task reminders. */
export function createNotifier() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Creates or renames the channel that Android needs before it shows anything. */
    async setChannelName(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },

    async hasPermission() {
      return (await Notifications.getPermissionsAsync()).granted;
    },

    async requestPermission() {
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    /** Replaces a scheduled reminder that has the same id. */
    async schedule({ id, title, body, month, remindAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { month, remindAt }, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(remindAt),
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
    },

    async listScheduled() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(toReminder);
    },

    /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
    subscribeToPresses(listener) {
      const handleResponse = (response) => {
        Notifications.clearLastNotificationResponse();
        listener(toReminder(response.notification.request));
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
