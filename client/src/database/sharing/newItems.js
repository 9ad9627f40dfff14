// An item is new until this device has shown it. Its creation time cannot tell, because it may
// arrive long after that.

import { readSetting } from '../core/settings.js';

const NEW_ITEMS_SQL = `
  FROM items INDEXED BY items_by_author
  WHERE listId IN (SELECT listId FROM shared_lists) AND addedBy IS NOT NULL AND addedBy IS NOT ?
    AND checkedAt IS NULL AND deletedAt IS NULL AND id NOT IN (SELECT itemId FROM seen_items)`;

/** Returns how many open products other members have added unseen, by list id. */
export function countNewItems(database) {
  return database.read(async (reader) => {
    const rows = await reader.getAll(
      `SELECT listId, COUNT(DISTINCT normalizedName) AS itemCount ${NEW_ITEMS_SQL} GROUP BY listId`,
      [await readSetting(reader, 'dataAccountId')],
    );
    return Object.fromEntries(rows.map(({ listId, itemCount }) => [listId, itemCount]));
  });
}

/** Marks the new items of a list as seen, and returns their ids. */
export function markItemsSeen(database, listId) {
  return database.write(async (transaction) => {
    const rows = await transaction.getAll(`SELECT id ${NEW_ITEMS_SQL} AND listId = ?`, [
      await readSetting(transaction, 'dataAccountId'),
      listId,
    ]);
    const itemIds = rows.map(({ id }) => id);
    await transaction.modifyTable(
      'seen_items',
      'DELETE FROM seen_items WHERE itemId NOT IN (SELECT id FROM items)',
    );
    await transaction.modifyTable(
      'seen_items',
      'INSERT INTO seen_items (itemId) SELECT value FROM json_each(?)',
      [JSON.stringify(itemIds)],
    );
    return itemIds;
  });
}
