import { RECORD_TYPES } from '@tallybag/common';

import { insertRecords } from '../records.js';
import { pickSyncedFields } from './syncRecords.js';

/** Returns the fields of `row` that refer to other records, or that a copy stores differently. */
function mapReferences(type, row, mapId) {
  switch (type) {
    case 'list':
      return {
        sortOrder: row.homePosition ?? row.sortOrder,
        categoryOrder: row.categoryOrder?.map(mapId) ?? null,
      };
    case 'item':
      return { listId: mapId(row.listId), categoryId: mapId(row.categoryId) };
    case 'purchase':
      return {
        listId: mapId(row.listId),
        itemId: mapId(row.itemId),
        categoryId: mapId(row.categoryId),
      };
    default:
      return {};
  }
}

/**
 * Inserts `rowsByType` as own, unsynced records under new ids, keeping the references between
 * them. Returns the map from each old id to its new one.
 */
export async function insertCopies(transaction, rowsByType) {
  const allRows = Object.values(rowsByType).flat();
  const newIds = new Map(allRows.map(({ id }) => [id, transaction.createId()]));
  const mapId = (id) => newIds.get(id) ?? id;

  for (const type of RECORD_TYPES) {
    const copies = (rowsByType[type] ?? []).map((row) => ({
      ...pickSyncedFields(type, row),
      ...mapReferences(type, row, mapId),
      id: mapId(row.id),
    }));
    await insertRecords(transaction, type, copies);
  }
  return newIds;
}
