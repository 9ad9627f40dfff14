// setTimeout fires at once when its delay exceeds 32 bits, so a later expiry takes several timers.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/**
 * Calls `listener` when the entitlement in `sessionStore` may have expired. The timer is set at
 * each change of the store. Returns the function that unsubscribes.
 */
export function subscribeToExpiry(sessionStore, listener) {
  let timer = null;

  const unsubscribeStore = sessionStore.subscribe(() => {
    const { isPro, entitlement } = sessionStore.getState();
    clearTimeout(timer);
    if (isPro) {
      const delayMs = Math.min(entitlement.expiresAt - Date.now(), MAX_TIMER_DELAY_MS);
      timer = setTimeout(listener, delayMs);
    }
  });

  return function unsubscribe() {
    unsubscribeStore();
    clearTimeout(timer);
  };
}
