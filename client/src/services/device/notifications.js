import { getDueInstant } from '@tallybag/common/core';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const { SchedulableTriggerInputTypes: TriggerTypes } = Notifications;

const CHANNEL_ID = 'reminders';
const MAX_ZONE_DIFFERENCE_MS = 26 * 60 * 60 * 1000;
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createTrigger(reminder) {
  const [year, month, day] = reminder.dueDate.split('-').map(Number);
  const [hour, minute] = reminder.dueTime.split(':').map(Number);
  if (Platform.OS === 'ios') {
    // Without a time zone, it follows the phone's clock even while the app is closed.
    return { type: TriggerTypes.CALENDAR, year, month, day, hour, minute };
  }
  // Hermes keeps the previous zone's offset until a restart, so Android works out the instant.
  // A yearly trigger gives it for any date within a year.
  const yearlyTrigger = { type: TriggerTypes.YEARLY, month: month - 1, day, hour, minute };
  const systemTime = await Notifications.getNextTriggerDateAsync(yearlyTrigger);
  const ownTime = getDueInstant(reminder).getTime();
  const date = Math.abs(systemTime - ownTime) <= MAX_ZONE_DIFFERENCE_MS ? systemTime : ownTime;
  return { type: TriggerTypes.DATE, date, channelId: CHANNEL_ID };
}

/** Makes `reminders` the pending notifications. One whose `id` is pending already stays as it is. */
async function replaceReminders(reminders) {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const pendingIds = requests.map(({ identifier }) => identifier);
  const staleIds = pendingIds.filter((id) => !reminders.some((reminder) => reminder.id === id));
  for (const id of staleIds) {
    await Notifications.cancelScheduledNotificationAsync(id);
  }
  for (const reminder of reminders.filter(({ id }) => !pendingIds.includes(id))) {
    const { id, title, body, listId } = reminder;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { listId } },
      trigger: await createTrigger(reminder),
    });
  }
}

/** Calls `listener(listId)` for each tapped reminder, including one that has launched the app. */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data.listId);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/**
 * Android shows the permission prompt only once the app has a channel. Without this one, as where
 * Expo Go lacks the channel provider, a reminder uses the library's fallback channel.
 */
async function createChannel(name) {
  if (Platform.OS === 'android') {
    const channel = { name, importance: Notifications.AndroidImportance.HIGH };
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel).catch((error) =>
      console.warn('notification channel creation failed', error),
    );
  }
}

/** Local notifications. A reminder is `{ id, title, body, listId, dueDate, dueTime }`. */
export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    createChannel,
    getPermission: Notifications.getPermissionsAsync,
    requestPermission: () => Notifications.requestPermissionsAsync(),
    openSettings: () => Linking.openSettings(),
    getTimeZone: () => getCalendars()[0].timeZone,
    replaceReminders,
    subscribeToTaps,
  };
}
