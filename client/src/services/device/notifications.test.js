import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date', YEARLY: 'yearly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNextTriggerDateAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const HOUR_MS = 60 * 60 * 1000;
const REMINDER = {
  id: 'new',
  title: 'Bins',
  body: 'Home',
  listId: 'home',
  dueDate: '2027-03-14',
  dueTime: '19:00',
};
const DUE_TIME = new Date(2027, 2, 14, 19).getTime();

async function scheduleReminder(pendingIds = []) {
  const requests = pendingIds.map((identifier) => ({ identifier }));
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(requests);
  await createNotifications().replaceReminders([REMINDER]);
  return Notifications.scheduleNotificationAsync.mock.lastCall?.[0].trigger;
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('cancels a notification that is no longer a reminder', async () => {
  await scheduleReminder(['old', 'new']);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['old']]);
});

test('does not schedule a pending reminder again', async () => {
  expect(await scheduleReminder(['new'])).toBeUndefined();
});

test('schedules by the clock on iOS', async () => {
  const expected = { type: 'calendar', year: 2027, month: 3, day: 14, hour: 19, minute: 0 };

  expect(await scheduleReminder()).toEqual(expected);
});

test.each([
  ["the system's instant after a change of time zone", 5 * HOUR_MS, 5 * HOUR_MS],
  ['its own instant for a date more than a year away', -365 * 24 * HOUR_MS, 0],
])('on Android takes %s', async (title, systemOffsetMs, expectedOffsetMs) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getNextTriggerDateAsync.mockResolvedValue(DUE_TIME + systemOffsetMs);

  expect((await scheduleReminder()).date).toBe(DUE_TIME + expectedOffsetMs);
});

test('does not reject when Android refuses the channel', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('no channel provider'));

  await expect(createNotifications().createChannel('Reminders')).resolves.toBeUndefined();
});

test('reports the tap that launched the app', () => {
  const notification = { request: { content: { data: { listId: 'home' } } } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('home');
});
