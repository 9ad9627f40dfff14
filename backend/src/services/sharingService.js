import { createHash, randomInt } from 'node:crypto';
import {
  createTombstone,
  formatInvitationCode,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  LIMITS,
  parseInvitationCode,
} from '@tallybag/common';
import { ApiError } from '../ApiError.js';
import { withTransaction } from '../database/pool.js';
import {
  countValidInvitations,
  deleteInvitations,
  findInvitation,
  insertInvitation,
} from '../repositories/invitationRepository.js';
import {
  acknowledgeDepartures,
  insertMembership,
  listOwnerDepartures,
  listScopeMembers,
  removeMemberships,
} from '../repositories/membershipRepository.js';
import { createUpsertQuery, renewListVersions } from '../repositories/recordRepository.js';
import { lockScopes } from '../repositories/scopeRepository.js';
import { advanceSyncVersions, notifyAccounts } from '../repositories/syncAccountRepository.js';
import { deleteLists } from './sync/deleteLists.js';
import { requireSyncState } from './sync/syncAccess.js';

const NO_ADDED_COUNTS = { own: new Map(), guestByOwnerId: new Map(), guestByScopeId: new Map() };
const INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

function generateCode() {
  const getRandomCharacter = () =>
    INVITATION_CODE_ALPHABET[randomInt(INVITATION_CODE_ALPHABET.length)];
  const characters = Array.from({ length: INVITATION_CODE_LENGTH }, getRandomCharacter);
  return formatInvitationCode(characters.join(''));
}

function hashCode(code) {
  return createHash('sha256').update(code).digest('hex');
}

function createListNotFoundError(listId) {
  return new ApiError(404, 'list_not_found', `The account is not a member of list ${listId}`);
}

function isMember(scope, accountId) {
  return scope.ownerId === accountId || scope.guestIds.includes(accountId);
}

async function lockMemberScope(client, { accountId, listId }) {
  const { scopes } = await lockScopes(client, { accountId, scopeIds: [listId] });
  const scope = scopes.get(listId);
  if (!scope || scope.isDeleted || !isMember(scope, accountId)) {
    throw createListNotFoundError(listId);
  }
  return scope;
}

function assertOwner(scope, accountId) {
  if (scope.ownerId !== accountId) {
    throw new ApiError(
      403,
      'owner_only',
      `Only the owner of list ${scope.id} is authorized for this request`,
    );
  }
}

export async function publishChange(client, accountIds) {
  await advanceSyncVersions(client, accountIds);
  await notifyAccounts(client, accountIds);
}

async function requireValidInvitation(client, code) {
  const invitation = code === null ? null : await findInvitation(client, hashCode(code));
  if (invitation === null) {
    throw new ApiError(404, 'invitation_not_found', 'code is unknown or was revoked');
  }
  if (invitation.isExpired) {
    throw new ApiError(410, 'invitation_expired', 'code has expired');
  }
  return invitation;
}

export function createInvitation(pool, { accountId, listId }) {
  return withTransaction(pool, async (client) => {
    assertOwner(await lockMemberScope(client, { accountId, listId }), accountId);
    const code = generateCode();
    const expiresAt = Date.now() + INVITATION_LIFETIME_MS;
    await insertInvitation(client, { codeHash: hashCode(code), scopeId: listId, expiresAt });
    return { code, expiresAt };
  });
}

export function revokeInvitations(pool, { accountId, listId }) {
  return withTransaction(pool, async (client) => {
    assertOwner(await lockMemberScope(client, { accountId, listId }), accountId);
    await deleteInvitations(client, [listId]);
  });
}

/** Returns `{ listId, role }`. Accepting again, or as the owner, changes nothing. */
export function acceptInvitation(pool, { accountId, codeText }) {
  const code = parseInvitationCode(codeText);
  return withTransaction(pool, async (client) => {
    const { scopeId } = await requireValidInvitation(client, code);
    const { scopes, accounts } = await lockScopes(client, { accountId, scopeIds: [scopeId] });
    // The invitation may have been revoked while this transaction waited for the lock.
    await requireValidInvitation(client, code);

    const scope = scopes.get(scopeId);
    if (isMember(scope, accountId)) {
      return { listId: scopeId, role: scope.ownerId === accountId ? 'owner' : 'guest' };
    }
    if (!accounts.get(scope.ownerId).isPro) {
      throw new ApiError(403, 'owner_not_pro', "The list's owner has no active subscription");
    }
    if (scope.guestIds.length >= LIMITS.guestCount) {
      throw new ApiError(409, 'list_full', `A list has at most ${LIMITS.guestCount} guests`);
    }

    await insertMembership(client, { scopeId, accountId, ownerId: scope.ownerId });
    await renewListVersions(client, scopeId);
    await publishChange(client, [...accounts.keys()]);
    return { listId: scopeId, role: 'guest' };
  });
}

export async function listMembers(pool, { accountId, listId }) {
  const members = await listScopeMembers(pool, listId);
  const caller = members.find((member) => member.accountId === accountId);
  if (!caller) {
    throw createListNotFoundError(listId);
  }
  const invitationCount = caller.role === 'owner' ? await countValidInvitations(pool, listId) : 0;
  return { members, invitationCount };
}

/** A guest removes only itself. The owner removes any guest. */
export function removeMember(pool, { accountId, listId, memberId }) {
  return withTransaction(pool, async (client) => {
    const scope = await lockMemberScope(client, { accountId, listId });
    const isLeaving = memberId === accountId;
    if (!isLeaving) {
      assertOwner(scope, accountId);
    }
    if (memberId === scope.ownerId) {
      throw new ApiError(409, 'owner_cannot_leave', 'The owner cannot leave; delete the list');
    }
    if (!scope.guestIds.includes(memberId)) {
      return;
    }

    const reason = isLeaving ? 'left' : 'removed';
    await removeMemberships(client, { scopeIds: [listId], accountId: memberId, reason });
    if (!isLeaving) {
      // A code is valid for multiple accounts, so the removed guest could otherwise use it again.
      await deleteInvitations(client, [listId]);
    }
    await publishChange(client, [scope.ownerId, ...scope.guestIds]);
  });
}

/** Has the effect of pushing the list's tombstone, which an owner without Pro cannot do. */
export function deleteOwnList(pool, { accountId, listId }) {
  return withTransaction(pool, async (client) => {
    const scope = await lockMemberScope(client, { accountId, listId });
    assertOwner(scope, accountId);
    const memberIds = [accountId, ...scope.guestIds];
    const record = createTombstone({ type: 'list', id: listId, scopeId: listId }, Date.now());
    const writes = [{ record, ownerId: accountId }];
    await client.query(createUpsertQuery([{ writes, memberIds, addedCounts: NO_ADDED_COUNTS }]));
    await deleteLists(client, { ownerId: accountId, scopeIds: [listId], memberIds });
    await notifyAccounts(client, memberIds);
  });
}

/** Returns `{ listId, memberCount }` for each list of `accountId` that has a guest. */
export async function listOwnSharedLists(pool, accountId) {
  const { sharedScopes } = await requireSyncState(pool, accountId);
  return sharedScopes.map(({ scopeId, guestCount }) => ({
    listId: scopeId,
    memberCount: guestCount + 1,
  }));
}

/** Returns `{ listId, emails }` for each list of `accountId` with undismissed departures. */
export function listDepartures(pool, accountId) {
  return listOwnerDepartures(pool, accountId);
}

export function dismissDepartures(pool, { accountId, listId }) {
  return withTransaction(pool, async (client) => {
    assertOwner(await lockMemberScope(client, { accountId, listId }), accountId);
    await acknowledgeDepartures(client, listId);
  });
}
