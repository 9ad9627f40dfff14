/**
 * A stand-in for the phone's notifications. It keeps the pending `reminders`, and answers the
 * permission prompt with `willAllow`. `tapReminder` and the other fields are for tests.
 */
export function createFakeNotifications({ willAllow = true } = {}) {
  const tapListeners = new Set();
  const fake = {
    permission: { granted: false, canAskAgain: true },
    reminders: [],
    requestCount: 0,
    timeZone: 'Europe/London',
    tapReminder: ({ listId }) => tapListeners.forEach((listener) => listener(listId)),

    createChannel() {},
    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.requestCount += 1;
      fake.permission = { granted: willAllow, canAskAgain: false };
    },
    openSettings() {},
    getTimeZone: () => fake.timeZone,
    async replaceReminders(reminders) {
      fake.reminders = reminders;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return fake;
}
