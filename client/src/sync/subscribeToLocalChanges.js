import { PUSHED_TABLES } from '../database/sync/pendingRecords.js';
import { LOCAL_CHANGE_DELAY_MS } from './getNextStep.js';
import { createTimer } from './timers.js';

/** Calls `listener` once for each burst of local edits. Returns the function that unsubscribes. */
export function subscribeToLocalChanges({ database, startTimer }, listener) {
  const timer = createTimer(startTimer, listener);
  const unsubscribeDatabase = database.subscribe(({ tables, isRemote }) => {
    if (!isRemote && tables.some((table) => PUSHED_TABLES.includes(table))) {
      timer.schedule(LOCAL_CHANGE_DELAY_MS);
    }
  });
  return function unsubscribe() {
    unsubscribeDatabase();
    timer.cancel();
  };
}
