import { createStore } from 'zustand/vanilla';

export const INITIAL_SYNC_STATE = {
  status: 'off',
  isEnabled: true,
  pendingCount: 0,
  rejectedRecords: [],
  lastSyncAt: null,
  sharedLists: {},
  lostLists: [],
};

export function createSyncStore() {
  const store = createStore(() => INITIAL_SYNC_STATE);

  /** Keeps the identity of each value that is unchanged, so that selectors do not re-render. */
  function updateState(values) {
    const state = store.getState();
    const changedEntries = Object.entries(values).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(state[key]),
    );
    if (changedEntries.length > 0) {
      store.setState(Object.fromEntries(changedEntries));
    }
  }

  return { getState: store.getState, subscribe: store.subscribe, updateState };
}
