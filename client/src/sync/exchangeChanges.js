import { PULL_PAGE_SIZE } from '@tallybag/common';

import { listPendingEntries } from '../database/sync/pendingRecords.js';
import { readServerState } from '../database/sync/serverState.js';
import { removeJoinedLists } from '../database/sharing/sharedLists.js';
import { storePullResponse } from '../database/sync/storePullResponse.js';
import { storePushResponse } from '../database/sync/storePushResponse.js';
import { isForbiddenError } from '../services/api/ApiError.js';

// About 130 KB.
const PUSH_BATCH_SIZE = 200;
const MIN_REQUEST_RECORD_COUNT = 10;
const TIMEOUT_SIZE_DIVISOR = 4;

/** On a slow link a request of `fullSize` records would time out on every attempt. */
function getRecordLimit(fullSize, timeoutCount) {
  const reducedSize = Math.floor(fullSize / TIMEOUT_SIZE_DIVISOR ** timeoutCount);
  return Math.max(MIN_REQUEST_RECORD_COUNT, reducedSize);
}

async function pushChanges({ database, api }, options) {
  const { accountId, token, canPushOwnRecords, timeoutCount, signal } = options;
  const limit = getRecordLimit(PUSH_BATCH_SIZE, timeoutCount);
  const query = { accountId, canPushOwnRecords, limit };
  let entries = await listPendingEntries(database, query);
  while (entries.length > 0) {
    const records = entries.map(({ record }) => record);
    const sentAt = database.getNow();
    const response = await api.sync.push(records, { signal, token });
    await storePushResponse(database, { entries, response, sentAt, signal });

    // After a partial batch, pull first: a stream of local edits must not starve the pull.
    const hasLapsed = response.rejected.some(({ code }) => code === 'pro_required');
    const isComplete = entries.length < limit && response.rejected.length === 0;
    if (hasLapsed || isComplete) {
      return;
    }
    entries = await listPendingEntries(database, query);
  }
}

async function fetchPage({ database, api }, cursor, options) {
  try {
    return await api.sync.pull(cursor, options);
  } catch (error) {
    // The account has joined no list. A server restored from an older backup reports no removal.
    if (error.code === 'pro_required' && !options.signal.aborted) {
      await removeJoinedLists(database);
    }
    throw error;
  }
}

async function pullChanges(services, { token, timeoutCount, signal }) {
  const { database } = services;
  const limit = getRecordLimit(PULL_PAGE_SIZE, timeoutCount);
  let { cursor } = await database.read(readServerState);
  let response;
  do {
    const sentAt = database.getNow();
    response = await fetchPage(services, cursor, { limit, signal, token });
    await storePullResponse(database, { response, sentAt, signal });
    cursor = response.cursor;
  } while (response.hasMore);
  return { canPushOwnRecords: response.isPro };
}

/** Pushes, then pulls. Returns the server's `{ canPushOwnRecords }`, or throws the first failure. */
export async function exchangeChanges(services, options) {
  let forbiddenError = null;
  try {
    await pushChanges(services, options);
  } catch (error) {
    if (!isForbiddenError(error)) {
      throw error;
    }
    forbiddenError = error;
  }

  // After a 403 on the push, the pull reports whether and why a guest has lost access.
  const result = await pullChanges(services, options);
  if (forbiddenError) {
    throw forbiddenError;
  }
  return result;
}
