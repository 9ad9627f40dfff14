import { appendFileSync } from 'node:fs';
import {
  applyFieldDefaults,
  createBackupHeader,
  createBackupRecordConverter,
  getLatestTimestamp,
  LIST_CONTENT_TYPES,
  mergeRecords,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
} from '@tallybag/common';
import { ApiError, createRequestCancelledError } from '../../ApiError.js';
import { withTransaction } from '../../database/pool.js';
import { readAccountRecords, startSnapshot } from '../../repositories/exportRepository.js';
import { readSyncEpoch } from '../../repositories/syncAccountRepository.js';

/**
 * Returns the one record that a backup holds for `records`, which share an id. As on a device, a
 * member of one list cannot change an item of another list by reusing its id.
 */
function combineRecords(type, records) {
  return LIST_CONTENT_TYPES.includes(type) ? records[0] : records.reduce(mergeRecords);
}

function flattenRecord(record) {
  const { values, timestamps } = applyFieldDefaults(record.type, record);
  return {
    ...(LIST_CONTENT_TYPES.includes(record.type) && { listId: record.scopeId }),
    ...values,
    id: record.id,
    timestamps,
    updatedAt: getLatestTimestamp(record),
    isJoined: false,
  };
}

async function* generateCollection(client, { accountId, type }) {
  const convertRecord = createBackupRecordConverter(type);
  let separator = '';
  for await (const batch of readAccountRecords(client, { accountId, type })) {
    const recordJsons = batch
      .map((records) => combineRecords(type, records))
      .filter(({ deletedAt }) => deletedAt === null)
      .map((record) => JSON.stringify(convertRecord(flattenRecord(record))));
    if (recordJsons.length > 0) {
      yield separator + recordJsons.join(',');
      separator = ',';
    }
  }
}

/** Yields, in parts, the text of a backup of the account's lists and history. It omits joined lists. */
async function* generateAccountBackup(client, accountId) {
  const syncEpoch = await readSyncEpoch(client);
  const header = createBackupHeader({ exportedAt: Date.now(), accountId, syncEpoch });
  yield JSON.stringify(header).slice(0, -1);
  for (const type of RECORD_TYPES) {
    yield `,"${RECORD_DEFINITIONS[type].table}":[`;
    yield* generateCollection(client, { accountId, type });
    yield ']';
  }
  yield '}';
}

/** Runs in the database worker. Writes one snapshot of the account to `fileDescriptor`. */
export function writeAccountBackup(pool, { accountId, fileDescriptor, maxBytes, abortFlag }) {
  return withTransaction(pool, async (client) => {
    await startSnapshot(client);
    let byteCount = 0;
    for await (const text of generateAccountBackup(client, accountId)) {
      if (Atomics.load(abortFlag, 0) === 1) {
        throw createRequestCancelledError();
      }
      byteCount += Buffer.byteLength(text);
      if (byteCount > maxBytes) {
        throw new ApiError(413, 'export_too_large', `The export exceeds ${maxBytes} bytes`);
      }
      appendFileSync(fileDescriptor, text);
    }
  });
}
