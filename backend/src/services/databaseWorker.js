// The entry point of the thread that `createDatabaseWorker` starts.
import { workerData } from 'node:worker_threads';
import { ApiError, createDatabaseUnavailableError } from '../ApiError.js';
import { createPool, isConnectionError } from '../database/pool.js';
import { pushRecords } from './sync/pushRecords.js';
import { writeAccountBackup } from './export/writeAccountBackup.js';

const TASKS = { pushRecords, writeAccountBackup };

const pool = createPool(workerData.databaseUrl);

/** Returns an `ApiError` as data, because a thrown error would lose its class between threads. */
export async function handleTask({ taskName, request }) {
  try {
    return { result: await TASKS[taskName](pool, request) };
  } catch (cause) {
    const error = isConnectionError(cause) ? createDatabaseUnavailableError(cause) : cause;
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { statusCode, code, message } = error;
    return { apiError: { statusCode, code, message } };
  }
}
