import { getListTraits } from '@tallybag/common/core';

import { selectRecordValues } from '../core/recordTables.js';
import { convertToRows } from '../items/itemRows.js';

const DUE_CONDITION = 'dueDate IS NOT NULL AND checkedAt IS NULL AND deletedAt IS NULL';

const DATED_LISTS_CONDITION = `deletedAt IS NULL
  AND id IN (SELECT listId FROM items INDEXED BY items_by_due_date WHERE ${DUE_CONDITION})`;

/** Returns `{ list, rows }` for each list that shows dates and has open rows with one. */
export async function selectDueRows(reader) {
  const lists = await selectRecordValues(reader, 'list', DATED_LISTS_CONDITION);
  const datedLists = lists.filter((list) => getListTraits(list.type).hasDueDates);
  if (datedLists.length === 0) {
    return [];
  }
  const records = await selectRecordValues(
    reader,
    'item',
    `${DUE_CONDITION} ORDER BY +createdAt, id`,
  );
  const recordsByListId = new Map(datedLists.map(({ id }) => [id, []]));
  for (const record of records) {
    recordsByListId.get(record.listId)?.push(record);
  }
  return datedLists.map((list) => ({
    list,
    rows: convertToRows(recordsByListId.get(list.id), list),
  }));
}

/** Returns `{ todayCount, overdueCount }` by list id. `today` is a due date. */
export async function countDueItems(database, today) {
  const dueLists = await database.read(selectDueRows);
  const countRows = (rows) => ({
    todayCount: rows.filter(({ dueDate }) => dueDate === today).length,
    overdueCount: rows.filter(({ dueDate }) => dueDate < today).length,
  });
  return Object.fromEntries(dueLists.map(({ list, rows }) => [list.id, countRows(rows)]));
}
