import { readSetting } from '../core/settings.js';
import { selectLostLists } from '../sharing/lostLists.js';
import { countPendingRecords, selectRejectedRecords } from './pendingRecords.js';
import { readServerState } from './serverState.js';
import { selectSharedLists } from '../sharing/sharedLists.js';

/** Returns the stored part of the sync state. `isPro` decides which changes count as pending. */
export function readSyncSummary(database, { isPro }) {
  return database.read(async (reader) => ({
    isEnabled: (await readSetting(reader, 'syncEnabled')) ?? true,
    pendingCount: await countPendingRecords(reader, { isPro }),
    rejectedRecords: await selectRejectedRecords(reader),
    lastSyncAt: (await readServerState(reader)).lastSyncAt,
    sharedLists: await selectSharedLists(reader),
    lostLists: await selectLostLists(reader),
  }));
}
