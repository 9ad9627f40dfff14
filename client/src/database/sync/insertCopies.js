import { deriveRecordId, RECORD_TYPES } from '@tallybag/common';

import { saveRecords } from '../core/recordTables.js';
import { mapReferences } from '../backup/restoredIds.js';

/** Derives an item's id as the restore of a backup does, so that a restore finds the copy. */
function createIdMap({ list: lists, item: items, purchase = [], category = [] }, getCopyId) {
  const newIds = new Map();
  for (const { id } of [...lists, ...purchase, ...category]) {
    newIds.set(id, getCopyId(id));
  }
  for (const { id, listId } of items) {
    newIds.set(id, deriveRecordId(id, newIds.get(listId)));
  }
  return newIds;
}

function convertToOwnList(list) {
  const sortOrder = list.homePosition ?? list.sortOrder;
  return { ...list, sortOrder, role: 'owner', homePosition: null };
}

/**
 * Inserts `rowsByType` as own, unsynced records under the ids `getCopyId(id)`, keeping the
 * references between them. A copy keeps its timestamps, so that it loses to the edits of the same
 * copy on another device. Returns the map from each old id to its new one.
 */
export async function insertCopies(transaction, rowsByType, getCopyId) {
  const newIds = createIdMap(rowsByType, getCopyId);
  for (const type of RECORD_TYPES) {
    const copies = (rowsByType[type] ?? []).map((row) => ({
      ...(type === 'list' ? convertToOwnList(row) : row),
      ...mapReferences(type, row, newIds),
      id: newIds.get(row.id),
      pendingVersion: 1,
    }));
    await saveRecords(transaction, type, copies);
  }
  return newIds;
}
