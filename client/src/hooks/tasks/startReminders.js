import { formatItemName } from '@tallybag/common/core';
import { Mutex } from 'async-mutex';
import { getSetting, setSetting } from '../../database/core/settings.js';
import { listReminders, REMINDER_TABLES } from '../../database/tasks/reminders.js';
import { useReminderStore } from '../../store/useReminderStore.js';

const TIME_ZONE_POLL_INTERVAL_MS = 60_000;

/** The id holds all that the notification depends on, so that any change replaces it. */
function createReminder({ list, item }, timeZone) {
  const { dueDate, dueTime } = item;
  const content = { title: formatItemName(item.name), body: list.name, listId: list.id };
  const id = [item.id, dueDate, dueTime, timeZone, content.title, content.body].join(' ');
  return { id, ...content, dueDate, dueTime };
}

/** Writing the setting afterwards starts a refill, which reads the user's answer. */
export async function requestReminderPermission({ database, notifications }) {
  await notifications.requestPermission();
  await setSetting(database, 'notificationRequestTime', Date.now());
}

/**
 * Keeps the device's pending notifications equal to the reminders in the database. Returns the
 * function that stops it.
 */
export function startReminders({ database, notifications, appState }, { channelName }) {
  const mutex = new Mutex();
  let timeZone = null;
  let reminderCount = Infinity;
  let isRefillQueued = false;
  let hasLocalChange = false;

  async function refill() {
    const isAfterLocalChange = hasLocalChange;
    isRefillQueued = false;
    hasLocalChange = false;
    timeZone = notifications.getTimeZone();
    const reminders = (await listReminders(database)).map((due) => createReminder(due, timeZone));
    const isTimeAdded = isAfterLocalChange && reminders.length > reminderCount;
    reminderCount = reminders.length;

    if (reminders.length > 0) {
      await notifications.createChannel(channelName);
    }
    if (isTimeAdded && !(await getSetting(database, 'notificationRequestTime'))) {
      await requestReminderPermission({ database, notifications });
    }
    const { granted, canAskAgain } = await notifications.getPermission();
    useReminderStore.setState({ isAllowed: granted, canAskAgain });
    await notifications.replaceReminders(granted ? reminders : []);
  }

  function queueRefill() {
    if (!isRefillQueued) {
      isRefillQueued = true;
      // The next change or foreground tries again.
      mutex.runExclusive(refill).catch((error) => console.warn('reminder refill failed', error));
    }
  }

  const unsubscribeDatabase = database.subscribe(({ tables, isRemote }) => {
    if (tables.some((table) => REMINDER_TABLES.includes(table))) {
      hasLocalChange ||= !isRemote && tables.includes('items');
      queueRefill();
    }
  });
  const unsubscribeAppState = appState.subscribe((state) => state === 'active' && queueRefill());
  const timer = setInterval(
    () => notifications.getTimeZone() !== timeZone && queueRefill(),
    TIME_ZONE_POLL_INTERVAL_MS,
  );
  queueRefill();

  return function stopReminders() {
    unsubscribeDatabase();
    unsubscribeAppState();
    clearInterval(timer);
  };
}
