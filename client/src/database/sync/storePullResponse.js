import {
  areRecordsEqual,
  isPrivateRecord,
  LIST_CONTENT_TYPES,
  mergeRecords,
  RECORD_TYPES,
} from '@tallybag/common';

import {
  JSON_ARRAY_SQL,
  removeRecords,
  saveRecords,
  selectRecordsByIds,
} from '../core/recordTables.js';
import { preserveRestoredRecords } from '../backup/restoredRecords.js';
import { markListsUploaded, writeResponse } from './serverState.js';
import { replaceSharedLists } from '../sharing/sharedLists.js';
import { convertToRow, convertToSyncRecord } from './syncRecords.js';

async function selectDeletedIds(reader, type, ids) {
  const rows = await reader.getAll(
    `SELECT id FROM tombstones WHERE type = ? AND id IN ${JSON_ARRAY_SQL}`,
    [type, JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
}

async function storeTombstones(transaction, type, tombstones) {
  if (tombstones.length === 0) {
    return;
  }
  const rows = tombstones.map((tombstone) => [
    tombstone.id,
    isPrivateRecord(tombstone) ? null : tombstone.scopeId,
    tombstone.deletedAt,
  ]);
  await transaction.modifyTable(
    'tombstones',
    `INSERT INTO tombstones (type, id, scopeId, deletedAt, isPending)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, 0 FROM json_each(?) WHERE true
     ON CONFLICT (type, id) DO UPDATE SET deletedAt = min(deletedAt, excluded.deletedAt)`,
    [type, JSON.stringify(rows)],
  );
  const ids = tombstones.map(({ id }) => id);
  await removeRecords(transaction, type, ids);
}

export async function mergeRemoteRecords(transaction, type, records) {
  const ids = records.map(({ id }) => id);
  const scopeIds = [...new Set(records.map(({ scopeId }) => scopeId))];
  const localRows = await selectRecordsByIds(transaction, type, ids);
  const rowsById = new Map(localRows.map((row) => [row.id, row]));
  const deletedIds = await selectDeletedIds(transaction, type, ids);
  const deletedListIds = await selectDeletedIds(transaction, 'list', scopeIds);
  const isListContent = LIST_CONTENT_TYPES.includes(type);

  const changedRows = [];
  const tombstones = [];
  for (const record of records) {
    const localRow = rowsById.get(record.id);
    // A member of one list cannot reach an item of another list by reusing its id.
    if (isListContent && localRow && localRow.listId !== record.scopeId) {
      continue;
    }
    if (record.deletedAt !== null) {
      tombstones.push(record);
    } else if (localRow) {
      const localRecord = convertToSyncRecord(type, localRow, record.scopeId);
      const mergedRecord = mergeRecords(localRecord, record);
      if (!areRecordsEqual(localRecord, mergedRecord)) {
        changedRows.push(convertToRow(mergedRecord, localRow));
      }
    } else if (!deletedIds.has(record.id) && !deletedListIds.has(record.scopeId)) {
      changedRows.push(convertToRow(record));
    }
  }
  await saveRecords(transaction, type, changedRows);
  await storeTombstones(transaction, type, tombstones);
}

/**
 * Another client may send a price without the unit and currency that it was entered for. Such a
 * price applies, so it takes the item's unit and its list's currency once both have arrived.
 */
async function assignPriceCurrencies(transaction, records) {
  const idsJson = JSON.stringify(records.map(({ id }) => id));
  await transaction.modifyTable(
    'items',
    `UPDATE items
     SET priceUnit = coalesce(priceUnit, unit),
       priceCurrency = (SELECT currency FROM lists WHERE id = items.listId)
     WHERE (id IN ${JSON_ARRAY_SQL} OR listId IN ${JSON_ARRAY_SQL})
       AND unitPriceMinor IS NOT NULL AND priceCurrency IS NULL`,
    [idsJson, idsJson],
  );
}

/** Merges one page of a pull and stores its cursor, in one transaction. */
export function storePullResponse(database, { response, sentAt, signal }) {
  return writeResponse(database, { response, sentAt, signal }, async (transaction) => {
    const deletions = response.records.filter(({ deletedAt }) => deletedAt !== null);
    await preserveRestoredRecords(transaction, deletions, {
      isLastPage: !response.hasMore,
      sharedLists: response.sharedLists,
    });
    for (const type of RECORD_TYPES) {
      const records = response.records.filter((record) => record.type === type);
      if (records.length > 0) {
        await mergeRemoteRecords(transaction, type, records);
      }
    }
    await assignPriceCurrencies(transaction, response.records);
    await markListsUploaded(transaction, response.records);
    await replaceSharedLists(transaction, response);
    await transaction.modifyTable('sync_state', 'UPDATE sync_state SET cursor = ?', [
      response.cursor,
    ]);
    if (!response.hasMore) {
      await transaction.modifyTable('sync_state', 'UPDATE sync_state SET lastSyncAt = ?', [
        transaction.now,
      ]);
    }
  });
}
