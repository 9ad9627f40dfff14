import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRequestCancelledError } from '../../ApiError.js';
import { createKeyedSemaphore } from '../createKeyedSemaphore.js';
import { createRateLimit } from '../createRateLimit.js';

const EXPORTS_PER_HOUR = 30;

/** The file has no name once it is open, so it ends with its handle, even after a crash. */
async function openTemporaryFile() {
  const filePath = path.join(tmpdir(), `tallybag-export-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  await unlink(filePath);
  return file;
}

/** Returns an array that another thread can read, whose one element is 1 once `signal` aborts. */
function createAbortFlag(signal) {
  const abortFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  Atomics.store(abortFlag, 0, Number(signal.aborted));
  signal.addEventListener('abort', () => Atomics.store(abortFlag, 0, 1));
  return abortFlag;
}

export function createExportService({ pool, databaseWorker, maxBytes }) {
  const rateLimit = createRateLimit(pool, {
    name: 'exports',
    description: 'exports per account',
    limit: EXPORTS_PER_HOUR,
    windowSeconds: 3600,
  });
  // An aborted export outlives its request until its current query returns.
  const semaphore = createKeyedSemaphore({ description: 'Exports of one account', concurrency: 1 });

  /**
   * Returns a stream of the account's backup. Aborting `signal` ends the work and the stream. The
   * backup goes through a file, so that a slow reader holds neither memory nor a connection.
   */
  async function createExportStream(accountId, signal) {
    await rateLimit.consume(accountId);
    const abortFlag = createAbortFlag(signal);
    const file = await openTemporaryFile();
    try {
      const request = { accountId, fileDescriptor: file.fd, maxBytes, abortFlag };
      await semaphore.runExclusive(accountId, () =>
        databaseWorker.runTask('writeAccountBackup', request),
      );
      if (signal.aborted) {
        throw createRequestCancelledError();
      }
      const stream = file.createReadStream({ start: 0 });
      signal.addEventListener('abort', () => stream.destroy());
      return stream;
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  return { createExportStream };
}
