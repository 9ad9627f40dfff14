import { createBatchedQuery } from '../../database/createBatchedQuery.js';
import { isConnectionError } from '../../database/pool.js';
import { isListDeletion } from './planPush.js';
import { writePushes } from './writePushes.js';

const MAX_BATCHED_RECORD_COUNT = 20;
// Longer than another small push usually holds its locks.
const BATCH_LOCK_TIMEOUT_MS = 20;

async function commitAlone(pool, push) {
  const [result] = await writePushes(pool, [push]);
  return result;
}

/**
 * A batch fails as a whole if one push waits for a lock, overlaps another or throws. Each push then
 * gets a transaction of its own, so that the cause neither delays nor fails the others.
 */
async function commitBatch(pool, pushes) {
  if (pushes.length > 1) {
    try {
      return await writePushes(pool, pushes, { lockTimeoutMs: BATCH_LOCK_TIMEOUT_MS });
    } catch (error) {
      if (isConnectionError(error)) {
        throw error;
      }
    }
  }
  return pushes.map((push) => commitAlone(pool, push));
}

const commitInBatch = createBatchedQuery(commitBatch);

/** Deleting a list takes time in proportion to its items. */
function isSmallPush({ entries }) {
  return (
    entries.length <= MAX_BATCHED_RECORD_COUNT &&
    !entries.some(({ record }) => isListDeletion(record))
  );
}

/**
 * Resolves with the result of `writePushes` for `push`, after its commit. Small pushes that arrive
 * together share a transaction, because most of their cost is per statement and not per record.
 */
export function commitPush(pool, push) {
  return isSmallPush(push) ? commitInBatch(pool, push) : commitAlone(pool, push);
}
