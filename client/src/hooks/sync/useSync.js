import { useSyncExternalStore } from 'react';
import { useSession } from '../account/useSession.js';

export function useSyncEngine() {
  return useSession().syncEngine;
}

/** Selects from the sync engine's `{ status, canPushOwnRecords }`. */
export function useSyncState(selector) {
  const { subscribe, getState } = useSyncEngine();
  return useSyncExternalStore(subscribe, () => selector(getState()));
}
