import { RECORD_TABLES } from '../core/recordTables.js';
import { countPendingRecords, selectRejectedRecords } from './pendingRecords.js';
import { readServerState } from './serverState.js';

/** The tables whose rows are pushed. */
export const PUSHED_TABLES = [...Object.values(RECORD_TABLES), 'tombstones'];

/** Counts the changes that may be pushed now. Changes to joined lists always count. */
export function getPendingCount(database, { canPushOwnRecords }) {
  return database.read((reader) => countPendingRecords(reader, { canPushOwnRecords }));
}

/** Returns `{ type, id, name, code }` for each record that the server has rejected. */
export function listRejectedRecords(database) {
  return database.read(selectRejectedRecords);
}

/** Returns the time of the last complete pull, or null. */
export async function getLastSyncTime(database) {
  const { lastSyncAt } = await database.read(readServerState);
  return lastSyncAt;
}
