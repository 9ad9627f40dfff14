import { RECORD_TABLES } from '../core/recordTables.js';
import { readSetting, writeSetting } from '../core/settings.js';

/** Returns `{ epoch, cursor, lastSyncAt }`. */
export function readServerState(reader) {
  return reader.getFirst('SELECT epoch, cursor, lastSyncAt FROM sync_state');
}

/** Returns the time of the last complete pull, or null. */
export async function getLastSyncTime(database) {
  const { lastSyncAt } = await database.read(readServerState);
  return lastSyncAt;
}

/** Forgets the cursor. With `shouldForgetEpoch`, the next sync also pushes everything. */
export async function resetServerState(transaction, { shouldForgetEpoch }) {
  await transaction.modifyTable(
    'sync_state',
    `UPDATE sync_state SET cursor = '', lastSyncAt = NULL`,
  );
  if (shouldForgetEpoch) {
    await transaction.modifyTable('sync_state', 'UPDATE sync_state SET epoch = NULL');
  }
}

export async function markListsUploaded(transaction, records) {
  const listIds = records.filter(({ type }) => type === 'list').map(({ id }) => id);
  if (listIds.length > 0) {
    await transaction.modifyTable(
      'uploaded_lists',
      'INSERT OR IGNORE INTO uploaded_lists SELECT value FROM json_each(?)',
      [JSON.stringify(listIds)],
    );
  }
}

export async function markEverythingPending(transaction) {
  for (const table of Object.values(RECORD_TABLES)) {
    await transaction.modifyTable(
      table,
      `UPDATE ${table} SET pendingVersion = 1 WHERE pendingVersion = 0`,
    );
  }
  await transaction.modifyTable(
    'tombstones',
    'UPDATE tombstones SET isPending = 1 WHERE isPending = 0',
  );
  await transaction.modifyTable('uploaded_lists', 'DELETE FROM uploaded_lists');
}

/** Under another epoch, the server may lack any record that it acknowledged before. */
export async function storeEpoch(transaction, epoch) {
  if (epoch !== (await readServerState(transaction)).epoch) {
    await markEverythingPending(transaction);
    await transaction.modifyTable('sync_state', 'UPDATE sync_state SET epoch = ?', [epoch]);
  }
}

/**
 * The server read `serverTime` between `sentAt` and now, which bounds the offset. The stored offset
 * moves only as far as those bounds require, so a slow response or a suspended app does not shift it.
 */
async function updateServerOffset(transaction, { serverTime, sentAt }) {
  const storedOffset = (await readSetting(transaction, 'serverOffset')) ?? 0;
  const minOffset = serverTime - transaction.now;
  const maxOffset = serverTime - sentAt;
  const serverOffset = Math.max(minOffset, Math.min(maxOffset, storedOffset));
  if (serverOffset !== storedOffset) {
    await writeSetting(transaction, 'serverOffset', serverOffset);
  }
}

/**
 * Runs `callback(transaction)` after storing what every `response` carries. `sentAt` is the device's
 * time of the request. Throws instead if `signal` was aborted, as it is at sign-out.
 */
export function writeResponse(database, { response, sentAt, signal }, callback) {
  async function storeResponse(transaction) {
    if (signal.aborted) {
      throw new Error('The response belongs to a sync session that has ended');
    }

    await storeEpoch(transaction, response.epoch);
    await updateServerOffset(transaction, { serverTime: response.serverTime, sentAt });
    return callback(transaction);
  }

  return database.write(storeResponse, { isRemote: true });
}
