import { createTimer, startSystemTimer } from '../sync/timers.js';

// With the request's own time, a renewal or a lapse is noticed within a minute.
const REFRESH_INTERVAL_MS = 45_000;
const PAYMENT_REFRESH_INTERVAL_MS = 3000;

/** Calls `refresh` at intervals between `start` and `stop`, more often while a payment is pending. */
export function createRefreshSchedule(sessionStore, refresh) {
  const timer = createTimer(startSystemTimer, handleTimeout);
  let unsubscribeStore = null;

  function scheduleRefresh() {
    const { isPaymentPending } = sessionStore.getState();
    timer.schedule(isPaymentPending ? PAYMENT_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS);
  }

  function handleTimeout() {
    scheduleRefresh();
    refresh();
  }

  function start() {
    unsubscribeStore ??= sessionStore.subscribe(scheduleRefresh);
    scheduleRefresh();
  }

  function stop() {
    unsubscribeStore?.();
    unsubscribeStore = null;
    timer.cancel();
  }

  return { start, stop };
}
