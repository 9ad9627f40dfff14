import { createStore } from 'zustand/vanilla';
import { summarizeLocalOnlyData } from '../../client/src/database/account/accountData.js';
import {
  copyLostList,
  deleteLostList,
  listLostLists,
} from '../../client/src/database/sharing/lostLists.js';
import { getSharedLists } from '../../client/src/database/sharing/sharedLists.js';
import {
  getPendingCount,
  listRejectedRecords,
} from '../../client/src/database/sync/pendingRecords.js';
import { getLastSyncTime } from '../../client/src/database/sync/serverState.js';
import { createLocalDataActions } from '../../client/src/session/createLocalDataActions.js';
import { createSharingActions } from '../../client/src/session/createSharingActions.js';
import { createSyncEngine } from '../../client/src/sync/createSyncEngine.js';
import { getIsSyncEnabled } from '../../client/src/sync/syncSetting.js';

/** Returns the engine's `status` with the results of the queries that screens run. */
async function readDeviceState(database, { status, canPushOwnRecords }) {
  const hasQueue = status !== 'off' && status !== 'needsConsent';
  const [isEnabled, pendingCount, rejectedRecords, lastSyncAt, sharedLists, lostLists] =
    await Promise.all([
      getIsSyncEnabled(database),
      hasQueue ? getPendingCount(database, { canPushOwnRecords }) : 0,
      hasQueue ? listRejectedRecords(database) : [],
      getLastSyncTime(database),
      getSharedLists(database),
      listLostLists(database),
    ]);
  return { status, isEnabled, pendingCount, rejectedRecords, lastSyncAt, sharedLists, lostLists };
}

/**
 * Combines the sync engine with the actions and queries that the app uses beside it. `options` are
 * those of `createSyncEngine`. `getState()` is synchronous: its value is read again after each
 * action and each change of the engine's state.
 */
export async function createDeviceEngine(options, { isProcessKilled }) {
  const { api: apiClient, database } = options;
  const syncEngine = createSyncEngine(options);
  const localData = createLocalDataActions({ database, syncEngine });
  const store = createStore(() => null);

  async function refreshState() {
    // The database of a killed process does not respond.
    if (!isProcessKilled()) {
      store.setState(await readDeviceState(database, syncEngine.getState()));
    }
  }

  const actions = {
    setSession: syncEngine.setSession,
    setEnabled: syncEngine.setEnabled,
    syncNow: syncEngine.syncNow,
    signOut: localData.detachFromAccount,
    copyDataToAccount: localData.copyDataToAccount,
    removeOtherAccountData: localData.removeOtherAccountData,
    ...createSharingActions({ apiClient, database, syncEngine }),
    keepPrivateCopy: (lostListId) => copyLostList(database, lostListId),
    dismissLostList: (lostListId) => deleteLostList(database, lostListId),
  };
  const refreshingActions = Object.entries(actions).map(([name, action]) => [
    name,
    (...parameters) => action(...parameters).finally(refreshState),
  ]);

  syncEngine.subscribe(refreshState);
  database.subscribe(() => {
    // After a 401 the engine's state no longer changes, and edits still join the queue.
    if (syncEngine.getState().status === 'needsSignIn') {
      refreshState();
    }
  });
  await refreshState();

  return {
    ...Object.fromEntries(refreshingActions),
    getState: store.getState,
    subscribe: store.subscribe,
    setForeground: syncEngine.setForeground,
    getLocalOnlySummary: () => summarizeLocalOnlyData(database),
    stop: syncEngine.stop,
  };
}
