import { LIST_CONTENT_TYPES } from '@tallybag/common/core';

import { JSON_ARRAY_SQL, RECORD_TABLES } from '../core/recordTables.js';

// The server acknowledges a change to a deleted record and drops it. Only the next complete pull
// shows whether that happened, so a change counts as unsent until then.
const TRACKED_TYPES = ['list', ...LIST_CONTENT_TYPES];

const PENDING_IDS_SQL = TRACKED_TYPES.map(
  (type) => `SELECT id FROM ${RECORD_TABLES[type]} WHERE pendingVersion > 0`,
).join(' UNION ALL ');

/** Call with the item `records` as an edit by the user left them, so that a deletion cannot lose it. */
export async function markUnsentEdits(transaction, records) {
  await transaction.modifyTable(
    'unsent_changes',
    `INSERT INTO unsent_changes (id, editedAt)
     SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET editedAt = coalesce(editedAt, excluded.editedAt)`,
    [JSON.stringify(records.map(({ id, updatedAt }) => [id, updatedAt]))],
  );
}

/** Call for the `records` that a push acknowledged. */
export async function markUnconfirmed(transaction, records) {
  const ids = records.filter(({ type }) => TRACKED_TYPES.includes(type)).map(({ id }) => id);
  await transaction.modifyTable(
    'unsent_changes',
    'INSERT OR IGNORE INTO unsent_changes (id) SELECT value FROM json_each(?)',
    [JSON.stringify(ids)],
  );
}

/** Call after the last page of a pull. A change that still waits for its push stays unsent. */
export async function confirmPushedChanges(transaction) {
  await transaction.modifyTable(
    'unsent_changes',
    `DELETE FROM unsent_changes WHERE id NOT IN (${PENDING_IDS_SQL})`,
  );
}

/** Returns how many of `records`, which are a list and its contents, have an unsent change. */
export async function countUnsentRecords(reader, records) {
  const rows = await reader.getAll(`SELECT id FROM unsent_changes WHERE id IN ${JSON_ARRAY_SQL}`, [
    JSON.stringify(records.map(({ id }) => id)),
  ]);
  const unsentIds = new Set(rows.map(({ id }) => id));
  return records.filter(({ id, pendingVersion }) => pendingVersion > 0 || unsentIds.has(id)).length;
}
