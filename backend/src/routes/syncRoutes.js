import { z } from 'zod';
import { createChangeNotifier } from '../services/sync/createChangeNotifier.js';
import { createPushService } from '../services/sync/createPushService.js';
import { pullChanges } from '../services/sync/pullChanges.js';
import { requirePushAccess } from '../services/sync/syncAccess.js';
import { pullQuerySchema } from '../services/sync/syncSchemas.js';
import { createConcurrencyGuard } from './createConcurrencyGuard.js';
import { getBearerToken, requireAccount, requireBearerToken } from './guards.js';
import { addLiveRoutes } from './liveRoutes.js';

const PUSH_BODY_LIMIT_BYTES = 8 * 1024 * 1024;
// More than one, so that a device's slow upload does not hold up the account's other devices.
const UPLOADS_PER_ACCOUNT = 3;
const PULLS_PER_SESSION = 2;

const pushSchema = z.instanceof(Buffer, { error: 'Expected JSON' });

/** Serializes `fields`, which must not be empty, and one more property whose value is JSON text. */
function serializeWithJson(fields, key, json) {
  return `${JSON.stringify(fields).slice(0, -1)},"${key}":${json}}`;
}

/** Records are stored as JSON text, which goes into the response without being parsed. */
function serializePage({ recordJsons, ...fields }) {
  return serializeWithJson(fields, 'records', `[${recordJsons.join(',')}]`);
}

function serializePushResult({ response, page }) {
  return page ? serializeWithJson(response, 'pull', serializePage(page)) : JSON.stringify(response);
}

export async function addSyncRoutes(app, { pool, databaseWorker, config }) {
  const notifier = createChangeNotifier({ pool, databaseUrl: config.databaseUrl, logger: app.log });
  app.addHook('onListen', notifier.start);
  app.addHook('onClose', async () => notifier.stop());
  app.register(addLiveRoutes, { pool, notifier });

  const pushService = createPushService({ pool, notifier, databaseWorker });
  const limitUploads = createConcurrencyGuard({
    description: 'Uploads of one account',
    concurrency: UPLOADS_PER_ACCOUNT,
    getKey: (request) => request.account.id,
  });
  const limitPulls = createConcurrencyGuard({
    description: 'Pulls of one session',
    concurrency: PULLS_PER_SESSION,
    getKey: getBearerToken,
  });

  // The push service parses the body, so that a large one is not parsed on the main thread.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_, body) => body);

  app.post(
    '/sync/push',
    {
      onRequest: [
        requireAccount,
        limitUploads,
        (request) => requirePushAccess(pool, request.account),
      ],
      bodyLimit: PUSH_BODY_LIMIT_BYTES,
      schema: { body: pushSchema },
    },
    async (request, reply) => {
      const { account, body } = request;
      const result = await pushService.push({ account, token: getBearerToken(request), body });
      return reply.type('application/json').send(serializePushResult(result));
    },
  );

  app.get(
    '/sync/pull',
    { onRequest: [requireBearerToken, limitPulls], schema: { querystring: pullQuerySchema } },
    async (request, reply) => {
      const page = await pullChanges(pool, { ...request.query, token: getBearerToken(request) });
      return reply.type('application/json').send(serializePage(page));
    },
  );
}
