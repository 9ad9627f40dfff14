import { createSqliteConnection } from '../../../../test/createSqliteConnection.js';
import { CREATE_TABLES_SQL } from './001_createTables.js';
import { recomputeProductKeys } from './004_recomputeProductKeys.js';

async function migrateKeys(table, insertSql) {
  const connection = createSqliteConnection();
  await connection.execAsync(CREATE_TABLES_SQL);
  await connection.execAsync(insertSql);
  await recomputeProductKeys(connection);
  const rows = await connection.getAllAsync(`SELECT normalizedName FROM ${table} ORDER BY 1`, []);
  return rows.map(({ normalizedName }) => normalizedName);
}

test('every stored item gets its product key', async () => {
  const keys = await migrateKeys(
    'items',
    `INSERT INTO items (id, listId, name, normalizedName, quantity, priceBasis, categoryId, source,
       createdAt, timestamps, updatedAt)
     SELECT key, 'list', value, value, 1, 'unit', 'other', 'manual', 0, '{}', 0
     FROM json_each('["eggs", "egg", "peppers", "za’atar"]')`,
  );

  expect(keys).toEqual(['egg', 'egg', 'peppers', "za'atar"]);
});

test('two remembered choices for one product become one', async () => {
  const keys = await migrateKeys(
    'category_choices',
    `INSERT INTO category_choices VALUES ('egg', 'dairy'), ('eggs', 'deli')`,
  );

  expect(keys).toEqual(['egg']);
});
