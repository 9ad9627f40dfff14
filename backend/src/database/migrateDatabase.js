import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

/** Applies the pending migrations. Processes that start together wait on an advisory lock. */
export async function migrateDatabase(pool) {
  // Building an index on a large table can exceed the pool's query timeout.
  const client = new pg.Client({ ...pool.options, query_timeout: undefined });
  await client.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
