import pg from 'pg';
import { rotateOutdatedEpoch } from './rotateOutdatedEpoch.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
// A connection to a pooler or a promoted standby outlives a failover, and would skip `onConnect`.
const CONNECTION_LIFETIME_SECONDS = 60;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// Connection exception, insufficient resources, and server shutdown or startup.
const UNAVAILABLE_SQLSTATE_PREFIXES = ['08', '53', '57P'];
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE_PREFIXES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

function ignoreError() {}

async function prepareConnection(client) {
  // The planner multiplies the cost of a batched query by 10, which must not start JIT compilation.
  await client.query('SET jit = off');
  await rotateOutdatedEpoch(client);
}

/** Each connection checks the sync epoch before it serves a query. */
export function createPool(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    onConnect: prepareConnection,
  });
  // An 'error' event without a listener ends the process. A lost connection needs no handling
  // here: its queries reject, and the pool opens a new one.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** Runs `callback(client)`, which begins and commits a transaction. A throw rolls back. */
async function withRollback(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    return await callback(client);
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Given an error, release() closes the connection instead of returning it to the pool.
    client.release(rollbackError);
  }
}

/** Runs `callback(client)` in a transaction and returns its result. A throw rolls back. */
export function withTransaction(pool, callback) {
  return withRollback(pool, async (client) => {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  });
}

/**
 * Equivalent to `withTransaction`, with two fewer round trips: BEGIN is sent with the first
 * statement of `callback`, and COMMIT with `lastQuery`. `callback` returns `{ result, lastQuery }`,
 * where `lastQuery` is optional. If that query fails, PostgreSQL turns the COMMIT into a rollback.
 * With `lockTimeoutMs`, a statement that waits longer for a lock fails.
 */
export function withPipelinedTransaction(pool, callback, { lockTimeoutMs } = {}) {
  const begin = lockTimeoutMs ? `BEGIN; SET LOCAL lock_timeout = ${lockTimeoutMs}` : 'BEGIN';
  return withRollback(pool, async (client) => {
    const [, { result, lastQuery }] = await Promise.all([client.query(begin), callback(client)]);
    await Promise.all([lastQuery && client.query(lastQuery), client.query('COMMIT')]);
    return result;
  });
}

/** Distinguishes an unreachable PostgreSQL server from a failed statement. */
export function isConnectionError(error) {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => error.code.startsWith(prefix));
  }
  return (
    NETWORK_ERROR_CODES.has(error.code) ||
    CONNECTION_ERROR_MESSAGE_PREFIXES.some((prefix) => error.message?.startsWith(prefix))
  );
}
