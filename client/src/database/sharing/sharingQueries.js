import { selectLostLists } from './lostLists.js';
import { selectSharedLists } from './sharedLists.js';

/** Returns `{ role, memberCount, isPaused }` by list id. */
export function getSharedLists(database) {
  return database.read(selectSharedLists);
}

/** True if `sharedLists`, a result of `getSharedLists`, has a list that another account owns. */
export function includesJoinedList(sharedLists) {
  return Object.values(sharedLists).some(({ role }) => role === 'guest');
}

/** Returns `{ id, listId, name, reason, unsyncedCount }` for each list whose access was lost. */
export function listLostLists(database) {
  return database.read(selectLostLists);
}
