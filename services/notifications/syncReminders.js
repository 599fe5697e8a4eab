const REMINDER_FIELDS = ['id', 'title', 'body', 'month', 'remindAt'];

function includesReminder(reminders, reminder) {
  return reminders.some((other) =>
    REMINDER_FIELDS.every((field) => other[field] === reminder[field]),
  );
}

/** Makes the notifier's scheduled reminders equal to `reminders`. */
export async function syncReminders(notifier, reminders) {
  const scheduledReminders = await notifier.listScheduled();
  const obsoleteReminders = scheduledReminders.filter((item) => !includesReminder(reminders, item));
  const newReminders = reminders.filter((item) => !includesReminder(scheduledReminders, item));
  // Cancelling first keeps the total within the system's limit.
  await Promise.all(obsoleteReminders.map(({ id }) => notifier.cancel(id)));
  await Promise.all(newReminders.map((reminder) => notifier.schedule(reminder)));
}
