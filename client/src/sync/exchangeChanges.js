import { listPendingEntries } from '../database/sync/pendingRecords.js';
import { readServerState } from '../database/sync/serverState.js';
import { storePullResponse } from '../database/sync/storePullResponse.js';
import { storePushResponse } from '../database/sync/storePushResponse.js';

// About 130 KB, which a weak mobile connection uploads within the request timeout.
const PUSH_BATCH_SIZE = 200;

async function pushChanges({ database, api }, { accountId, token, isPro, signal }) {
  const query = { accountId, isPro, limit: PUSH_BATCH_SIZE };
  let entries = await listPendingEntries(database, query);
  while (entries.length > 0) {
    const records = entries.map(({ record }) => record);
    const response = await api.sync.push(records, { signal, token });
    await storePushResponse(database, { entries, response, signal });

    // After a partial batch, pull first: a stream of local edits must not starve the pull.
    const hasLapsed = response.rejected.some(({ code }) => code === 'pro_required');
    const isComplete = entries.length < PUSH_BATCH_SIZE && response.rejected.length === 0;
    if (hasLapsed || isComplete) {
      return;
    }
    entries = await listPendingEntries(database, query);
  }
}

async function pullChanges({ database, api }, { token, signal }) {
  let { cursor } = await database.read(readServerState);
  let response;
  do {
    response = await api.sync.pull(cursor, { signal, token });
    await storePullResponse(database, { response, signal });
    cursor = response.cursor;
  } while (response.hasMore);
  return { isPro: response.isPro };
}

/** Pushes, then pulls. Returns `{ isPro }` as the server sees it, or throws the first failure. */
export async function exchangeChanges(services, session) {
  let forbiddenError = null;
  try {
    await pushChanges(services, session);
  } catch (error) {
    if (error.status !== 403) {
      throw error;
    }
    forbiddenError = error;
  }

  // A guest whose push is refused learns from the pull that, and why, it lost access.
  const result = await pullChanges(services, session);
  if (forbiddenError) {
    throw forbiddenError;
  }
  return result;
}
