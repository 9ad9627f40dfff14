import { finished } from 'node:stream';
import { chosenNameSchema, emailSchema, signInCodeSchema } from '@tallybag/common';
import { z } from 'zod';
import { deleteAccount, getProfile, updateProfile } from '../services/accountService.js';
import { createAccountLookup } from '../services/createAccountLookup.js';
import { createExportService } from '../services/export/createExportService.js';
import { createSignInService } from '../services/createSignInService.js';
import { revokeOtherSessions, revokeSession } from '../services/sessionService.js';
import { createConcurrencyGuard } from './createConcurrencyGuard.js';
import { getBearerToken, requireAccount } from './guards.js';

const codeRequestSchema = z.object({ email: emailSchema });
const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
const accountParamsSchema = z.object({ accountId: z.guid() });
const accountQuerySchema = z.object({ epoch: z.guid().optional() });
const profileRequestSchema = z.object({ displayName: chosenNameSchema });

export async function addAccountRoutes(app, { pool, mailer, databaseWorker, config }) {
  const signInService = createSignInService({ pool, mailer, config });
  const assertAccountExists = createAccountLookup({ pool, config });
  const exportService = createExportService({
    pool,
    databaseWorker,
    maxBytes: config.maxExportBytes,
  });
  const limitExports = createConcurrencyGuard({
    description: 'Exports of one account',
    concurrency: 1,
    getKey: (request) => request.account.id,
  });

  app.post('/auth/code', { schema: { body: codeRequestSchema } }, (request) =>
    signInService.sendCode({ ...request.body, ip: request.ip }),
  );

  app.post('/auth/verify', { schema: { body: verifyRequestSchema } }, (request) =>
    signInService.verifyCode({ ...request.body, ip: request.ip }),
  );

  app.post('/auth/sign-out', { onRequest: requireAccount }, async (request, reply) => {
    await revokeSession(pool, getBearerToken(request));
    return reply.code(204).send();
  });

  app.post('/auth/sign-out-others', { onRequest: requireAccount }, async (request, reply) => {
    await revokeOtherSessions(pool, {
      accountId: request.account.id,
      token: getBearerToken(request),
    });
    return reply.code(204).send();
  });

  app.get(
    '/accounts/:accountId',
    { schema: { params: accountParamsSchema, querystring: accountQuerySchema } },
    async (request, reply) => {
      await assertAccountExists({ ...request.params, ...request.query, ip: request.ip });
      return reply.code(204).send();
    },
  );

  app.get('/account/profile', { onRequest: requireAccount }, (request) =>
    getProfile(pool, request.account.id),
  );

  app.post(
    '/account/profile',
    { onRequest: requireAccount, schema: { body: profileRequestSchema } },
    (request) => updateProfile(pool, { accountId: request.account.id, ...request.body }),
  );

  app.get(
    '/account/export',
    { onRequest: [requireAccount, limitExports] },
    async (request, reply) => {
      const abortController = new AbortController();
      finished(reply.raw, () => abortController.abort());
      const stream = await exportService.createExportStream(
        request.account.id,
        abortController.signal,
      );
      return reply.type('application/json').send(stream);
    },
  );

  app.delete('/account', { onRequest: requireAccount }, async (request, reply) => {
    await deleteAccount(pool, { account: request.account, authSecret: config.authSecret });
    return reply.code(204).send();
  });
}
