// Counts are of what the user sees: items as rows, and purchases as `countPurchases` counts them.

import { RECORD_TYPES } from '@tallybag/common';

import { JSON_ARRAY_SQL, RECORD_TABLES, selectRecordValues } from '../core/recordTables.js';
import { convertToRows, selectItems } from '../items/itemRows.js';
import { readItemSummaries } from '../lists/itemSummaries.js';
import { countPurchases } from '../spending/selectPurchaseRows.js';

function selectLiveLists(reader) {
  return selectRecordValues(reader, 'list', 'deletedAt IS NULL');
}

async function countLiveRecords(reader, type) {
  // A preference is never deleted: its value becomes null.
  const condition = type === 'preference' ? `value ->> '$' IS NOT NULL` : 'deletedAt IS NULL';
  const sql = `SELECT count(*) AS recordCount FROM ${RECORD_TABLES[type]} WHERE ${condition}`;
  return (await reader.getFirst(sql)).recordCount;
}

/** Returns how much a backup holds, lost lists included, as `{ listCount, itemCount, … }`. */
export function countRecords(database) {
  return database.read(async (reader) => {
    const lists = await selectLiveLists(reader);
    const summaries = lists.map(await readItemSummaries(reader));
    const lostRows = await reader.getAll('SELECT snapshot FROM lost_lists');
    const lostItemCounts = lostRows
      .map(({ snapshot }) => JSON.parse(snapshot))
      .map(({ list: [list], item: records }) => convertToRows(records, list).length);
    const itemCounts = [...summaries.map(({ itemCount }) => itemCount), ...lostItemCounts];
    return {
      listCount: itemCounts.length,
      itemCount: itemCounts.reduce((sum, count) => sum + count, 0),
      purchaseCount: await countPurchases(reader),
      categoryCount: await countLiveRecords(reader, 'category'),
      preferenceCount: await countLiveRecords(reader, 'preference'),
      tripCount: await countLiveRecords(reader, 'trip'),
    };
  });
}

/** Returns the number of rows that hold one of the item records `ids`. */
async function countItemRows(reader, ids) {
  const idSet = new Set(ids);
  let rowCount = 0;
  for (const list of await selectLiveLists(reader)) {
    const rows = await selectItems(reader, list);
    rowCount += rows.filter(({ recordIds }) => recordIds.some((id) => idSet.has(id))).length;
  }
  return rowCount;
}

/** Returns the same counts as `countRecords` for `writes`, the result of `copyRecords`. */
export async function countWrites(reader, writes) {
  const getIds = (type) => writes.filter((write) => write.type === type).map(({ id }) => id);
  return {
    ...Object.fromEntries(RECORD_TYPES.map((type) => [`${type}Count`, getIds(type).length])),
    itemCount: await countItemRows(reader, getIds('item')),
    purchaseCount: await countPurchases(reader, `id IN ${JSON_ARRAY_SQL}`, [
      JSON.stringify(getIds('purchase')),
    ]),
  };
}
