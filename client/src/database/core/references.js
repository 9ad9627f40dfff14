import { flatMapBatches, RECORD_DEFINITIONS } from '@tallybag/common/core';

import { updateRecords } from './records.js';
import { JSON_ARRAY_SQL, selectRecordsByIds } from './recordTables.js';

/** Returns the fields of `record` that refer to other records, with `idMap` applied to them. */
export function mapReferences(type, record, idMap) {
  const mapId = (id) => idMap.get(id) ?? id;
  const references = {};
  for (const field of RECORD_DEFINITIONS[type].referenceFields) {
    const value = record[field];
    references[field] = Array.isArray(value) ? value.map(mapId) : mapId(value);
  }
  return references;
}

/** Returns the ids of the stored records of `type` that refer to one of `targetIds`. */
async function selectReferringIds(reader, type, targetIds) {
  const { table, referenceFields, jsonFields } = RECORD_DEFINITIONS[type];
  if (referenceFields.length === 0 || targetIds.length === 0) {
    return [];
  }
  const conditions = referenceFields.map((field) =>
    jsonFields.includes(field)
      ? `EXISTS (SELECT 1 FROM json_each(${table}.${field}) WHERE atom IN target_ids)`
      : `${field} IN target_ids`,
  );
  const rows = await reader.getAll(
    `WITH target_ids AS ${JSON_ARRAY_SQL} SELECT id FROM ${table} WHERE ${conditions.join(' OR ')}`,
    [JSON.stringify(targetIds)],
  );
  return rows.map(({ id }) => id);
}

/** Applies `idMap` to the references of the stored records of `types`, as an edit. */
export async function updateReferences(transaction, types, idMap) {
  const changedIds = [...idMap.keys()].filter((id) => idMap.get(id) !== id);
  for (const type of types) {
    const ids = await selectReferringIds(transaction, type, changedIds);
    await flatMapBatches(ids, async (batchIds) => {
      const records = await selectRecordsByIds(transaction, type, batchIds);
      const updates = records.map((record) => ({
        record,
        changes: mapReferences(type, record, idMap),
      }));
      return updateRecords(transaction, type, updates);
    });
  }
}
