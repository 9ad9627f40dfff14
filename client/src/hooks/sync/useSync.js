import { useSyncExternalStore } from 'react';
import { useSession } from '../account/useSession.js';

export function useSyncEngine() {
  return useSession().syncEngine;
}

/** Returns the sync engine's state, or the part that `selector` picks, which must be stable. */
export function useSyncState(selector = (state) => state) {
  const { subscribe, getState } = useSyncEngine();
  return useSyncExternalStore(subscribe, () => selector(getState()));
}
