import { readFileSync } from 'node:fs';

import { listItems } from '../../client/src/database/items/items.js';
import { listListSummaries } from '../../client/src/database/lists/lists.js';
import { getSpending } from '../../client/src/database/spending/spending.js';
import { createSqliteConnection } from '../../client/test/createSqliteConnection.js';

/** A few minutes after the last change in the files. 1.0.0/README.md describes their content. */
export const CAPTURE_TIME = Date.parse('2025-06-17T12:10:00Z');

export const ADA = {
  accountId: '11bb7044-9221-44d5-bc4a-50fd56e68951',
  token: 'xz1s7WQ4fwKZD_2XTvXAZiORKDfFhZoRsyvkUbxVViY',
};

export const GROCERIES_ID = 'a0000000-0000-4000-8000-000000000001';
export const FARM_STALL_ID = 'a0000000-0000-4000-8000-000000000002';
export const RICE_ID = 'a0000000-0000-4000-8000-000000000050';
export const CAMPING_ID = 'b0000000-0000-4000-8000-000000000001';

/** The result of `describeLists` on Ada's phone. */
export const PHONE_LISTS = {
  Groceries: {
    open: ['Honey', 'Rice', 'Tofu'],
    checked: ['Apples', 'Eggs', 'Flour'],
    spentMinor: 789,
  },
  Camping: { open: ['Tent', 'Torch'], checked: ['Gas'], spentMinor: 600 },
  Lisbon: { open: ['Passport'], checked: ['Pastéis de nata', 'Sunscreen'], spentMinor: 1695 },
  'Mia’s party': { open: ['Balloons'], checked: ['Beer', 'Cake'], spentMinor: 2300 },
  Chores: { open: ['Bins every Tuesday 7pm'], checked: ['Pay bills'], spentMinor: 0 },
  Marché: { open: [], checked: ['Comté'], spentMinor: 623 },
};

/** The result of `getMonthTotals` on Ada's phone. */
export const PHONE_MONTH_TOTALS = {
  USD: [0, 0, 3640, 1750, 4225, 390],
  EUR: [0, 0, 0, 1695, 0, 623],
};

export function readReleasedFile(fileName) {
  return readFileSync(new URL(`./1.0.0/${fileName}`, import.meta.url), 'utf8');
}

/** Returns a connection to the database of Ada's phone, before any later migration. */
export async function createReleasedConnection() {
  const connection = createSqliteConnection();
  await connection.execAsync(readReleasedFile('deviceDatabase.sql'));
  return connection;
}

/** Returns the records of a backup as `{ [collection]: { [id]: record } }`, without timestamps. */
export function indexBackupRecords(text) {
  const collections = Object.entries(JSON.parse(text)).filter(([, value]) => Array.isArray(value));
  const indexRecords = (records) =>
    Object.fromEntries(records.map(({ updatedAt, timestamps, ...record }) => [record.id, record]));
  return Object.fromEntries(collections.map(([name, records]) => [name, indexRecords(records)]));
}

function getSortedNames(items) {
  return items.map(({ name }) => name).sort();
}

/** Returns `{ open, checked, spentMinor }` by list name, in Home order. */
export async function describeLists(database) {
  const descriptions = {};
  for (const { id, name, spentMinor } of await listListSummaries(database)) {
    const items = await listItems(database, id);
    descriptions[name] = {
      open: getSortedNames(items.filter((item) => !item.checked)),
      checked: getSortedNames(items.filter((item) => item.checked)),
      spentMinor,
    };
  }
  return descriptions;
}

/** Returns the totals of January to June 2025, by currency. */
export async function getMonthTotals(database) {
  const { currencies } = await getSpending(database, { now: CAPTURE_TIME });
  return Object.fromEntries(
    currencies.map(({ currency, months }) => [currency, months.map((month) => month.totalMinor)]),
  );
}
