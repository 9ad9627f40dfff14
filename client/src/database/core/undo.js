import { RECORD_DEFINITIONS, RECORD_TYPES } from '@tallybag/common/core';

import { findChangedGroups, purgeRecords, updateRecords } from './records.js';
import {
  JSON_ARRAY_SQL,
  RECORD_TABLES,
  selectRecordIds,
  selectRecordsByIds,
} from './recordTables.js';

export { UNDO_WINDOW_MS } from './records.js';

// Every launch checks for deletions, and usually finds none, so one statement covers all tables.
const EXPIRED_FLAG_SELECTIONS = RECORD_TYPES.map(
  (type) => `EXISTS (SELECT 1 FROM ${RECORD_TABLES[type]} WHERE undoExpiresAt <= ?1) AS "${type}"`,
);
const EXPIRED_FLAGS_SQL = `SELECT ${EXPIRED_FLAG_SELECTIONS.join(', ')}`;

/** Like `database.write`, and adds an `undoToken` to the object that `callback` returns. */
export function writeUndoable(database, callback, options) {
  return database.write(async (transaction) => {
    const result = await callback(transaction);
    return { ...result, undoToken: { journal: transaction.undoJournal } };
  }, options);
}

/** Returns the number of records restored. */
async function revertDeletion(transaction, { type, ids, deletedAt }) {
  const table = RECORD_TABLES[type];
  const { changes } = await transaction.modifyTable(
    table,
    `UPDATE ${table} SET deletedAt = NULL, undoExpiresAt = NULL
     WHERE id IN ${JSON_ARRAY_SQL} AND deletedAt = ?`,
    [JSON.stringify(ids), deletedAt],
  );
  return changes;
}

async function revertInsertion(transaction, { type, ids }) {
  await purgeRecords(transaction, type, ids);
  for (const [dependentType, { undoneWith }] of Object.entries(RECORD_DEFINITIONS)) {
    if (undoneWith?.type === type) {
      const condition = `${undoneWith.field} IN ${JSON_ARRAY_SQL}`;
      const dependentIds = await selectRecordIds(transaction, dependentType, condition, [
        JSON.stringify(ids),
      ]);
      await purgeRecords(transaction, dependentType, dependentIds);
    }
  }
}

/** Restores each field group that still has the values that the action wrote. */
async function revertUpdate(transaction, { type, edits }) {
  const editsById = new Map(edits.map((edit) => [edit.id, edit]));
  const records = await selectRecordsByIds(transaction, type, [...editsById.keys()]);
  const updates = records.map((record) => {
    const { before, after } = editsById.get(record.id);
    const fieldsEditedSince = findChangedGroups(type, record, after).flat();
    const entries = Object.entries(before).filter(([field]) => !fieldsEditedSince.includes(field));
    return { record, changes: Object.fromEntries(entries) };
  });
  await updateRecords(transaction, type, updates);
}

/** Reverts everything but the deletions of the action that returned `undoToken`. */
export async function revertWrites(transaction, undoToken) {
  for (const entry of [...undoToken.journal].reverse()) {
    if (entry.operation === 'insert') {
      await revertInsertion(transaction, entry);
    } else if (entry.operation === 'update') {
      await revertUpdate(transaction, entry);
    } else if (entry.operation === 'custom') {
      await entry.revert(transaction);
    }
  }
}

/**
 * Reverts the action that returned `undoToken`. Returns false and changes nothing if the records
 * that it deleted have been purged: reverting the rest of a move would then lose the item.
 */
export function undoAction(database, undoToken) {
  return database.write(async (transaction) => {
    const deletions = undoToken.journal.filter(({ operation }) => operation === 'delete');
    let restoredCount = 0;
    for (const deletion of deletions) {
      restoredCount += await revertDeletion(transaction, deletion);
    }
    if (deletions.length > 0 && restoredCount === 0) {
      return false;
    }

    await revertWrites(transaction, undoToken);
    return true;
  });
}

/** Returns whether any record is soft-deleted and not yet purged. */
export async function hasUnpurgedRecords(reader) {
  const expiredFlags = await reader.getFirst(EXPIRED_FLAGS_SQL, [Number.MAX_SAFE_INTEGER]);
  return Object.values(expiredFlags).some(Boolean);
}

/** Purges the soft-deleted records whose undo window ends by `deadline`; by default, all. */
export async function purgeDeletedRecords(transaction, deadline = Number.MAX_SAFE_INTEGER) {
  const expiredFlags = await transaction.getFirst(EXPIRED_FLAGS_SQL, [deadline]);
  // Lists precede items in RECORD_TYPES, so a list's items need no tombstones of their own.
  for (const type of RECORD_TYPES.filter((recordType) => expiredFlags[recordType])) {
    const ids = await selectRecordIds(transaction, type, 'undoExpiresAt <= ?', [deadline]);
    await purgeRecords(transaction, type, ids);
  }
}

/** Makes the deletions whose undo window has ended permanent. */
export function purgeExpiredDeletions(database, options) {
  return database.write(
    (transaction) => purgeDeletedRecords(transaction, transaction.now),
    options,
  );
}
