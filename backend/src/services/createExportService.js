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

/** The file has no name once it is open, so it ends with its handle, even after a crash. */
async function openTemporaryFile() {
  const filePath = path.join(tmpdir(), `tallybag-export-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  await unlink(filePath);
  return file;
}

function assertConnected(signal) {
  if (signal.aborted) {
    throw new ApiError(400, 'invalid_request', 'The connection closed during the export');
  }
}

async function writeBackup(client, { accountId, file, signal }) {
  await startSnapshot(client);
  let byteCount = 0;
  for await (const text of generateAccountBackup(client, accountId)) {
    assertConnected(signal);
    byteCount += Buffer.byteLength(text);
    if (byteCount > MAX_BACKUP_BYTES) {
      throw new ApiError(413, 'export_too_large', `The export exceeds ${MAX_BACKUP_BYTES} bytes`);
    }
    await file.appendFile(text);
  }
}

/** An export goes through a file, so that a slow reader holds neither memory nor a connection. */
async function createBackupStream(pool, { accountId, signal }) {
  const file = await openTemporaryFile();
  try {
    await withTransaction(pool, (client) => writeBackup(client, { accountId, file, signal }));
    assertConnected(signal);
    const stream = file.createReadStream({ start: 0 });
    signal.addEventListener('abort', () => stream.destroy());
    return stream;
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

  /** Returns a stream of the account's backup. Aborting `signal` ends the work and the stream. */
  async function createExportStream(accountId, signal) {
    await rateLimit.consume(accountId);
    return createBackupStream(pool, { accountId, signal });
  }

  return { createExportStream };
}
