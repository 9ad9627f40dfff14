import { RepositoryError } from '../core/errors.js';
import { selectRecords } from '../core/recordTables.js';
import { insertCopies } from '../sync/insertCopies.js';

async function readListSnapshot(reader, listId) {
  const [list] = await selectRecords(reader, 'list', 'id = ?', [listId]);
  const items = await selectRecords(reader, 'item', 'listId = ? AND deletedAt IS NULL', [listId]);
  const { deletionCount } = await reader.getFirst(
    'SELECT count(*) AS deletionCount FROM tombstones WHERE isPending = 1 AND scopeId = ?',
    [listId],
  );
  const editCount = [list, ...items].filter((row) => row?.pendingVersion > 0).length;
  return { list, items, unsyncedCount: editCount + deletionCount };
}

/**
 * Removes a joined list from the device and keeps its snapshot in `lost_lists`. It writes no
 * tombstone, since the list lives on for its other members and can be joined again.
 */
export async function removeJoinedList(transaction, { listId, reason, isRequested = false }) {
  const { list, items, unsyncedCount } = await readListSnapshot(transaction, listId);
  if (list && (unsyncedCount > 0 || !isRequested)) {
    const snapshot = JSON.stringify({ list: [list], item: items });
    await transaction.modifyTable(
      'lost_lists',
      `INSERT INTO lost_lists (id, listId, name, reason, unsyncedCount, snapshot)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [transaction.createId(), listId, list.name, reason, unsyncedCount, snapshot],
    );
  }
  await transaction.modifyTable('lists', 'DELETE FROM lists WHERE id = ?', [listId]);
  await transaction.modifyTable('items', 'DELETE FROM items WHERE listId = ?', [listId]);
  await transaction.modifyTable('tombstones', 'DELETE FROM tombstones WHERE scopeId = ?', [listId]);
  await transaction.modifyTable('shared_lists', 'DELETE FROM shared_lists WHERE listId = ?', [
    listId,
  ]);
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

export function selectLostLists(reader) {
  return reader.getAll(
    'SELECT id, listId, name, reason, unsyncedCount FROM lost_lists ORDER BY rowid',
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
    const newIds = await insertCopies(transaction, JSON.parse(row.snapshot), () =>
      transaction.createId(),
    );
    await transaction.modifyTable('lost_lists', 'DELETE FROM lost_lists WHERE id = ?', [
      lostListId,
    ]);
    return { listId: newIds.get(row.listId) };
  });
}

export function deleteLostList(database, lostListId) {
  return database.write((transaction) =>
    transaction.modifyTable('lost_lists', 'DELETE FROM lost_lists WHERE id = ?', [lostListId]),
  );
}
