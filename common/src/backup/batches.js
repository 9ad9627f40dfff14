const BATCH_SIZE = 500;

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns the concatenated results of `mapBatch(batch)` for consecutive slices of `values`. Between
 * slices the app handles touches, so that a large backup does not freeze it.
 */
export async function flatMapBatches(values, mapBatch) {
  const results = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) {
      await yieldToEventLoop();
    }
    results.push(...(await mapBatch(values.slice(startIndex, startIndex + BATCH_SIZE))));
  }
  return results;
}
