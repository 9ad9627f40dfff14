import { deleteRows } from '../core/recordTables.js';

/** False for an account that has never synced a list of its own, and so can have shared none. */
export async function hasUploadedOwnList(database) {
  const row = await database.read((reader) =>
    reader.getFirst(
      `SELECT 1 FROM uploaded_lists WHERE listId NOT IN (SELECT id FROM lists WHERE role = 'guest')`,
    ),
  );
  return Boolean(row);
}

/** Stores the complete set of a lapsed owner's shared `lists`, each `{ listId, memberCount }`. */
export function replaceOwnSharedLists(database, { lists, signal }) {
  async function replaceLists(transaction) {
    if (signal.aborted) {
      return;
    }
    await deleteRows(transaction, 'shared_lists', 'role', ['owner']);
    await transaction.modifyTable(
      'shared_lists',
      `INSERT OR REPLACE INTO shared_lists (listId, role, memberCount, isPaused)
       SELECT value ->> 'listId', 'owner', value ->> 'memberCount', 1 FROM json_each(?)`,
      [JSON.stringify(lists)],
    );
  }
  return database.write(replaceLists, { isRemote: true });
}

/** Returns the ids of the account's shared lists whose deletion the server has not received. */
export async function listUnsentListDeletions(database) {
  const rows = await database.read((reader) =>
    reader.getAll(
      `SELECT id FROM tombstones
       WHERE type = 'list' AND isPending = 1
         AND id IN (SELECT listId FROM shared_lists WHERE role = 'owner')`,
    ),
  );
  return rows.map(({ id }) => id);
}

/** The list's tombstone stays in the queue. Pushing it after a renewal changes nothing. */
export function markListUnshared(database, listId) {
  return database.write((transaction) =>
    deleteRows(transaction, 'shared_lists', 'listId', [listId]),
  );
}
