import {
  applyFieldDefaults,
  deriveRecordId,
  flatMapBatches,
  LIST_CONTENT_TYPES,
  MAX_CLOCK_AHEAD_MS,
  pickFields,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
} from '@tallybag/common/core';

import { estimateServerTime, findChangedGroups } from './records.js';
import { saveRecords, selectRecordsByIds } from './recordTables.js';
import { mapReferences, updateReferences } from './references.js';

// Changing this value would make a repeated restore duplicate its records.
const DELETED_ID_SALT = 'deleted';

async function selectTombstoneIds(reader) {
  const rows = await reader.getAll('SELECT id FROM tombstones');
  return rows.map(({ id }) => id);
}

/** Tombstones are permanent, so a deleted record returns under the first derived id without one. */
function findAvailableId(id, unavailableIds) {
  let candidateId = id;
  while (unavailableIds.has(candidateId)) {
    candidateId = deriveRecordId(candidateId, DELETED_ID_SALT);
  }
  return candidateId;
}

/** Returns a map from each of `deletedIds` to the id under which every device returns its record. */
export async function deriveRestoredIds(reader, deletedIds) {
  const unavailableIds = new Set([...(await selectTombstoneIds(reader)), ...deletedIds]);
  return new Map(deletedIds.map((id) => [id, findAvailableId(id, unavailableIds)]));
}

async function createIdMap(recordsByType, { chooseId, unavailableIds }) {
  const idMap = new Map();

  function choosePreferredId(record, type) {
    if (RECORD_DEFINITIONS[type].hasDerivedId) {
      return record.id;
    }
    if (!LIST_CONTENT_TYPES.includes(type)) {
      return chooseId(record, type);
    }
    // A record cannot change its sync scope, so the contents of a list with a new id get new ids.
    const listId = idMap.get(record.listId) ?? record.listId;
    return listId === record.listId ? record.id : deriveRecordId(record.id, listId);
  }

  for (const type of RECORD_TYPES) {
    const idPairs = await flatMapBatches(recordsByType[type] ?? [], (records) =>
      records.map((record) => [record.id, choosePreferredId(record, type)]),
    );
    for (const [id, preferredId] of idPairs) {
      idMap.set(id, findAvailableId(preferredId, unavailableIds));
    }
  }
  return idMap;
}

/** A copy keeps its timestamps, so that it loses to edits of the same copy on another device. */
function createCopy(type, original, idMap) {
  const { values, timestamps } = applyFieldDefaults(type, {
    values: original,
    timestamps: original.timestamps,
  });
  const copy = {
    ...values,
    ...mapReferences(type, values, idMap),
    id: idMap.get(original.id),
    timestamps,
    updatedAt: Math.max(...Object.values(timestamps)),
    pendingVersion: 1,
  };
  if (type === 'list') {
    copy.sortOrder = original.homePosition ?? original.sortOrder;
  } else if (LIST_CONTENT_TYPES.includes(type)) {
    copy.listId = idMap.get(original.listId) ?? original.listId;
  }
  return copy;
}

/**
 * Returns `stored` with the field groups that are newer in `copy`, or null if none is. A timestamp
 * after `latestValidTime` comes from a wrong clock, and does not replace a stored value.
 */
function mergeNewerGroups(type, { stored, copy, latestValidTime }) {
  function isNewer([field]) {
    const timestamp = copy.timestamps[field];
    return timestamp > (stored.timestamps[field] ?? 0) && timestamp <= latestValidTime;
  }
  const fields = RECORD_DEFINITIONS[type].groups.filter(isNewer).flat();
  const values = pickFields(copy, fields);
  if (findChangedGroups(type, stored, values).length === 0) {
    return null;
  }
  const timestamps = { ...stored.timestamps, ...pickFields(copy.timestamps, fields) };
  return {
    ...stored,
    ...values,
    timestamps,
    updatedAt: Math.max(...Object.values(timestamps)),
    pendingVersion: stored.pendingVersion + 1,
  };
}

/** Returns `{ id, type, isInserted }` for each of `copies` that was inserted or changed a record. */
async function saveCopies(transaction, type, copies) {
  const latestValidTime = (await estimateServerTime(transaction)) + MAX_CLOCK_AHEAD_MS;
  const ids = copies.map(({ id }) => id);
  const storedRecords = await selectRecordsByIds(transaction, type, ids);
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const changedRecords = copies
    .map((copy) => {
      const stored = storedById.get(copy.id);
      return stored ? mergeNewerGroups(type, { stored, copy, latestValidTime }) : copy;
    })
    .filter((record) => record !== null);
  await saveRecords(transaction, type, changedRecords);
  return changedRecords.map(({ id }) => ({ id, type, isInserted: !storedById.has(id) }));
}

/**
 * Stores `recordsByType` as the account's own, unsynced records, with the references between them
 * kept. A copy that the device already has is merged into it. docs/sync.md lists the callers' ids.
 *
 * `chooseId(record, type)` returns the id for the copy of a list or an independent record. An id
 * with a tombstone, or in `reservedIds`, is replaced by one derived from it. Stored records of
 * `referringTypes` that refer to an original then refer to its copy.
 *
 * Returns `idMap`, from each original id to that of its copy, and `writes`, as from `saveCopies`.
 */
export async function copyRecords(transaction, recordsByType, options) {
  const { chooseId, reservedIds = [], referringTypes = [] } = options;
  const unavailableIds = new Set([...(await selectTombstoneIds(transaction)), ...reservedIds]);
  const idMap = await createIdMap(recordsByType, { chooseId, unavailableIds });
  await updateReferences(transaction, referringTypes, idMap);

  const writesByType = [];
  for (const type of RECORD_TYPES) {
    const writes = await flatMapBatches(recordsByType[type] ?? [], (originals) => {
      const copies = originals.map((original) => createCopy(type, original, idMap));
      return saveCopies(transaction, type, copies);
    });
    writesByType.push(writes);
  }
  return { idMap, writes: writesByType.flat() };
}
