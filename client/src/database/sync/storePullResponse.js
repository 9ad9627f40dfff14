import {
  areRecordsEqual,
  isPrivateRecord,
  mergeRecords,
  RECORD_TYPES,
} from '@tallybag/common/core';

import {
  JSON_ARRAY_SQL,
  removeRecords,
  saveRecords,
  selectRecordsByIds,
} from '../core/recordTables.js';
import { preserveRestoredRecords } from '../backup/restoredRecords.js';
import { uncheckRetractedChecks } from '../items/retractedChecks.js';
import { keepUnsentChanges, settleUnsentChanges } from './offerBack.js';
import { markListsUploaded, writeResponse } from './serverState.js';
import { replaceSharedLists } from '../sharing/sharedLists.js';
import { storeMemberNames } from '../sharing/listMembers.js';
import { updateOutdatedPurchases } from '../spending/followItems.js';
import { renameOutdatedOccurrences } from '../tasks/renameOccurrences.js';
import { reconcileRecords } from './reconcileRecords.js';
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

function isInOtherList(record, localRow) {
  return record.type !== 'list' && !isPrivateRecord(record) && localRow.listId !== record.scopeId;
}

/** Returns the row that stores a live `record`, which is `localRow` itself if nothing changes. */
function mergeIntoRow(record, localRow) {
  if (!localRow) {
    return convertToRow(record);
  }
  const localRecord = convertToSyncRecord(record.type, localRow, record.scopeId);
  const mergedRecord = mergeRecords(record, localRecord);
  // An older app stores shared history as private, and so does restoring a backup.
  const isNewlyShared = record.isShared && !localRecord.isShared;
  const isChanged = isNewlyShared || !areRecordsEqual(localRecord, mergedRecord);
  return isChanged ? convertToRow(mergedRecord, localRow) : localRow;
}

export async function mergeRemoteRecords(transaction, type, records) {
  const ids = records.map(({ id }) => id);
  const scopeIds = [...new Set(records.map(({ scopeId }) => scopeId))];
  const localRows = await selectRecordsByIds(transaction, type, ids);
  const rowsById = new Map(localRows.map((row) => [row.id, row]));
  const deletedIds = await selectDeletedIds(transaction, type, ids);
  const deletedListIds = await selectDeletedIds(transaction, 'list', scopeIds);

  const changedIds = new Set();
  const tombstones = [];
  for (const pulledRecord of records) {
    const localRow = rowsById.get(pulledRecord.id);
    // A member of one list cannot reach a record of another list by reusing its id.
    if (localRow && isInOtherList(pulledRecord, localRow)) {
      continue;
    }
    const isListDeleted = deletedListIds.has(pulledRecord.scopeId);
    // The history of a deleted list stays, as private records.
    const isKeptPrivately = isListDeleted && pulledRecord.isShared === true;
    const record = isKeptPrivately ? { ...pulledRecord, isShared: false } : pulledRecord;
    if (record.deletedAt !== null) {
      tombstones.push(record);
    } else if (!deletedIds.has(record.id) && (!isListDeleted || isPrivateRecord(record))) {
      const row = mergeIntoRow(record, localRow);
      if (row !== localRow) {
        // A page can hold a record of shared history twice, once from each scope.
        rowsById.set(record.id, row);
        changedIds.add(record.id);
      }
    }
  }
  const changedRows = [...changedIds].map((id) => rowsById.get(id));
  await saveRecords(transaction, type, changedRows);
  await storeTombstones(transaction, type, tombstones);
}

/** Merges one page of a pull and stores its cursor, in one transaction. */
export function storePullResponse(database, { response, sentAt, signal }) {
  return writeResponse(database, { response, sentAt, signal }, async (transaction) => {
    const deletions = response.records.filter(({ deletedAt }) => deletedAt !== null);
    await keepUnsentChanges(transaction, deletions);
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
    await reconcileRecords(transaction, response.records);
    await markListsUploaded(transaction, response.records);
    await replaceSharedLists(transaction, response);
    await storeMemberNames(transaction, response);
    await transaction.modifyTable('sync_state', 'UPDATE sync_state SET cursor = ?', [
      response.cursor,
    ]);
    if (!response.hasMore) {
      await settleUnsentChanges(transaction);
      await uncheckRetractedChecks(transaction);
      await renameOutdatedOccurrences(transaction);
      await updateOutdatedPurchases(transaction);
      await transaction.modifyTable('sync_state', 'UPDATE sync_state SET lastSyncAt = ?', [
        transaction.now,
      ]);
    }
  });
}
