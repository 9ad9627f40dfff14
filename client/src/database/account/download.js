import { flatMapBatches, RECORD_TYPES } from '@tallybag/common/core';

import { RECORD_TABLES } from '../core/recordTables.js';
import { readSetting, setSetting, writeSetting } from '../core/settings.js';
import { markListsUploaded, storeEpoch } from '../sync/serverState.js';
import { mergeRemoteRecords } from '../sync/storePullResponse.js';
import { convertToSyncRecord } from '../sync/syncRecords.js';

async function countLists(reader) {
  const { listCount } = await reader.getFirst('SELECT count(*) AS listCount FROM lists');
  return listCount;
}

/** True if the device's data belongs to `accountId` and no download is stored. */
export function isDownloadNeeded(database, accountId) {
  return database.read(
    async (reader) =>
      (await readSetting(reader, 'dataAccountId')) === accountId &&
      (await readSetting(reader, 'downloadedListCount')) === null,
  );
}

export function resetDownload(database) {
  return setSetting(database, 'downloadedListCount', null);
}

/**
 * Merges `backup`, the export of `accountId`, as a pull would: ids are kept, and a record that the
 * device has deleted is skipped. The setting `downloadedListCount` then counts the new lists.
 */
export function storeDownload(database, { accountId, backup }) {
  async function storeRecords(transaction) {
    if (backup.syncEpoch) {
      await storeEpoch(transaction, backup.syncEpoch);
    }
    const initialListCount = await countLists(transaction);
    for (const type of RECORD_TYPES) {
      await flatMapBatches(backup[RECORD_TABLES[type]], async (rows) => {
        const records = rows.map((row) => convertToSyncRecord(type, row, accountId));
        await mergeRemoteRecords(transaction, type, records);
        await markListsUploaded(transaction, records);
        return [];
      });
    }
    const listCount = (await countLists(transaction)) - initialListCount;
    await writeSetting(transaction, 'downloadedListCount', listCount);
  }
  return database.write(storeRecords, { isRemote: true });
}
