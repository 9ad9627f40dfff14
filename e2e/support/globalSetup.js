import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createTemporaryDatabase } from '../../backend/test/createTemporaryDatabase.js';
import { finishWebExport } from '../../client/scripts/finishWebExport.js';
import { DEV_DIRECTORY, startBackendProcess } from './startBackendProcess.js';

function exportDevApp() {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCliPath, 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** E2E_APP_URL names a running Expo server to test instead of a fresh export. */
export default async function setUpTests() {
  if (!process.env.E2E_APP_URL) {
    exportDevApp();
    await finishWebExport(join(DEV_DIRECTORY, 'dist'));
  }
  const database = await createTemporaryDatabase();
  const backend = await startBackendProcess(database.url);
  process.env.E2E_DATABASE_URL = database.url;
  process.env.E2E_API_URL = backend.url;

  return async function tearDownTests() {
    await backend.close();
    await database.drop();
  };
}
