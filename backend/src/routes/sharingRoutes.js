import { recordIdSchema } from '@tallybag/common';
import { z } from 'zod';
import { createRateLimit } from '../services/createRateLimit.js';
import {
  acceptInvitation,
  createInvitation,
  deleteOwnList,
  dismissDepartures,
  listDepartures,
  listMembers,
  listOwnSharedLists,
  removeMember,
  revokeInvitations,
} from '../services/sharingService.js';
import { requireAccount, requirePro } from './guards.js';

const INVITATIONS_PER_HOUR = 100;
const JOIN_FAILURES_PER_QUARTER_HOUR = 20;

const uuidSchema = recordIdSchema.toLowerCase();
const listSchema = { params: z.object({ listId: uuidSchema }) };
const memberSchema = { params: z.object({ listId: uuidSchema, accountId: uuidSchema }) };
const acceptSchema = { body: z.object({ code: z.string() }) };

function getListAccess(request) {
  return { accountId: request.account.id, listId: request.params.listId };
}

export async function addSharingRoutes(app, { pool }) {
  const invitationRateLimit = createRateLimit(pool, {
    name: 'invitations',
    description: 'invitations per account',
    limit: INVITATIONS_PER_HOUR,
    windowSeconds: 3600,
  });
  const joinFailureLimit = createRateLimit(pool, {
    name: 'join_failures',
    description: 'failed attempts to join a list per account',
    limit: JOIN_FAILURES_PER_QUARTER_HOUR,
    windowSeconds: 900,
  });

  app.post(
    '/lists/:listId/invitations',
    { onRequest: requirePro, schema: listSchema },
    async (request) => {
      await invitationRateLimit.consume(request.account.id);
      return createInvitation(pool, getListAccess(request));
    },
  );

  app.delete(
    '/lists/:listId/invitations',
    { onRequest: requireAccount, schema: listSchema },
    async (request, reply) => {
      await revokeInvitations(pool, getListAccess(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/invitations/accept',
    { onRequest: requireAccount, schema: acceptSchema },
    async (request) => {
      const accountId = request.account.id;
      // Counted first and decremented on success, so concurrent guesses cannot exceed the limit.
      await joinFailureLimit.consume(accountId);
      const membership = await acceptInvitation(pool, { accountId, codeText: request.body.code });
      await joinFailureLimit.decrement(accountId);
      return membership;
    },
  );

  app.get('/lists/shared', { onRequest: requireAccount }, async (request) => ({
    lists: await listOwnSharedLists(pool, request.account.id),
  }));

  app.delete(
    '/lists/:listId',
    { onRequest: requireAccount, schema: listSchema },
    async (request, reply) => {
      await deleteOwnList(pool, getListAccess(request));
      return reply.code(204).send();
    },
  );

  app.get('/lists/departures', { onRequest: requireAccount }, async (request) => ({
    departures: await listDepartures(pool, request.account.id),
  }));

  app.delete(
    '/lists/:listId/departures',
    { onRequest: requireAccount, schema: listSchema },
    async (request, reply) => {
      await dismissDepartures(pool, getListAccess(request));
      return reply.code(204).send();
    },
  );

  app.get('/lists/:listId/members', { onRequest: requireAccount, schema: listSchema }, (request) =>
    listMembers(pool, getListAccess(request)),
  );

  app.delete(
    '/lists/:listId/members/:accountId',
    { onRequest: requireAccount, schema: memberSchema },
    async (request, reply) => {
      await removeMember(pool, { ...getListAccess(request), memberId: request.params.accountId });
      return reply.code(204).send();
    },
  );
}
