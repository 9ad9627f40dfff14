import { workerData } from 'node:worker_threads';
import { ApiError, createDatabaseUnavailableError } from '../../ApiError.js';
import { createPool, isConnectionError } from '../../database/pool.js';
import { pushRecords } from './pushRecords.js';

const pool = createPool(workerData.databaseUrl);

/** The entry point of a worker thread. A thrown error would lose its class between threads. */
export async function handlePush(request) {
  try {
    return { result: await pushRecords(pool, request) };
  } catch (cause) {
    const error = isConnectionError(cause) ? createDatabaseUnavailableError(cause) : cause;
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { statusCode, code, message } = error;
    return { apiError: { statusCode, code, message } };
  }
}
