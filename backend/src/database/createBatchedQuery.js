import DataLoader from 'dataloader';

// Bounds the size of a result, and the time for which a large one delays the rest of its batch.
const MAX_BATCH_SIZE = 16;

/**
 * Returns `(client, input) => result`. The calls of one event loop iteration share one call of
 * `queryBatch(client, inputs)`, which resolves with a result, or a promise of one, for each input in
 * order. Nothing is cached, so a call sees every commit that preceded it. The inputs are of different
 * accounts, so one that is locked or invalid must not block or fail `queryBatch`.
 */
export function createBatchedQuery(queryBatch) {
  const loadersByClient = new WeakMap();

  function createLoader(client) {
    return new DataLoader((inputs) => queryBatch(client, inputs), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    });
  }

  return function queryInBatch(client, input) {
    if (!loadersByClient.has(client)) {
      loadersByClient.set(client, createLoader(client));
    }
    return loadersByClient.get(client).load(input);
  };
}
