import pg from 'pg';
import { CHANGE_CHANNEL } from './syncAccountRepository.js';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/**
 * Holds one LISTEN connection and reopens it when it ends. Calls `onChange(payload)` for each
 * notification, and `onListen()` after each connection, since notifications are not queued.
 */
export function startChangeListener(databaseUrl, { onChange, onListen, onError }) {
  let client;
  let reconnectTimeout;
  let isStopped = false;

  async function connect() {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('notification', ({ payload }) => onChange(payload));
    client.on('error', onError);
    client.once('end', () => {
      if (!isStopped) {
        reconnectTimeout = setTimeout(connect, RECONNECT_DELAY_MS);
      }
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      onListen();
    } catch {
      // Requests already log the outage. Ending the client schedules the next attempt.
      await client.end();
    }
  }

  async function stop() {
    isStopped = true;
    clearTimeout(reconnectTimeout);
    await client.end();
  }

  const firstAttempt = connect();
  return { firstAttempt, stop };
}
