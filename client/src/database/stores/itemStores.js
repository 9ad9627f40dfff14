import { getListTraits, getProductKey, getStoreKey, isSameStore } from '@tallybag/common/core';

import { readPreferences, writePreference } from '../core/preferences.js';
import { JSON_ARRAY_SQL } from '../core/recordTables.js';
import { isListShared } from '../sharing/sharedHistory.js';

// With a single MAX aggregate, SQLite takes the other columns from the row that has the maximum.
const LAST_STORES_SQL = `
  SELECT normalizedName, store, MAX(completedAt) FROM purchases
  WHERE normalizedName IN ${JSON_ARRAY_SQL} AND +listId = ? AND NOT isReversed AND deletedAt IS NULL
  GROUP BY normalizedName`;

/**
 * Returns the store that `list` may recall for each of `productKeys`, in a map by key. A shared list
 * recalls only from its own purchases, since its members would read the account's other stores.
 */
export async function selectRecalledStores(reader, list, productKeys) {
  if (!getListTraits(list.type).hasStores) {
    return new Map();
  }
  if (!(await isListShared(reader, list.id))) {
    return readPreferences(reader, 'store', productKeys);
  }
  const rows = await reader.getAll(LAST_STORES_SQL, [JSON.stringify(productKeys), list.id]);
  return new Map(rows.map(({ normalizedName, store }) => [normalizedName, store]));
}

/** Remembers the stores that `entries` name. */
export async function saveEntryStores(transaction, entries) {
  for (const { normalizedName, store } of entries.filter((entry) => entry.store)) {
    await writePreference(transaction, 'store', normalizedName, store);
  }
}

/** Remembers a store, or the lack of one, that `changes` give to `row`. */
export async function saveStoreChange(transaction, row, { name = row.name, store = row.store }) {
  if (!isSameStore(store, row.store)) {
    await writePreference(transaction, 'store', getProductKey(name), store);
  }
}

/** Returns the name of the store that is remembered for each product. */
export async function listRememberedStores(database) {
  const storesByKey = await database.read((reader) => readPreferences(reader, 'store'));
  return [...storesByKey.values()];
}

/** Returns `{ storeKey, categoryOrder }` for each store that has an aisle order of its own. */
export async function listStoreAisleOrders(database) {
  const ordersByKey = await database.read((reader) => readPreferences(reader, 'storeAisleOrder'));
  return [...ordersByKey].map(([storeKey, categoryOrder]) => ({ storeKey, categoryOrder }));
}

/** With a null `categoryOrder`, the store follows each list's order again. */
export function setStoreAisleOrder(database, storeName, categoryOrder) {
  return database.write((transaction) =>
    writePreference(transaction, 'storeAisleOrder', getStoreKey(storeName), categoryOrder),
  );
}
