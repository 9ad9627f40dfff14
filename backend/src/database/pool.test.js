import { createTemporaryDatabase } from '../../test/createTemporaryDatabase.js';
import { createPool, withPipelinedTransaction } from './pool.js';

let database;
let pool;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  pool = createPool(database.url);
  await pool.query('CREATE TABLE numbers (value integer PRIMARY KEY)');
});
afterAll(async () => {
  await pool.end();
  await database.drop();
});

test('a failed last query rolls back the pipelined transaction', async () => {
  const transaction = withPipelinedTransaction(pool, async (client) => {
    await client.query('INSERT INTO numbers VALUES (1)');
    return { lastQuery: 'INSERT INTO numbers VALUES (1)' };
  });

  await expect(transaction).rejects.toMatchObject({ code: '23505' });
  expect((await pool.query('SELECT value FROM numbers')).rows).toEqual([]);
});
