import { emailSchema, signInCodeSchema } from '@tallybag/common';
import { z } from 'zod';
import { deleteAccount } from '../services/accountService.js';
import { createSignInService } from '../services/createSignInService.js';
import { revokeOtherSessions, revokeSession } from '../services/sessionService.js';
import { getBearerToken, requireAccount } from './guards.js';

const codeRequestSchema = z.object({ email: emailSchema });
const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export async function addAccountRoutes(app, { pool, mailer, config }) {
  const signInService = createSignInService({ pool, mailer, config });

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

  app.delete('/account', { onRequest: requireAccount }, async (request, reply) => {
    await deleteAccount(pool, { account: request.account, authSecret: config.authSecret });
    return reply.code(204).send();
  });
}
