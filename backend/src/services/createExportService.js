import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAX_BACKUP_BYTES } from '@tallybag/common';
import { ApiError } from '../ApiError.js';
import { withTransaction } from '../database/pool.js';
import { startSnapshot } from '../repositories/exportRepository.js';
import { createRateLimit } from './createRateLimit.js';
import { generateAccountBackup } from './generateAccountBackup.js';

const EXPORTS_PER_HOUR = 30;
const BUSY_RETRY_SECONDS = 10;

/** The file has no name once it is open, so it ends with its handle, even after a crash. */
async function openTemporaryFile() {
  const filePath = path.join(tmpdir(), `tallybag-export-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  await unlink(filePath);
  return file;
}

async function writeBackup(client, { accountId, file }) {
  await startSnapshot(client);
  let byteCount = 0;
  for await (const text of generateAccountBackup(client, accountId)) {
    byteCount += Buffer.byteLength(text);
    if (byteCount > MAX_BACKUP_BYTES) {
      throw new ApiError(413, 'export_too_large', `The export exceeds ${MAX_BACKUP_BYTES} bytes`);
    }
    await file.appendFile(text);
  }
}

/** An export goes through a file, so that a slow reader holds neither memory nor a connection. */
async function createBackupStream(pool, accountId) {
  const file = await openTemporaryFile();
  try {
    await withTransaction(pool, (client) => writeBackup(client, { accountId, file }));
    return file.createReadStream({ start: 0 });
  } catch (error) {
    await file.close();
    throw error;
  }
}

export function createExportService(pool) {
  const rateLimit = createRateLimit(pool, {
    name: 'exports',
    description: 'exports per account',
    limit: EXPORTS_PER_HOUR,
    windowSeconds: 3600,
  });
  const exportingAccountIds = new Set();

  /** Returns a stream of the account's backup. Its next export can start once that has closed. */
  async function createExportStream(accountId) {
    if (exportingAccountIds.has(accountId)) {
      throw new ApiError(429, 'rate_limited', 'Another export of the account is in progress', {
        retryAfterSeconds: BUSY_RETRY_SECONDS,
      });
    }
    exportingAccountIds.add(accountId);
    const endExport = () => exportingAccountIds.delete(accountId);
    try {
      await rateLimit.consume(accountId);
      const stream = await createBackupStream(pool, accountId);
      return stream.once('close', endExport);
    } catch (error) {
      endExport();
      throw error;
    }
  }

  return { createExportStream };
}
