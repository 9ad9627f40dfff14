import { JSON_ARRAY_SQL } from '../core/recordTables.js';
import { removeJoinedList } from './lostLists.js';

const GUEST_LISTS_SQL = `SELECT listId FROM shared_lists WHERE role = 'guest'`;

/** Returns `{ role, memberCount, isPaused }` by list id. */
export async function getSharedLists(database) {
  const rows = await database.read((reader) =>
    reader.getAll('SELECT * FROM shared_lists ORDER BY listId'),
  );
  return Object.fromEntries(
    rows.map(({ listId, role, memberCount, isPaused }) => [
      listId,
      { role, memberCount, isPaused: isPaused === 1 },
    ]),
  );
}

/** True if `sharedLists`, a result of `getSharedLists`, has a list that another account owns. */
export function includesJoinedList(sharedLists) {
  return Object.values(sharedLists).some(({ role }) => role === 'guest');
}

/** Stores the complete set of `sharedLists` from a pull. A joined list missing from it is lost. */
export async function replaceSharedLists(transaction, { sharedLists, removalReasons }) {
  const listIdsJson = JSON.stringify(sharedLists.map(({ listId }) => listId));
  const lostRows = await transaction.getAll(
    `${GUEST_LISTS_SQL} AND listId NOT IN ${JSON_ARRAY_SQL}`,
    [listIdsJson],
  );
  for (const { listId } of lostRows) {
    // A server that was restored to a time before the invitation reports no reason.
    await removeJoinedList(transaction, { listId, reason: removalReasons[listId] ?? 'removed' });
  }

  await transaction.modifyTable(
    'shared_lists',
    `DELETE FROM shared_lists WHERE listId NOT IN ${JSON_ARRAY_SQL}`,
    [listIdsJson],
  );
  if (sharedLists.length === 0) {
    return;
  }
  await transaction.modifyTable(
    'shared_lists',
    `INSERT OR REPLACE INTO shared_lists (listId, role, memberCount, isPaused)
     SELECT value ->> 'listId', value ->> 'role', value ->> 'memberCount', value ->> 'isPaused'
     FROM json_each(?)
     EXCEPT SELECT listId, role, memberCount, isPaused FROM shared_lists`,
    [JSON.stringify(sharedLists)],
  );
  await transaction.modifyTable(
    'lists',
    `UPDATE lists SET role = 'guest' WHERE role <> 'guest' AND id IN (${GUEST_LISTS_SQL})`,
  );
  // After a rejoin, a notice is kept only for the unsynced edits that it holds.
  await transaction.modifyTable(
    'lost_lists',
    `DELETE FROM lost_lists WHERE unsyncedCount = 0 AND listId IN (${GUEST_LISTS_SQL})`,
  );
}

/** Records an accepted invitation, so that a free account keeps syncing until the list arrives. */
export function addJoinedList(database, listId) {
  return database.write((transaction) =>
    transaction.modifyTable(
      'shared_lists',
      `INSERT OR IGNORE INTO shared_lists (listId, role, memberCount, isPaused)
       VALUES (?, 'guest', 2, 0)`,
      [listId],
    ),
  );
}

/** Moves every joined list to `lost_lists`. */
export function removeJoinedLists(database) {
  async function removeLists(transaction) {
    for (const { listId } of await transaction.getAll(GUEST_LISTS_SQL)) {
      await removeJoinedList(transaction, { listId, reason: 'removed' });
    }
  }
  return database.write(removeLists, { isRemote: true });
}

/** A 403 means that none of the account's shared lists has a Pro owner. */
export function pauseSharedLists(database) {
  return database.write((transaction) =>
    transaction.modifyTable(
      'shared_lists',
      'UPDATE shared_lists SET isPaused = 1 WHERE NOT isPaused',
    ),
  );
}
