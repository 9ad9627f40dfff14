import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/** Development and tests use their own databases, on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function queryServer(text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseName) {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await queryServer(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

export async function dropDatabase(databaseName) {
  await queryServer(`DROP DATABASE ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
