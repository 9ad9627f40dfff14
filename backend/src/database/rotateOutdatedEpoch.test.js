import { createTemporaryDatabase } from '../../test/createTemporaryDatabase.js';
import { startTcpProxy } from '../../test/startTcpProxy.js';
import { migrateDatabase } from './migrateDatabase.js';
import { createPool, withTransaction } from './pool.js';

const IDENTITY_PARTS = ['cluster identifier', 'timeline', 'database OID', 'table OID'];

let database;
let pool;
let initialEpoch;

async function readEpoch(client) {
  return (await client.query('SELECT epoch FROM sync_epoch')).rows[0].epoch;
}

function createTestPool(databaseUrl = database.url) {
  const testPool = createPool(databaseUrl);
  onTestFinished(() => testPool.end());
  return testPool;
}

/** Makes the stored identity differ from the current one, as it does in a restored database. */
async function changeStoredIdentity(partName) {
  const { rows } = await pool.query('SELECT database_identity FROM sync_epoch');
  const parts = rows[0].database_identity.split('/');
  const identity = parts.with(IDENTITY_PARTS.indexOf(partName), '0').join('/');
  await pool.query('UPDATE sync_epoch SET database_identity = $1', [identity]);
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  pool = createPool(database.url);
  await migrateDatabase(pool);
});
beforeEach(async () => {
  await pool.query('UPDATE sync_epoch SET database_identity = get_database_identity()');
  initialEpoch = await readEpoch(pool);
});
afterAll(async () => {
  await pool.end();
  await database.drop();
});

test('a restart on the same database keeps the epoch', async () => {
  expect(await readEpoch(createTestPool())).toBe(initialEpoch);
});

test.each(IDENTITY_PARTS)('a start with another %s rotates the epoch', async (partName) => {
  await changeStoredIdentity(partName);

  expect(await readEpoch(createTestPool())).not.toBe(initialEpoch);
});

test('a restore of the tables into the same database rotates the epoch', async () => {
  await pool.query(`
    CREATE TABLE restored AS TABLE sync_epoch;
    DROP TABLE sync_epoch;
    ALTER TABLE restored RENAME TO sync_epoch`);

  expect(await readEpoch(createTestPool())).not.toBe(initialEpoch);
});

test('a connection that returns after a failover rotates the epoch', async () => {
  const proxy = await startTcpProxy(database.url);
  onTestFinished(() => proxy.close());
  const proxiedPool = createTestPool(proxy.url);
  await readEpoch(proxiedPool);

  await proxy.disconnect();
  await changeStoredIdentity('timeline');
  await proxy.reconnect();

  await expect.poll(() => readEpoch(proxiedPool)).not.toBe(initialEpoch);
});

test('processes that start together agree on the new epoch', async () => {
  await changeStoredIdentity('timeline');

  const epochs = await Promise.all(Array.from({ length: 4 }, () => readEpoch(createTestPool())));

  expect(new Set(epochs).size).toBe(1);
});

test('a read-only connection opens and keeps the epoch', async () => {
  await changeStoredIdentity('timeline');
  const url = new URL(database.url);
  url.searchParams.set('options', '-c default_transaction_read_only=on');

  expect(await readEpoch(createTestPool(url.href))).toBe(initialEpoch);
});

test('a role that is not a superuser reads every part of the identity', async () => {
  const { rows } = await withTransaction(pool, async (client) => {
    await client.query('SET LOCAL ROLE pg_database_owner');
    return client.query('SELECT get_database_identity() AS identity');
  });

  expect(rows[0].identity).toMatch(/^\d+\/[0-9A-F]{8}\/\d+\/\d+$/);
});
