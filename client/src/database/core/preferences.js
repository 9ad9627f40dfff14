import {
  amountMinorSchema,
  categoryIdSchema,
  categoryOrderSchema,
  DEFAULT_VALUE_TIMESTAMP,
  deriveRecordId,
  itemNameSchema,
  recordIdSchema,
  RECORD_DEFINITIONS,
  storeNameSchema,
  timestampSchema,
} from '@tallybag/common/core';

import { updateRecord } from './records.js';
import { findLiveRecord, JSON_ARRAY_SQL, saveRecords } from './recordTables.js';

/** The subject of a kind that has one value for the whole account. */
export const NO_SUBJECT = '';

/** The schema of the value of each kind. A kind's name is stored, and so never changes. */
const VALUE_SCHEMAS = {
  // By product key: the category that the user chose.
  category: categoryIdSchema,
  // By product key: when the user hid it from Restock.
  restockDismissal: timestampSchema,
  // The list that Restock adds to.
  restockTarget: recordIdSchema,
  // By currency: the budget of Spending, in minor units.
  monthlyBudget: amountMinorSchema,
  // By the key of a receipt's line: the name of the item that the user assigned it to.
  receiptName: itemNameSchema,
  // By product key: the store that the user chose.
  store: storeNameSchema,
  // By store key: its aisle order.
  storeAisleOrder: categoryOrderSchema,
};

/** Every device gives a key the same id, so their values merge as one record. */
export function derivePreferenceId(kind, subject) {
  return deriveRecordId(subject, `preference/${kind}`);
}

/** Sync accepts any value for any kind, so one that does not fit its kind reads as unset. */
function parseStoredValue(kind, value) {
  return VALUE_SCHEMAS[kind].safeParse(value).data ?? null;
}

/** Returns the value for `kind` and `subject`, or null. */
export async function readPreference(reader, kind, subject = NO_SUBJECT) {
  const row = await reader.getFirst(
    'SELECT value FROM preferences WHERE kind = ? AND subject = ? AND value IS NOT NULL',
    [kind, subject],
  );
  return row && parseStoredValue(kind, JSON.parse(row.value));
}

/** Returns the values of `kind` that are set, in a map by subject: all, or those of `subjects`. */
export async function readPreferences(reader, kind, subjects) {
  const sql = 'SELECT subject, value FROM preferences WHERE kind = ? AND value IS NOT NULL';
  const rows = subjects
    ? await reader.getAll(`${sql} AND subject IN ${JSON_ARRAY_SQL}`, [
        kind,
        JSON.stringify(subjects),
      ])
    : await reader.getAll(sql, [kind]);
  const entries = rows.map((row) => [row.subject, parseStoredValue(kind, JSON.parse(row.value))]);
  return new Map(entries.filter(([, value]) => value !== null));
}

/** Bypasses the undo journal: Undo of an insert writes a tombstone, which would block the key. */
async function saveUnsetPreference(transaction, key) {
  const { fieldNames, valuesSchema } = RECORD_DEFINITIONS.preference;
  const [record] = await saveRecords(transaction, 'preference', [
    {
      ...valuesSchema.parse({ ...key, value: null }),
      id: derivePreferenceId(key.kind, key.subject),
      timestamps: Object.fromEntries(fieldNames.map((field) => [field, DEFAULT_VALUE_TIMESTAMP])),
      updatedAt: DEFAULT_VALUE_TIMESTAMP,
      pendingVersion: 0,
    },
  ]);
  return record;
}

/** Stores `value` as an undoable edit. Null unsets the preference, which is never deleted. */
export async function writePreference(transaction, kind, subject, value) {
  const changes = { value: VALUE_SCHEMAS[kind].nullable().parse(value) };
  const record =
    (await findLiveRecord(transaction, 'preference', derivePreferenceId(kind, subject))) ??
    (await saveUnsetPreference(transaction, { kind, subject }));
  await updateRecord(transaction, 'preference', record, changes);
}
