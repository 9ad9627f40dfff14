import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { createLoggerOptions, RequestLogController } from './logging.js';
import { addAccountRoutes } from './routes/accountRoutes.js';
import { addAiRoutes } from './routes/aiRoutes.js';
import { addBillingRoutes } from './routes/billingRoutes.js';
import { handleError } from './routes/errorHandler.js';
import { addHealthRoutes } from './routes/healthRoutes.js';
import { addSharingRoutes } from './routes/sharingRoutes.js';
import { addSyncRoutes } from './routes/syncRoutes.js';
import { addWebAppRoutes } from './routes/webAppRoutes.js';
import { createDatabaseWorker } from './services/createDatabaseWorker.js';

const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

// Merged into Helmet's default policy.
const CONTENT_SECURITY_POLICY_DIRECTIVES = {
  // SQLite runs as WebAssembly in a worker, and the microphone's AudioWorklet is a blob.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'", 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  imgSrc: ["'self'", 'data:', 'blob:'],
  // The build's EXPO_PUBLIC_API_URL may name another origin than the one that serves the page.
  connectSrc: ["'self'", 'data:', 'blob:', 'http:', 'https:', 'ws:', 'wss:'],
  // This directive would break a page served over plain HTTP.
  upgradeInsecureRequests: null,
};

// Any origin is safe to allow: requests are authorized by a bearer header, never by a cookie.
const CORS_OPTIONS = {
  methods: ['GET', 'HEAD', 'POST', 'DELETE'],
  exposedHeaders: ['retry-after'],
  maxAge: 7200,
};

/** Builds Helmet's middleware once. @fastify/helmet would build it again for each request. */
function addSecurityHeaders(app) {
  const setHeaders = helmet({
    contentSecurityPolicy: { directives: CONTENT_SECURITY_POLICY_DIRECTIVES },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, done));
}

/** The web build's files replace this header with their own. */
function disableCaching(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('cache-control', 'no-store');
    done();
  });
}

/** Without this, the keep-alive connection of a request in flight would delay `app.close()`. */
function closeConnectionsOnShutdown(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}

/** Closes a connection whose upload or download has stalled, but not one that awaits its handler. */
function closeStalledTransfers(app, idleTimeoutMs) {
  app.server.on('request', (request, response) => {
    response.setTimeout(idleTimeoutMs, () => {
      if (!request.complete || response.headersSent) {
        response.destroy();
      }
    });
  });
}

/** The caller owns `pool`, `mailer` and `aiEngine`, and closes them after the app. */
export function createApp({ pool, mailer, aiEngine, config, logStream }) {
  const app = Fastify({
    logger: createLoggerOptions({ level: config.logLevel, stream: logStream }),
    logController: new RequestLogController(),
    trustProxy: config.trustProxy,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.decorate('pool', pool);
  app.decorateRequest('account', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  closeConnectionsOnShutdown(app);
  closeStalledTransfers(app, config.transferIdleTimeoutMs);

  addSecurityHeaders(app);
  disableCaching(app);
  app.register(cors, CORS_OPTIONS);
  app.register(compress, { globalDecompression: false });

  const databaseWorker = createDatabaseWorker(config.databaseUrl);
  app.addHook('onClose', databaseWorker.close);

  app.register(addHealthRoutes, { pool });
  app.register(addAccountRoutes, { pool, mailer, databaseWorker, config });
  app.register(addBillingRoutes, { pool, config });
  app.register(addAiRoutes, { pool, aiEngine, config });
  app.register(addSyncRoutes, { pool, databaseWorker, config });
  app.register(addSharingRoutes, { pool, config });
  app.register(addWebAppRoutes, { config });
  return app;
}
