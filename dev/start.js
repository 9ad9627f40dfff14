// `npm run dev`: the backend in this process, and Expo in a child process that owns the terminal.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createDatabaseIfMissing, getDatabaseUrl } from './server/databases.js';
import { startDevServer } from './server/startDevServer.js';

const DATABASE_NAME = 'tallybag_dev';
// The dev app calls this port on the host that serves its bundle.
const BACKEND_PORT = 3000;

function printSignInCode({ recipient, code }) {
  console.log(`Sign-in code for ${recipient}: ${code}`);
}

/** Returns null, after printing the cause, when the app has to run without a backend. */
async function startBackend() {
  try {
    await createDatabaseIfMissing(DATABASE_NAME);
  } catch (error) {
    console.warn(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.\n` +
        'The app starts without the backend: sign-in, sync and AI entry are unavailable.',
    );
    return null;
  }

  try {
    const backend = await startDevServer({
      databaseUrl: getDatabaseUrl(DATABASE_NAME),
      host: '0.0.0.0',
      port: BACKEND_PORT,
      onMail: printSignInCode,
    });
    console.log(`Backend on ${backend.url}, database ${DATABASE_NAME}. Sign-in codes print here.`);
    return backend;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    console.warn(`Port ${BACKEND_PORT} is in use, so the backend did not start.`);
    return null;
  }
}

function startExpo() {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCliPath, 'start', ...process.argv.slice(2)], {
    cwd: import.meta.dirname,
    // Not EXPO_OFFLINE: it omits the signed-in Expo user, which Expo Go on an iPhone requires.
    env: { EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1', ...process.env },
    stdio: 'inherit',
  });
}

const backend = await startBackend();
const expoProcess = startExpo();
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => expoProcess.kill(signal));
}

const [exitCode] = await once(expoProcess, 'exit');
await backend?.close();
process.exitCode = exitCode ?? 0;
