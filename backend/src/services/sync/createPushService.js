import { ApiError } from '../../ApiError.js';
import { createKeyedSemaphore } from '../createKeyedSemaphore.js';
import { pullChanges } from './pullChanges.js';
import { pushRecords } from './pushRecords.js';

// About 20 records, which occupy the main thread for a millisecond or two.
const MAX_MAIN_THREAD_BODY_BYTES = 16 * 1024;
// A waiting push holds its body, also after its client has disconnected.
const MAX_WAITING_PUSH_COUNT = 4;

/** The push is stored, so a refusal must not fail it. The client's own pull then receives that. */
function ignoreRefusal(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/** Stores one push of an account at a time, and a large one in `databaseWorker`. */
export function createPushService({ pool, notifier, databaseWorker }) {
  // An account's pushes all lock its row, so each waiting one would hold a database connection.
  const semaphore = createKeyedSemaphore({
    description: 'Pushes of one account',
    concurrency: 1,
    maxWaitingCount: MAX_WAITING_PUSH_COUNT,
  });

  function storePush({ account, body }) {
    const request = { account, body, serverTime: Date.now() };
    const isLarge = body.length > MAX_MAIN_THREAD_BODY_BYTES;
    return isLarge ? databaseWorker.runTask('pushRecords', request) : pushRecords(pool, request);
  }

  /**
   * `body` holds the request's bytes. Returns the push `response`, and the `page` of `pullChanges` if
   * the body asks for one. After a rejection there is none, because the client may first push again.
   */
  async function push({ account, token, body }) {
    const { response, memberIds, socketId, pull } = await semaphore.runExclusive(account.id, () =>
      storePush({ account, body }),
    );
    notifier.publish(memberIds, socketId);
    if (!pull || response.rejected.length > 0) {
      return { response };
    }
    const { writerId } = response;
    const page = await pullChanges(pool, { ...pull, token, writerId }).catch(ignoreRefusal);
    return { response, page };
  }

  return { push };
}
