import { randomUUID } from 'node:crypto';
import { getLatestTimestamp, MAX_CLOCK_AHEAD_MS, parseRecord } from '@tallybag/common';
import { commitPush } from './commitPush.js';
import { isRecordOversized } from './isRecordOversized.js';
import { parsePushBody } from './parsePushBody.js';

function validateRecords(inputs, { accountId, serverTime }) {
  const entries = [];
  const rejected = [];
  inputs.forEach((input, index) => {
    const record = isRecordOversized(input)
      ? null
      : parseRecord(input, { privateScopeId: accountId });
    if (record === null) {
      rejected.push({ index, code: 'invalid_record' });
    } else if (getLatestTimestamp(record) > serverTime + MAX_CLOCK_AHEAD_MS) {
      rejected.push({ index, code: 'clock_ahead' });
    } else {
      entries.push({ index, input, record });
    }
  });
  return { entries, rejected };
}

/**
 * Merges the records in the bytes of `body` into the stored ones, in one transaction. Returns the
 * push `response`, the `memberIds` of the accounts to notify, and the body's `socketId` and `pull`.
 */
export async function pushRecords(pool, { account, body, serverTime }) {
  const { records, writerId = randomUUID(), socketId, pull } = parsePushBody(body);
  const validation = validateRecords(records, { accountId: account.id, serverTime });
  const push = { account, entries: validation.entries, writerId };
  const { epoch, rejected, memberIds } = await commitPush(pool, push);

  const allRejected = [...validation.rejected, ...rejected];
  allRejected.sort((first, second) => first.index - second.index);
  const response = { epoch, serverTime, rejected: allRejected, writerId };
  return { response, memberIds, socketId, pull };
}
