import { getProductKey } from '@tallybag/common';

import { findCategoryChoice } from '../categories/itemCategories.js';
import { readPreferences } from '../core/preferences.js';
import { JSON_ARRAY_SQL } from '../core/recordTables.js';

const LAST_PURCHASE_TIMES_SQL = `
  SELECT normalizedName, MAX(completedAt) AS completedAt FROM purchases
  WHERE normalizedName IN ${JSON_ARRAY_SQL} AND NOT isReversed AND deletedAt IS NULL
  GROUP BY normalizedName`;

/**
 * Returns `entries` with each product's `lastBoughtAt`, or null, and with the category that the
 * user chose for it, which takes precedence on insertion.
 */
export function applyProductFacts(database, entries) {
  return database.read(async (reader) => {
    const keys = entries.map(({ name }) => getProductKey(name));
    const choices = await readPreferences(reader, 'category');
    const purchases = await reader.getAll(LAST_PURCHASE_TIMES_SQL, [JSON.stringify(keys)]);
    const timesByKey = new Map(purchases.map((row) => [row.normalizedName, row.completedAt]));

    const completedEntries = [];
    for (const [index, entry] of entries.entries()) {
      const key = keys[index];
      const chosenId = choices.has(key) ? await findCategoryChoice(reader, key) : null;
      completedEntries.push({
        ...entry,
        categoryId: chosenId ?? entry.categoryId,
        lastBoughtAt: timesByKey.get(key) ?? null,
      });
    }
    return completedEntries;
  });
}
