import { PULL_PAGE_SIZE } from '@tallybag/common';
import { z } from 'zod';
import { createChangeNotifier } from '../services/sync/createChangeNotifier.js';
import { createPushService } from '../services/sync/createPushService.js';
import { pullChanges } from '../services/sync/pullChanges.js';
import { requirePushAccess } from '../services/sync/syncAccess.js';
import { createConcurrencyGuard } from './createConcurrencyGuard.js';
import { getBearerToken, requireAccount, requireBearerToken } from './guards.js';
import { addLiveRoutes } from './liveRoutes.js';

const PUSH_BODY_LIMIT_BYTES = 8 * 1024 * 1024;
// More than one, so that a device's slow upload does not hold up the account's other devices.
const UPLOADS_PER_ACCOUNT = 3;
const PULLS_PER_SESSION = 2;

const pushSchema = z.instanceof(Buffer, { error: 'Expected JSON' });
const pullSchema = z.object({
  since: z
    .string()
    .regex(/^([^.]+\.\d+)?$/, 'must be empty or the cursor of an earlier pull')
    .default(''),
  limit: z.coerce.number().int().min(1).max(PULL_PAGE_SIZE).default(PULL_PAGE_SIZE),
});

/** Records are stored as JSON text, which goes into the response without being parsed. */
function serializePage({ recordJsons, ...fields }) {
  const fieldsJson = JSON.stringify(fields).slice(1, -1);
  return `{${fieldsJson},"records":[${recordJsons.join(',')}]}`;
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
    ({ account, body }) => pushService.push({ account, body }),
  );

  app.get(
    '/sync/pull',
    { onRequest: [requireBearerToken, limitPulls], schema: { querystring: pullSchema } },
    async (request, reply) => {
      const { since, limit } = request.query;
      const page = await pullChanges(pool, { token: getBearerToken(request), since, limit });
      return reply.type('application/json').send(serializePage(page));
    },
  );
}
