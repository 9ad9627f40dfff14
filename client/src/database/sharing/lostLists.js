import { LIST_CONTENT_TYPES, SHARED_HISTORY_TYPES } from '@tallybag/common/core';

import { copyRecords } from '../core/copyRecords.js';
import { RepositoryError } from '../core/errors.js';
import { deleteRows, findLiveRecord, removeRecords, selectRecords } from '../core/recordTables.js';
import { countUnsentRecords } from '../sync/unsentChanges.js';

/** Returns a list and its live contents, as arrays of records by type. */
export async function selectListSnapshot(reader, listId) {
  const snapshot = { list: await selectRecords(reader, 'list', 'id = ?', [listId]) };
  for (const type of LIST_CONTENT_TYPES) {
    snapshot[type] = await selectRecords(reader, type, 'listId = ? AND deletedAt IS NULL', [
      listId,
    ]);
  }
  return snapshot;
}

async function countUnsyncedChanges(reader, listId, snapshot) {
  const { deletionCount } = await reader.getFirst(
    'SELECT count(*) AS deletionCount FROM tombstones WHERE isPending = 1 AND scopeId = ?',
    [listId],
  );
  return deletionCount + (await countUnsentRecords(reader, Object.values(snapshot).flat()));
}

async function insertLostList(transaction, snapshot, { reason, unsyncedCount }) {
  const [{ id, name }] = snapshot.list;
  await transaction.modifyTable(
    'lost_lists',
    `INSERT INTO lost_lists (id, listId, name, reason, unsyncedCount, snapshot)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [transaction.createId(), id, name, reason, unsyncedCount, JSON.stringify(snapshot)],
  );
}

/** Keeps an own list with unsent changes in `lost_lists`. Call before its tombstone is applied. */
export async function keepDeletedOwnList(transaction, listId) {
  // A restored list returns under a new id by itself.
  const ownList = await transaction.getFirst(
    `SELECT 1 FROM lists WHERE id = ? AND role = 'owner' AND deletedAt IS NULL
       AND id NOT IN (SELECT id FROM restored_records)`,
    [listId],
  );
  if (!ownList) {
    return;
  }
  const snapshot = await selectListSnapshot(transaction, listId);
  const unsyncedCount = await countUnsentRecords(transaction, Object.values(snapshot).flat());
  if (unsyncedCount > 0) {
    await insertLostList(transaction, snapshot, { reason: 'deleted_elsewhere', unsyncedCount });
  }
}

/**
 * Removes a joined list from the device and keeps its snapshot in `lost_lists`. It writes no
 * tombstone, since the list still exists for its other members and can be joined again.
 */
export async function removeJoinedList(transaction, { listId, reason, isRequested = false }) {
  const snapshot = await selectListSnapshot(transaction, listId);
  const unsyncedCount = await countUnsyncedChanges(transaction, listId, snapshot);
  const [list] = snapshot.list;
  if (list && (unsyncedCount > 0 || !isRequested)) {
    await insertLostList(transaction, snapshot, { reason, unsyncedCount });
  }
  await removeRecords(transaction, 'list', [listId]);
  await deleteRows(transaction, 'tombstones', 'scopeId', [listId]);
  await deleteRows(transaction, 'shared_lists', 'listId', [listId]);
}

/** Call after the server has confirmed that the account left `listId`. */
export function removeLeftList(database, listId) {
  return database.write(async (transaction) => {
    const guestRow = await transaction.getFirst(
      `SELECT 1 FROM shared_lists WHERE listId = ? AND role = 'guest'`,
      [listId],
    );
    if (guestRow) {
      await removeJoinedList(transaction, { listId, reason: 'left', isRequested: true });
    }
  });
}

/** Returns `{ id, listId, name, reason, unsyncedCount }` for each list whose access was lost. */
export function listLostLists(database) {
  return database.read((reader) =>
    reader.getAll('SELECT id, listId, name, reason, unsyncedCount FROM lost_lists ORDER BY rowid'),
  );
}

/** Turns a lost list into an own list under new ids. The free limit does not apply. */
export function copyLostList(database, lostListId) {
  return database.write(async (transaction) => {
    const row = await transaction.getFirst('SELECT listId, snapshot FROM lost_lists WHERE id = ?', [
      lostListId,
    ]);
    if (!row) {
      throw new RepositoryError('not_found', `no lost list has id ${lostListId}`);
    }
    // The history moves to the copy, unless the account has joined the original again.
    const isRejoined = (await findLiveRecord(transaction, 'list', row.listId)) !== null;
    const { idMap } = await copyRecords(transaction, JSON.parse(row.snapshot), {
      chooseId: () => transaction.createId(),
      referringTypes: isRejoined ? [] : SHARED_HISTORY_TYPES,
    });
    await deleteRows(transaction, 'lost_lists', 'id', [lostListId]);
    return { listId: idMap.get(row.listId) };
  });
}

export function deleteLostList(database, lostListId) {
  return database.write((transaction) => deleteRows(transaction, 'lost_lists', 'id', [lostListId]));
}
