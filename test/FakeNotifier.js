/** An in-memory notifier that records its calls. */
export class FakeNotifier {
  calls = [];
  channelName = null;
  isPermissionGranted = false;
  permissionResponse = true;
  remindersById = new Map();
  pressListeners = new Set();

  async setChannelName(name) {
    this.channelName = name;
  }

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    this.calls.push(['requestPermission']);
    this.isPermissionGranted = this.permissionResponse;
    return this.isPermissionGranted;
  }

  async schedule(reminder) {
    this.calls.push(['schedule', reminder]);
    this.remindersById.set(reminder.id, reminder);
  }

  async cancel(id) {
    this.calls.push(['cancel', id]);
    this.remindersById.delete(id);
  }

  async listScheduled() {
    return [...this.remindersById.values()];
  }

  subscribeToPresses(listener) {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  pressReminder(id) {
    this.pressListeners.forEach((listener) => listener(this.remindersById.get(id)));
  }
}
