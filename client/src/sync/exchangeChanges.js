import { PULL_PAGE_SIZE } from '@tallybag/common/core';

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

async function getNextPageQuery(database, timeoutCount) {
  const { cursor } = await database.read(readServerState);
  return { since: cursor, limit: getRecordLimit(PULL_PAGE_SIZE, timeoutCount) };
}

/**
 * Returns the `writerId` whose pulls omit what the server stored as it was sent, and the `firstPage`
 * of the pull, `{ response, sentAt }`, if the last push returned it. The id lasts for one run, so a
 * device that later loses records or its cursor receives them all.
 */
async function pushChanges({ database, api }, options) {
  const { accountId, token, socketId, canPushOwnRecords, timeoutCount, signal } = options;
  const limit = getRecordLimit(PUSH_BATCH_SIZE, timeoutCount);
  const query = { accountId, canPushOwnRecords, limit };
  let writerId;
  let entries = await listPendingEntries(database, query);
  while (entries.length > 0) {
    // After a partial batch, pull first: a stream of local edits must not starve the pull.
    const isPartialBatch = entries.length < limit;
    const pull = isPartialBatch ? await getNextPageQuery(database, timeoutCount) : undefined;
    const records = entries.map(({ record }) => record);
    const sentAt = database.getNow();
    const response = await api.sync.push(records, { writerId, socketId, pull, signal, token });
    await storePushResponse(database, { entries, response, sentAt, signal });
    writerId = response.writerId;

    const hasLapsed = response.rejected.some(({ code }) => code === 'pro_required');
    if (hasLapsed || (isPartialBatch && response.rejected.length === 0)) {
      return { writerId, firstPage: response.pull && { response: response.pull, sentAt } };
    }
    entries = await listPendingEntries(database, query);
  }
  return { writerId };
}

async function fetchPage({ database, api }, { token, writerId, timeoutCount, signal }) {
  const { since, limit } = await getNextPageQuery(database, timeoutCount);
  const sentAt = database.getNow();
  try {
    return { response: await api.sync.pull(since, { limit, writerId, signal, token }), sentAt };
  } catch (error) {
    // The account has joined no list. A server restored from an older backup reports no removal.
    if (error.code === 'pro_required' && !signal.aborted) {
      await removeJoinedLists(database);
    }
    throw error;
  }
}

async function pullChanges(services, { firstPage, ...options }) {
  let page = firstPage ?? (await fetchPage(services, options));
  await storePullResponse(services.database, { ...page, signal: options.signal });
  while (page.response.hasMore) {
    page = await fetchPage(services, options);
    await storePullResponse(services.database, { ...page, signal: options.signal });
  }
  return { canPushOwnRecords: page.response.isPro };
}

/** Pushes, then pulls. Returns the server's `{ canPushOwnRecords }`, or throws the first failure. */
export async function exchangeChanges(services, options) {
  let pushResult = {};
  let forbiddenError = null;
  try {
    pushResult = await pushChanges(services, options);
  } catch (error) {
    if (!isForbiddenError(error)) {
      throw error;
    }
    forbiddenError = error;
  }

  // After a 403 on the push, the pull reports whether and why a guest has lost access.
  const result = await pullChanges(services, { ...options, ...pushResult });
  if (forbiddenError) {
    throw forbiddenError;
  }
  return result;
}
