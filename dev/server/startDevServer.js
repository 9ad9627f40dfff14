import { createAiEngine } from '../../backend/src/ai/createAiEngine.js';
import { createApp } from '../../backend/src/app.js';
import { parseConfig } from '../../backend/src/config.js';
import { migrateDatabase } from '../../backend/src/database/migrateDatabase.js';
import { createPool } from '../../backend/src/database/pool.js';
import { createMailer } from '../../backend/src/mail/createMailer.js';
import { createSwitchableAiEngine } from './createSwitchableAiEngine.js';
import { devRoutes } from './devRoutes.js';
import { startMailSink } from './startMailSink.js';

// The secrets are constants so that instances on one database accept each other's codes.
const DEV_ENVIRONMENT = {
  MAIL_FROM: 'Tallybag <sign-in@tallybag.test>',
  AUTH_SECRET: 'auth-secret-for-development',
  BILLING_WEBHOOK_SECRET: `whsec_${btoa('webhook-secret-for-development')}`,
  // Every browser test signs in from the same IP address.
  SIGN_IN_REQUESTS_PER_IP: '1000000',
  AI_REQUESTS_PER_MINUTE: process.env.AI_REQUESTS_PER_MINUTE,
};

/** Links to the dev pages under the host name that the caller used: a phone's is not localhost. */
async function addBillingUrls(request, reply, payload) {
  if (request.routeOptions.url !== '/billing/plans') {
    return payload;
  }
  const origin = `${request.protocol}://${request.host}`;
  return { ...payload, checkoutUrl: `${origin}/dev/checkout`, portalUrl: `${origin}/dev/portal` };
}

/**
 * Starts the production app and AI engines with an SMTP sink and the /dev routes. `webDirectory` is
 * a web export to serve. Returns `{ url, close }`.
 */
export async function startDevServer({
  databaseUrl,
  port = 0,
  host = '127.0.0.1',
  logLevel = 'warn',
  webDirectory,
  onMail,
}) {
  const mailSink = await startMailSink({ onMail });
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailSink.url,
    LOG_LEVEL: logLevel,
  });
  config.webDirectory = webDirectory ?? config.webDirectory;
  const pool = createPool(databaseUrl);
  const realAiEngine = createAiEngine({ speechModelDirectory: process.env.SPEECH_MODEL_DIRECTORY });
  const aiEngine = createSwitchableAiEngine(realAiEngine);

  const app = createApp({ pool, mailer: createMailer(config), aiEngine, config });
  app.addHook('preHandler', aiEngine.trackAccount);
  app.addHook('preSerialization', addBillingUrls);
  app.register(devRoutes, { pool, config, mailSink, aiEngine });

  async function close() {
    const closePromise = app.close();
    // A request in delay mode would otherwise keep the server open until it times out.
    app.server.closeAllConnections();
    await closePromise;
    await Promise.all([realAiEngine.close(), pool.end(), mailSink.close()]);
  }

  try {
    await migrateDatabase(pool);
    await app.listen({ host, port });
  } catch (error) {
    await close();
    throw error;
  }
  return { url: `http://127.0.0.1:${app.server.address().port}`, close };
}
