import { fork } from 'node:child_process';
import { once } from 'node:events';
import { TEST_ENVIRONMENT } from '../../backend/test/createTestBackend.js';

const ENTRY_URL = new URL('./backendProcess.js', import.meta.url);

/** Runs one more backend on a migrated database. Returns `{ url, port, kill }`. */
export async function startBackendProcess({ databaseUrl, smtpUrl }, port = 0) {
  const child = fork(ENTRY_URL, {
    env: { ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl, PORT: port },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exitPromise = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exitPromise]);
  if (typeof url !== 'string') {
    throw new Error(`The backend process exited with status ${url} before listening`);
  }

  /** Kills the process, which aborts its requests in flight. */
  async function kill() {
    child.kill('SIGKILL');
    await exitPromise;
  }

  return { url, port: Number(new URL(url).port), kill };
}
