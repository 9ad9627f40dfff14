import { LIST_CONTENT_TYPES } from '@tallybag/common';

import { JSON_ARRAY_SQL, RECORD_TABLES } from '../core/recordTables.js';

// The server acknowledges a change to a deleted record and drops it. Only the next complete pull
// shows whether that happened, so a change counts as unsent until then.
const TRACKED_TYPES = ['list', ...LIST_CONTENT_TYPES];

const PENDING_IDS_SQL = TRACKED_TYPES.map(
  (type) => `SELECT id FROM ${RECORD_TABLES[type]} WHERE pendingVersion > 0`,
).join(' UNION ALL ');

/** Call for the item `records` that the user edited, to offer them back after a deletion. */
export async function markUnsentEdits(transaction, records) {
  await transaction.modifyTable(
    'unsent_changes',
    'INSERT OR REPLACE INTO unsent_changes (id, isEdit) SELECT value, 1 FROM json_each(?)',
    [JSON.stringify(records.map(({ id }) => id))],
  );
}

/** Call for the `records` that a push acknowledged. */
export async function markUnconfirmed(transaction, records) {
  const ids = records.filter(({ type }) => TRACKED_TYPES.includes(type)).map(({ id }) => id);
  await transaction.modifyTable(
    'unsent_changes',
    'INSERT OR IGNORE INTO unsent_changes (id, isEdit) SELECT value, 0 FROM json_each(?)',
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
