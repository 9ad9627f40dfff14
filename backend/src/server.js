import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { createAiEngine } from './ai/createAiEngine.js';
import { createApp } from './app.js';
import { ConfigError, parseConfig } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createPool, isConnectionError } from './database/pool.js';
import { createMailer } from './mail/createMailer.js';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));
// Longer than the AI timeout, so that requests in flight can finish.
const SHUTDOWN_TIMEOUT_MS = 35_000;

/** A failure is only logged: accounts and sync work without the engines. */
async function warmUpAiEngine(aiEngine, { log, signal }) {
  try {
    await aiEngine.warmUp(signal);
    log.info('The AI engines are loaded');
  } catch (error) {
    if (!signal.aborted) {
      log.error({ err: error }, 'An AI engine failed to load');
    }
  }
}

/** A failure stops the start: the operator chose this model, and voice entry would fail without it. */
async function loadSpeechModel(aiEngine) {
  try {
    await aiEngine.loadSpeechEngine();
  } catch (error) {
    throw new ConfigError(`SPEECH_MODEL_DIRECTORY cannot be used: ${error.message}`);
  }
}

async function startServer() {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const config = parseConfig(process.env);
  const aiEngine = createAiEngine(config);
  if (config.speechModelDirectory) {
    await loadSpeechModel(aiEngine);
  }
  const pool = createPool(config.databaseUrl);
  await migrateDatabase(pool);

  const app = createApp({ pool, mailer: createMailer(config), aiEngine, config });
  const warmUpController = new AbortController();

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) {
      app.log.error({ err }, 'Shutting down after an uncaught error');
    } else {
      app.log.info({ signal }, 'Shutting down');
    }
    warmUpController.abort();
    await app.close();
    await Promise.all([aiEngine.close(), pool.end()]);
  });

  await app.listen({ host: config.host, port: config.port });
  app.log.info(`The speech engine is ${aiEngine.speechEngineName}`);
  await warmUpAiEngine(aiEngine, { log: app.log, signal: warmUpController.signal });
}

try {
  await startServer();
} catch (error) {
  if (error instanceof ConfigError) {
    console.error(error.message);
  } else if (isConnectionError(error)) {
    console.error(`PostgreSQL is unreachable at DATABASE_URL: ${error.message || error.code}`);
  } else {
    console.error(error);
  }
  process.exit(1);
}
