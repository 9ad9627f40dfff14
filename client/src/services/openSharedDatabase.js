import { randomUUID } from 'expo-crypto';
import { openDatabase } from '../database/core/openDatabase.js';
import { browserTab, takeConnection } from './databaseFile.js';

let databasePromise = null;

async function openDatabaseFile() {
  const database = await openDatabase(await takeConnection(), { createId: randomUUID });
  browserTab?.releaseOnTakeover(database);
  return database;
}

/** Starts to open the database for `openSharedDatabase`, which also reports any failure. */
export function preopenDatabase() {
  databasePromise = openDatabaseFile();
  databasePromise.catch(() => {});
}

/** Resolves to the app's one database. After it has rejected, the next call tries again. */
export async function openSharedDatabase() {
  databasePromise ??= openDatabaseFile();
  try {
    return await databasePromise;
  } catch (error) {
    databasePromise = null;
    throw error;
  }
}
