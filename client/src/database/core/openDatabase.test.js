import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSqliteConnection } from '../../../test/createSqliteConnection.js';
import { createTestDatabase } from '../../../test/createTestDatabase.js';
import {
  createDatabaseWithItem,
  createTestList,
  listTombstones,
} from '../../../test/databaseFixtures.js';
import { addItem } from '../items/addItems.js';
import { deleteItem, listItems } from '../items/items.js';
import { getList } from '../lists/lists.js';
import { readServerState } from '../sync/serverState.js';
import { getSetting, setSetting, writeSetting } from './settings.js';

test('data in a file persists after closing and reopening', async ({ onTestFinished }) => {
  const directory = await mkdtemp(join(tmpdir(), 'tallybag-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'tallybag.db');
  const database = await createTestDatabase({ connection: createSqliteConnection(path) });
  const list = await createTestList(database);
  await database.close();

  const reopened = await createTestDatabase({ connection: createSqliteConnection(path) });

  expect(await getList(reopened, list.id)).toEqual(list);
});

test('a database from a newer app version is rejected', async () => {
  const connection = createSqliteConnection();
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(createTestDatabase({ connection })).rejects.toMatchObject({
    code: 'newer_database',
  });
});

test('opening without a migration keeps the pull cursor', async () => {
  const { connection } = await createDatabaseWithItem();
  await connection.execAsync(`UPDATE sync_state SET cursor = 'epoch.7'`);

  const reopened = await createTestDatabase({ connection });

  expect((await reopened.read(readServerState)).cursor).toBe('epoch.7');
});

test('a deletion interrupted by closing the app is purged at the next launch', async () => {
  const { database, connection, clock, item } = await createDatabaseWithItem();
  await deleteItem(database, item.id);

  const reopened = await createTestDatabase({ connection, getNow: () => clock.now });

  expect(await listTombstones(reopened)).toMatchObject([{ id: item.id }]);
});

test('a failed write is rolled back and notifies no subscriber', async () => {
  const database = await createTestDatabase();
  const listener = vi.fn();
  database.subscribe(listener);

  const write = database.write(async (transaction) => {
    await writeSetting(transaction, 'appearance', 'dark');
    throw new Error('disk full');
  });

  await expect(write).rejects.toThrow('disk full');
  expect(await getSetting(database, 'appearance')).toBeNull();
  expect(listener).not.toHaveBeenCalled();
});

test('overlapping writes run one after another', async () => {
  const { database, list } = await createDatabaseWithItem();

  await Promise.all([1, 2, 3].map(() => addItem(database, list.id, { name: 'Milk' })));

  expect(await listItems(database, list.id)).toMatchObject([{ quantity: 4 }]);
});

test('subscribers receive the changed tables and the origin of a write', async () => {
  const database = await createTestDatabase();
  const listener = vi.fn();
  database.subscribe(listener);

  await database.write((transaction) => writeSetting(transaction, 'a', 1), { isRemote: true });

  expect(listener.mock.calls).toEqual([[{ tables: ['settings'], isRemote: true }]]);
});

test('a write that changes nothing notifies no subscriber', async () => {
  const database = await createTestDatabase();
  await setSetting(database, 'appearance', 'dark');
  const listener = vi.fn();
  database.subscribe(listener);

  await setSetting(database, 'appearance', 'dark');

  expect(listener).not.toHaveBeenCalled();
});

test.each([[false], [0], ['dark'], [{ isPro: true }]])('a setting stores %j', async (value) => {
  const database = await createTestDatabase();

  await setSetting(database, 'key', value);

  expect(await getSetting(database, 'key')).toEqual(value);
});

test('a read does not wait for another read', async () => {
  const database = await createTestDatabase();
  const neverSettles = new Promise(() => {});
  database.read(() => neverSettles);

  expect(await getSetting(database, 'appearance')).toBeNull();
});

test('a write waits for the reads that are running', async () => {
  const database = await createTestDatabase();
  const callNames = [];
  async function readTwice(reader) {
    await reader.getFirst('SELECT 1');
    await reader.getFirst('SELECT 2');
    callNames.push('read');
  }

  await Promise.all([database.read(readTwice), database.write(() => callNames.push('write'))]);

  expect(callNames).toEqual(['read', 'write']);
});

test('a read that follows a waiting write sees its result', async () => {
  const database = await createTestDatabase();

  const [, , appearance] = await Promise.all([
    getSetting(database, 'appearance'),
    setSetting(database, 'appearance', 'dark'),
    getSetting(database, 'appearance'),
  ]);

  expect(appearance).toBe('dark');
});

test('a write runs before the reads that are waiting', async () => {
  const database = await createTestDatabase();
  const callNames = [];

  await Promise.all([
    database.write(() => callNames.push('running')),
    database.read(() => callNames.push('waiting')),
    database.write(() => callNames.push('write')),
  ]);

  expect(callNames).toEqual(['running', 'write', 'waiting']);
});
