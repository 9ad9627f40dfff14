import { RECORD_TYPES, serializeBackup } from '@tallybag/common';

import { RECORD_TABLES } from '../core/recordTables.js';
import { selectLiveRecords } from '../core/selectLiveRecords.js';
import { readSetting } from '../core/settings.js';

function convertToBackupList(list) {
  const sortOrder = list.homePosition ?? list.sortOrder;
  return { ...list, sortOrder, isJoined: list.role !== 'owner' };
}

/** Returns the text of a backup of every record. */
export async function exportBackup(database) {
  const content = await database.read(async (reader) => {
    const collections = {};
    for (const type of RECORD_TYPES) {
      collections[RECORD_TABLES[type]] = await selectLiveRecords(reader, type);
    }
    return {
      ...collections,
      lists: collections.lists.map(convertToBackupList),
      exportedAt: database.getNow(),
      accountId: await readSetting(reader, 'dataAccountId'),
    };
  });
  return serializeBackup(content);
}
