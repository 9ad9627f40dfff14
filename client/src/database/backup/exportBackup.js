import { deriveRecordId, RECORD_TYPES, serializeBackup } from '@tallybag/common';

import { RECORD_TABLES } from '../core/recordTables.js';
import { mapReferences } from '../core/references.js';
import { selectLiveRecords } from '../core/selectLiveRecords.js';
import { readSetting } from '../core/settings.js';

function convertToBackupList(list) {
  const sortOrder = list.homePosition ?? list.sortOrder;
  return { ...list, sortOrder, isJoined: list.role !== 'owner' };
}

/**
 * Returns the records of a row of `lost_lists` as a private list, by type. They get ids derived from
 * the row's, because the same list can be lost twice or joined again.
 */
function convertLostList({ id: copyId, listId, snapshot }) {
  const entries = Object.entries(JSON.parse(snapshot));
  const ids = entries.flatMap(([, records]) => records.map(({ id }) => id));
  const idMap = new Map(ids.map((id) => [id, deriveRecordId(id, copyId)]));
  const convertRecord = (type, record) => ({
    ...record,
    ...mapReferences(type, record, idMap),
    id: idMap.get(record.id),
    ...(type === 'list' ? { role: 'owner' } : { listId: idMap.get(listId) }),
  });
  return Object.fromEntries(
    entries.map(([type, records]) => [type, records.map((record) => convertRecord(type, record))]),
  );
}

/** Returns the text of a backup of every record, and of each lost list that was not discarded. */
export async function exportBackup(database) {
  const content = await database.read(async (reader) => {
    const lostRows = await reader.getAll('SELECT id, listId, snapshot FROM lost_lists');
    const lostLists = lostRows.map(convertLostList);
    const collections = {};
    for (const type of RECORD_TYPES) {
      const lostRecords = lostLists.flatMap((recordsByType) => recordsByType[type] ?? []);
      collections[RECORD_TABLES[type]] = (await selectLiveRecords(reader, type)).concat(
        lostRecords,
      );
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
