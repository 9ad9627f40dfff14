import { UNDO_WINDOW_MS } from './records.js';

/**
 * Calls `purge(undoExpiresAt)` one undo window after each `schedulePurge(undoExpiresAt)`, and again
 * at that interval while it fails. A purge that `stop` or an exit cancels runs at the next launch.
 */
export function createPurgeScheduler(purge) {
  const timers = new Set();
  let isStopped = false;

  function schedulePurge(undoExpiresAt) {
    if (isStopped) {
      return;
    }
    const timer = setTimeout(() => {
      timers.delete(timer);
      purge(undoExpiresAt).catch(() => schedulePurge(undoExpiresAt));
    }, UNDO_WINDOW_MS);
    // Only Node has `unref`, without which the timer would delay the exit of the process.
    timer.unref?.();
    timers.add(timer);
  }

  function stop() {
    isStopped = true;
    timers.forEach((timer) => clearTimeout(timer));
  }

  return { schedulePurge, stop };
}
