/** Returns the JSON value stored under `key`, or null. */
export async function readSetting(reader, key) {
  const row = await reader.getFirst('SELECT value FROM settings WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export async function writeSetting(transaction, key, value) {
  await transaction.modifyTable(
    'settings',
    `INSERT INTO settings (key, value) VALUES (?, ?)
     ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value <> excluded.value`,
    [key, JSON.stringify(value ?? null)],
  );
}

export function getSetting(database, key) {
  return database.read((reader) => readSetting(reader, key));
}

/** Returns a Map from each stored key to its value. */
export async function getSettings(database) {
  const rows = await database.read((reader) => reader.getAll('SELECT key, value FROM settings'));
  return new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function setSetting(database, key, value) {
  return database.write((transaction) => writeSetting(transaction, key, value));
}
