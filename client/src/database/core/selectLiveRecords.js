import { flatMapBatches, LIST_CONTENT_TYPES } from '@tallybag/common/core';

import { JSON_ARRAY_SQL, selectRecordIds, selectRecords } from './recordTables.js';

/** Sync can deliver an item before its list. Such an item is left out. */
function getLiveCondition(type) {
  return LIST_CONTENT_TYPES.includes(type)
    ? 'deletedAt IS NULL AND listId IN (SELECT id FROM lists WHERE deletedAt IS NULL)'
    : 'deletedAt IS NULL';
}

/** Returns all of `type` in insertion order, which orders records with the same creation time. */
export async function selectLiveRecords(reader, type) {
  const ids = await selectRecordIds(reader, type, `${getLiveCondition(type)} ORDER BY rowid`);
  return flatMapBatches(ids, (batchIds) =>
    selectRecords(reader, type, `id IN ${JSON_ARRAY_SQL} ORDER BY rowid`, [
      JSON.stringify(batchIds),
    ]),
  );
}
