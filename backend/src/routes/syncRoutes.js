import { LIMITS, PULL_PAGE_SIZE } from '@tallybag/common';
import { z } from 'zod';
import { createChangeNotifier } from '../services/sync/createChangeNotifier.js';
import { pullChanges } from '../services/sync/pullChanges.js';
import { pushRecords } from '../services/sync/pushRecords.js';
import { requirePushAccess } from '../services/sync/syncAccess.js';
import { getBearerToken, requireAccount, requireBearerToken } from './guards.js';
import { addLiveRoutes } from './liveRoutes.js';

const PUSH_BODY_LIMIT_BYTES = 8 * 1024 * 1024;

// Records are validated one by one, so that an invalid record does not fail the others.
const pushSchema = z.object({ records: z.array(z.unknown()).max(LIMITS.pushRecordCount) });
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

export async function addSyncRoutes(app, { pool, config }) {
  const notifier = createChangeNotifier({ pool, databaseUrl: config.databaseUrl, logger: app.log });
  app.addHook('onListen', notifier.start);
  app.addHook('onClose', async () => notifier.stop());
  app.register(addLiveRoutes, { pool, notifier });

  app.post(
    '/sync/push',
    {
      onRequest: [requireAccount, (request) => requirePushAccess(pool, request.account)],
      bodyLimit: PUSH_BODY_LIMIT_BYTES,
      schema: { body: pushSchema },
    },
    ({ account, body }) => pushRecords({ pool, notifier }, { account, records: body.records }),
  );

  app.get(
    '/sync/pull',
    { onRequest: requireBearerToken, schema: { querystring: pullSchema } },
    async (request, reply) => {
      const { since, limit } = request.query;
      const page = await pullChanges(pool, { token: getBearerToken(request), since, limit });
      reply.type('application/json').header('cache-control', 'no-store');
      return reply.send(serializePage(page));
    },
  );
}
