import { deriveRecordId, flatMapBatches } from '@tallybag/common';

import { updateRecords } from '../core/records.js';
import { JSON_ARRAY_SQL, RECORD_TABLES, selectRecordsByIds } from '../core/recordTables.js';

const DELETED_ID_SALT = 'deleted';

// Whether a row may refer to an id in the table `changed_ids`.
const REFERENCE_CONDITIONS = {
  list: 'categoryOrder IS NOT NULL',
  item: 'categoryId IN changed_ids',
  purchase: 'listId IN changed_ids OR itemId IN changed_ids OR categoryId IN changed_ids',
};

export async function selectTombstoneIds(reader) {
  const rows = await reader.getAll('SELECT id FROM tombstones');
  return new Set(rows.map(({ id }) => id));
}

/** Tombstones are permanent, so a deleted record returns under the first id that has none. */
export function findUndeletedId(id, tombstoneIds) {
  let candidateId = id;
  while (tombstoneIds.has(candidateId)) {
    candidateId = deriveRecordId(candidateId, DELETED_ID_SALT);
  }
  return candidateId;
}

/** Returns the fields of `record` that refer to other records, with `idMap` applied to them. */
export function mapReferences(type, record, idMap) {
  const mapId = (id) => idMap.get(id) ?? id;
  switch (type) {
    case 'list':
      return { categoryOrder: record.categoryOrder?.map(mapId) ?? null };
    case 'item':
      return { listId: mapId(record.listId), categoryId: mapId(record.categoryId) };
    case 'purchase':
      return {
        listId: mapId(record.listId),
        itemId: mapId(record.itemId),
        categoryId: mapId(record.categoryId),
      };
    default:
      return {};
  }
}

/** Applies `idMap` to the references of the stored records of `type`. */
export async function updateReferences(transaction, type, idMap) {
  const changedIds = [...idMap.keys()].filter((id) => idMap.get(id) !== id);
  const rows = await transaction.getAll(
    `WITH changed_ids AS ${JSON_ARRAY_SQL}
     SELECT id FROM ${RECORD_TABLES[type]} WHERE ${REFERENCE_CONDITIONS[type]}`,
    [JSON.stringify(changedIds)],
  );
  const ids = rows.map(({ id }) => id);
  await flatMapBatches(ids, async (batchIds) => {
    const records = await selectRecordsByIds(transaction, type, batchIds);
    const updates = records.map((record) => ({
      record,
      changes: mapReferences(type, record, idMap),
    }));
    return updateRecords(transaction, type, updates);
  });
}
