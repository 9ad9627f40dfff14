import { createDatabaseWithItem, createDatabaseWithList } from '../../../test/databaseFixtures.js';
import { WEEKLY_TASK } from '../../../test/taskSteps.js';
import { removeLocalData } from '../account/accountData.js';
import { addItems } from '../items/addItems.js';
import { listReminders } from './reminders.js';

afterEach(() => vi.unstubAllEnvs());

test('only a time that is still to come gives a reminder', async () => {
  const { database, list } = await createDatabaseWithList({ type: 'tasks' });
  await addItems(database, list.id, [
    { name: 'No time', dueDate: '2027-01-12' },
    { name: 'Past', dueDate: '2027-01-11', dueTime: '11:59' },
    { name: 'Future', dueDate: '2027-01-11', dueTime: '12:01' },
  ]);

  expect(await listReminders(database)).toMatchObject([{ item: { name: 'Future' } }]);
});

test('only the nearest 64 are listed', async () => {
  const { database, list } = await createDatabaseWithList({ type: 'tasks' });
  const years = Array.from({ length: 70 }, (_, index) => 2099 - index);
  const entries = years.map((year) => ({ ...WEEKLY_TASK, dueDate: `${year}-01-01` }));
  await addItems(database, list.id, entries);

  const dates = (await listReminders(database)).map(({ item }) => item.dueDate);

  expect([dates.length, dates[0], dates[63]]).toEqual([64, '2030-01-01', '2093-01-01']);
});

test('a list that shows no dates gives no reminder', async () => {
  const { database } = await createDatabaseWithItem(WEEKLY_TASK, { type: 'shopping' });

  expect(await listReminders(database)).toEqual([]);
});

test('a reminder keeps its time of day in another time zone', async () => {
  const task = { ...WEEKLY_TASK, dueDate: '2027-01-20' };
  const { database } = await createDatabaseWithItem(task, { type: 'tasks' });

  vi.stubEnv('TZ', 'Asia/Tokyo');

  expect(await listReminders(database)).toMatchObject([{ time: Date.parse('2027-01-20T10:00Z') }]);
});

test('a sign-out that removes the lists leaves no reminder', async () => {
  const { database } = await createDatabaseWithItem(WEEKLY_TASK, { type: 'tasks' });

  await removeLocalData(database);

  expect(await listReminders(database)).toEqual([]);
});
