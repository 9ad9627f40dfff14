import { finished } from 'node:stream';
import { createKeyedSemaphore } from '../services/createKeyedSemaphore.js';

const MAX_WAITING_COUNT = 100;

/**
 * Returns an onRequest hook that lets `concurrency` requests of one `getKey(request)` proceed at a
 * time, each until its response ends. The body of a waiting request is not read, so this also
 * bounds the memory that one account's uploads and downloads hold.
 */
export function createConcurrencyGuard({ description, concurrency, getKey }) {
  const semaphore = createKeyedSemaphore({
    description,
    concurrency,
    maxWaitingCount: MAX_WAITING_COUNT,
  });

  return function limitConcurrency(request, reply, done) {
    async function holdUntilResponseEnd() {
      if (reply.raw.destroyed) {
        return;
      }
      done();
      await new Promise((resolve) => finished(reply.raw, resolve));
    }
    semaphore.runExclusive(getKey(request), holdUntilResponseEnd).catch(done);
  };
}
