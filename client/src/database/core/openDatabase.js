import { Semaphore } from 'async-mutex';

import { failPendingAiJobs, hasPendingAiJobs } from '../ai/aiJobs.js';
import { createPurgeScheduler } from './createPurgeScheduler.js';
import { RepositoryError } from './errors.js';
import { MIGRATIONS } from './migrations/index.js';
import {
  hasUnpurgedRecords,
  purgeDeletedRecords,
  purgeExpiredDeletions,
  UNDO_WINDOW_MS,
} from './undo.js';

// expo-sqlite's withTransactionAsync mixes overlapping calls and its exclusive variant throws in
// browsers, so transactions are plain statements under an exclusive lock.
async function runInTransaction(connection, callback) {
  await connection.execAsync('BEGIN');
  try {
    const result = await callback();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function readSchemaVersion(reader) {
  return (await reader.getFirst('PRAGMA user_version')).user_version;
}

async function migrateSchema(connection) {
  const version = await readSchemaVersion(createReader(connection));
  if (version > MIGRATIONS.length) {
    throw new RepositoryError(
      'newer_database',
      `database version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  if (version === MIGRATIONS.length) {
    return;
  }
  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) {
      if (typeof migration === 'function') {
        await migration(connection);
      } else {
        await connection.execAsync(migration);
      }
    }
    // Earlier pulls skipped the fields and record types that had no column or table yet.
    await connection.execAsync(`UPDATE sync_state SET cursor = ''`);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

function createReader(connection) {
  return {
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
  };
}

function createTransaction(connection, { now, createId }) {
  const changedTables = new Set();
  return {
    ...createReader(connection),
    now,
    createId,
    changedTables,
    undoJournal: [],
    /** The only way to write. If a row changes, subscribers receive `table` after the commit. */
    async modifyTable(table, sql, parameters = []) {
      const result = await connection.runAsync(sql, parameters);
      if (result.changes > 0) {
        changedTables.add(table);
      }
      return result;
    },
  };
}

const MAX_CONCURRENT_READ_COUNT = 8;
const WRITE_PRIORITY = 1;

function createDatabase(connection, { createId, getNow }) {
  // A read takes one permit, and a write all of them.
  const semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  const listeners = new Set();
  const reader = createReader(connection);
  const purgeScheduler = createPurgeScheduler((now) => purgeExpiredDeletions(database, { now }));

  const database = {
    getNow,

    /**
     * Runs `callback(reader)` while no write is in progress. Reads overlap, so that none waits for
     * another's round trips to SQLite. Calls must not be nested.
     */
    read: (callback) => semaphore.runExclusive(() => callback(reader)),

    /**
     * Runs `callback(transaction)` in one transaction, before the reads that are waiting,
     * whose results it would outdate. Calls must not be nested.
     */
    async write(callback, { now = getNow(), isRemote = false } = {}) {
      const transaction = createTransaction(connection, { now, createId });
      const result = await semaphore.runExclusive(
        () => runInTransaction(connection, () => callback(transaction)),
        MAX_CONCURRENT_READ_COUNT,
        WRITE_PRIORITY,
      );
      if (transaction.undoJournal.some(({ operation }) => operation === 'delete')) {
        purgeScheduler.schedulePurge(now + UNDO_WINDOW_MS);
      }
      const tables = [...transaction.changedTables];
      if (tables.length > 0) {
        listeners.forEach((listener) => listener({ tables, isRemote }));
      }
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    close() {
      purgeScheduler.stop();
      return semaphore.runExclusive(() => connection.closeAsync(), MAX_CONCURRENT_READ_COUNT);
    },
  };
  return database;
}

/**
 * Returns whether the schema is current and no work was interrupted, as on most launches. Its
 * statements are concurrent. In another version's schema some may fail, and the result is false.
 */
async function isDatabaseReady(reader) {
  const [version, hasDeletions, hasJobs] = await Promise.allSettled([
    readSchemaVersion(reader),
    hasUnpurgedRecords(reader),
    hasPendingAiJobs(reader),
  ]);
  return (
    version.value === MIGRATIONS.length && hasDeletions.value === false && hasJobs.value === false
  );
}

/**
 * Migrates `connection`, which has expo-sqlite's async methods, and finishes the work that closing
 * the app interrupted.
 */
export async function openDatabase(connection, { createId, getNow = Date.now }) {
  const database = createDatabase(connection, { createId, getNow });
  if (await database.read(isDatabaseReady)) {
    return database;
  }
  await migrateSchema(connection);
  await database.write(async (transaction) => {
    await purgeDeletedRecords(transaction);
    await failPendingAiJobs(transaction);
  });
  return database;
}
