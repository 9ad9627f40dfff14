import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/** The PostgreSQL server on which development and tests create their own databases. */
export function getServerUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseUrl(databaseName) {
  const url = new URL(getServerUrl());
  url.pathname = databaseName;
  return url.href;
}

async function queryServer(text, values) {
  const client = new pg.Client({
    connectionString: getServerUrl(),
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
