import { addItem } from '../src/database/items/addItems.js';
import { createList } from '../src/database/lists/lists.js';
import { selectRecordsByIds } from '../src/database/core/recordTables.js';
import { createSqliteConnection } from './createSqliteConnection.js';
import { createTestDatabase } from './createTestDatabase.js';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** Noon in the local time zone, so that a few hours later is the same calendar day. */
export const START_TIME = new Date(2027, 0, 11, 12).getTime();

export function createTestList(database, fields = {}) {
  const defaults = { name: 'Groceries', type: 'shopping', currency: 'USD' };
  return createList(database, { ...defaults, ...fields }, { isPro: true });
}

/** Returns an empty database whose time is `clock.now`, which the test advances. */
export async function createDatabaseWithClock() {
  const clock = { now: START_TIME };
  const connection = createSqliteConnection();
  const database = await createTestDatabase({ connection, getNow: () => clock.now });
  return { database, connection, clock };
}

export async function createDatabaseWithList(listFields) {
  const context = await createDatabaseWithClock();
  return { ...context, list: await createTestList(context.database, listFields) };
}

export async function createDatabaseWithItem(entry = {}, listFields = {}) {
  const context = await createDatabaseWithList(listFields);
  const { item } = await addItem(context.database, context.list.id, { name: 'Milk', ...entry });
  return { ...context, item };
}

/** Returns the stored record, also while its deletion can be undone. */
export async function getRecord(database, type, id) {
  const [record] = await database.read((reader) => selectRecordsByIds(reader, type, [id]));
  return record ?? null;
}

export function listTombstones(database) {
  return database.read((reader) =>
    reader.getAll('SELECT type, id, scopeId, isPending FROM tombstones'),
  );
}

/** Makes the user a guest of the list, as sync does after joining. */
export function markAsJoined(database, listId) {
  return database.write((transaction) =>
    transaction.modifyTable('lists', `UPDATE lists SET role = 'guest' WHERE id = ?`, [listId]),
  );
}

/** Returns the AI jobs, newest first. */
export function listAiJobs(database) {
  return database.read((reader) => reader.getAll('SELECT * FROM ai_jobs ORDER BY rowid DESC'));
}
