/** Wraps `action` so that a call during an earlier one, as from a double tap, shares its outcome. */
export function createSingleFlight(action) {
  let pendingPromise = null;
  return (argument) => {
    pendingPromise ??= action(argument).finally(() => {
      pendingPromise = null;
    });
    return pendingPromise;
  };
}
