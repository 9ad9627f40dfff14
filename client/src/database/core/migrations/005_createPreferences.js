import { derivePreferenceId } from '../preferences.js';
import { createRecordIndexes, RECORD_COLUMNS } from './001_createTables.js';

// The old tables have no time of change. 1 beats an unset value and loses to any later choice.
const TIMESTAMPS_JSON = JSON.stringify({ kind: 0, subject: 0, value: 1 });

const CREATE_TABLE_SQL = `
  CREATE TABLE preferences (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    subject TEXT NOT NULL,
    value TEXT,
    ${RECORD_COLUMNS}
  );
  CREATE INDEX preferences_by_key ON preferences (kind, subject);
  ${createRecordIndexes('preferences')}`;

async function moveToPreferences(connection, { table, column, kind }) {
  const oldRows = await connection.getAllAsync(`SELECT * FROM ${table}`, []);
  const rows = oldRows.map((row) => {
    const subject = row.normalizedName;
    return [derivePreferenceId(kind, subject), subject, row[column]];
  });
  await connection.runAsync(
    `INSERT INTO preferences
       (id, kind, subject, value, timestamps, updatedAt, pendingVersion)
     SELECT value ->> 0, ?, value ->> 1, value -> 2, ?, 1, 1 FROM json_each(?)`,
    [kind, TIMESTAMPS_JSON, JSON.stringify(rows)],
  );
  await connection.execAsync(`DROP TABLE ${table}`);
}

export async function createPreferences(connection) {
  await connection.execAsync(CREATE_TABLE_SQL);
  await moveToPreferences(connection, {
    table: 'category_choices',
    column: 'categoryId',
    kind: 'category',
  });
  await moveToPreferences(connection, {
    table: 'restock_dismissals',
    column: 'dismissedAt',
    kind: 'restockDismissal',
  });
}
