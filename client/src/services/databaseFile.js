// The launch runs this module first, so it imports none of the app's larger ones.
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { createBrowserTab } from './web/createBrowserTab.js';

const DATABASE_NAME = 'tallybag.db';

// A browser's files have no shared memory, without which SQLite refuses a write-ahead log unless
// its lock is exclusive. Their access is slow, so sorts stay in memory and the page cache is 16 MB.
// An app is rarely closed cleanly, so each launch replays the log: it is kept to about 100 pages,
// and its file shrinks to 1 MB after a large write.
const PRAGMAS_SQL = `
  PRAGMA locking_mode = ${Platform.OS === 'web' ? 'EXCLUSIVE' : 'NORMAL'};
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 100;
  PRAGMA journal_size_limit = 1000000;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;`;

/** Null on a phone. */
export const browserTab = Platform.OS === 'web' ? createBrowserTab() : null;

let preopenedPromise = null;

async function lockDatabase() {
  await browserTab?.lockDatabase();
}

async function openConnection() {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync(PRAGMAS_SQL);
  return connection;
}

/**
 * Starts to open the connection for the first `takeConnection`, which also reports any failure.
 * Resolves when SQLite has been asked to open it.
 */
export async function preopenConnection() {
  const lock = lockDatabase();
  preopenedPromise = lock.then(openConnection);
  preopenedPromise.catch(() => {});
  await lock.catch(() => {});
}

/** Resolves to the preopened SQLite connection on the first call, and to a new one on a retry. */
export function takeConnection() {
  const connection = preopenedPromise ?? lockDatabase().then(openConnection);
  preopenedPromise = null;
  return connection;
}
