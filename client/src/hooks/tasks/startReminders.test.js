import { waitFor } from '@testing-library/react-native';
import { createFakeNotifications } from '../../../../dev/app/createFakeNotifications.js';
import { createDatabaseWithItem } from '../../../test/databaseFixtures.js';
import { WEEKLY_TASK } from '../../../test/taskSteps.js';
import { addItem } from '../../database/items/addItems.js';
import { checkItem } from '../../database/items/checkItems.js';
import { deleteItem, updateItem } from '../../database/items/items.js';
import { deleteList } from '../../database/lists/lists.js';
import { useReminderStore } from '../../store/useReminderStore.js';
import { startReminders } from './startReminders.js';

let stopReminders;

afterEach(() => stopReminders());

async function startWithTask({ task = WEEKLY_TASK, isGranted = true, willAllow } = {}) {
  const context = await createDatabaseWithItem(task, { name: 'Home', type: 'tasks' });
  const notifications = createFakeNotifications({ willAllow });
  notifications.permission.granted = isGranted;
  const appState = {
    subscribe(listener) {
      appState.emit = listener;
      return () => {};
    },
  };
  useReminderStore.setState({ isAllowed: null });
  const services = { database: context.database, notifications, appState };
  stopReminders = startReminders(services, { channelName: 'Reminders' });
  await waitFor(() => expect(useReminderStore.getState().isAllowed).toBe(isGranted));
  const expectReminders = (expected) =>
    waitFor(() => expect(notifications.reminders).toMatchObject(expected));
  return { ...context, notifications, appState, expectReminders };
}

test('schedules a task with its name and its list', async () => {
  const { list, expectReminders } = await startWithTask();

  await expectReminders([{ title: 'Bins', body: 'Home', listId: list.id, dueTime: '19:00' }]);
});

test.each([
  [
    'an edit',
    ({ database, item }) => updateItem(database, item.id, { dueTime: '20:30' }),
    [{ dueTime: '20:30' }],
  ],
  ['a check', ({ database, item }) => checkItem(database, item.id), [{ dueDate: '2027-01-18' }]],
  ['a deletion', ({ database, item }) => deleteItem(database, item.id), []],
  ["the list's deletion", ({ database, list }) => deleteList(database, list.id), []],
])('follows %s', async (title, applyChange, expected) => {
  const context = await startWithTask();

  await applyChange(context);

  await context.expectReminders(expected);
});

test('replaces a reminder on foreground after a change of time zone', async () => {
  const { notifications, appState, expectReminders } = await startWithTask();

  notifications.timeZone = 'Asia/Tokyo';
  appState.emit('active');

  await expectReminders([{ id: expect.stringContaining('Asia/Tokyo'), dueTime: '19:00' }]);
});

describe('the permission', () => {
  const options = { task: { name: 'Bins', dueDate: '2027-01-12' }, isGranted: false };

  test('is not requested at launch', async () => {
    const { notifications } = await startWithTask({ isGranted: false });

    expect(notifications.requestCount).toBe(0);
  });

  test('is requested when the first time is set', async () => {
    const { database, item, expectReminders } = await startWithTask(options);

    await updateItem(database, item.id, { dueTime: '08:00' });

    await expectReminders([{ dueTime: '08:00' }]);
  });

  test('is not requested again after a refusal', async () => {
    const { database, list, item, notifications } = await startWithTask({
      ...options,
      willAllow: false,
    });
    await updateItem(database, item.id, { dueTime: '08:00' });
    await waitFor(() => expect(useReminderStore.getState().canAskAgain).toBe(false));
    useReminderStore.setState({ isAllowed: null });

    await addItem(database, list.id, WEEKLY_TASK);

    await waitFor(() => expect(useReminderStore.getState().isAllowed).toBe(false));
    expect(notifications.requestCount).toBe(1);
  });
});
