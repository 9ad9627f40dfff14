import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const DEV_DIRECTORY = join(import.meta.dirname, '../../dev');

/** Starts the dev backend, which also serves the dev web build. Returns `{ url, close }`. */
export async function startBackendProcess(databaseUrl = process.env.E2E_DATABASE_URL) {
  const child = fork(
    join(import.meta.dirname, 'serveBackend.js'),
    [databaseUrl, join(DEV_DIRECTORY, 'dist')],
    { execArgv: [] },
  );
  const exitPromise = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exitPromise]);
  if (typeof url !== 'string') {
    throw new Error(`the backend process exited with code ${url} before listening`);
  }

  async function close() {
    child.disconnect();
    await exitPromise;
  }
  return { url, close };
}
