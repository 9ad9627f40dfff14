import { deriveRecordId } from '@tallybag/common';

const DELETED_ID_SALT = 'deleted';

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
