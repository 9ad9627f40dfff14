import { RECORD_TABLES } from '../recordTables.js';
import { readSetting, writeSetting } from '../settings.js';

// Network latency moves the measured offset on every response. Such a change is not worth a write.
const OFFSET_TOLERANCE_MS = 1000;

/** Returns `{ epoch, cursor, lastSyncAt }`. */
export function readServerState(reader) {
  return reader.getFirst('SELECT epoch, cursor, lastSyncAt FROM sync_state');
}

/** Forgets the cursor. With `shouldForgetEpoch`, the next sync also pushes everything. */
export async function resetServerState(transaction, { shouldForgetEpoch }) {
  await transaction.run(`UPDATE sync_state SET cursor = '', lastSyncAt = NULL`);
  if (shouldForgetEpoch) {
    await transaction.run('UPDATE sync_state SET epoch = NULL');
  }
}

export async function markListsUploaded(transaction, records) {
  const listIds = records.filter(({ type }) => type === 'list').map(({ id }) => id);
  if (listIds.length > 0) {
    await transaction.run('INSERT OR IGNORE INTO uploaded_lists SELECT value FROM json_each(?)', [
      JSON.stringify(listIds),
    ]);
  }
}

async function markEverythingPending(transaction) {
  for (const table of Object.values(RECORD_TABLES)) {
    await transaction.run(`UPDATE ${table} SET pendingVersion = 1 WHERE pendingVersion = 0`);
  }
  await transaction.run('UPDATE tombstones SET isPending = 1 WHERE isPending = 0');
  await transaction.run('DELETE FROM uploaded_lists');
}

/**
 * Runs `callback(transaction)` after storing what every `response` carries. Throws instead if
 * `signal` was aborted while the write waited for its turn, as it is at sign-out.
 */
export function writeResponse(database, { response, signal }, callback) {
  async function storeResponse(transaction) {
    if (signal.aborted) {
      throw new Error('The response belongs to a sync session that has ended');
    }

    // Under another epoch, the server may lack any record that it acknowledged before.
    const { epoch } = await readServerState(transaction);
    if (response.epoch !== epoch) {
      await markEverythingPending(transaction);
      await transaction.run('UPDATE sync_state SET epoch = ?', [response.epoch]);
    }

    const serverOffset = response.serverTime - transaction.now;
    const storedOffset = (await readSetting(transaction, 'serverOffset')) ?? 0;
    if (Math.abs(serverOffset - storedOffset) > OFFSET_TOLERANCE_MS) {
      await writeSetting(transaction, 'serverOffset', serverOffset);
    }
    return callback(transaction);
  }

  return database.write(storeResponse, { isRemote: true });
}
