import { randomUUID } from 'node:crypto';
import {
  getLatestTimestamp,
  isPrivateRecord,
  MAX_CLOCK_AHEAD_MS,
  parseRecord,
} from '@tallybag/common';
import { withPipelinedTransaction } from '../../database/pool.js';
import { deleteInvitations } from '../../repositories/invitationRepository.js';
import { removeMemberships } from '../../repositories/membershipRepository.js';
import { createUpsertQuery, deleteListContents } from '../../repositories/recordRepository.js';
import {
  deleteScopes,
  lockRecords,
  markScopesDeleted,
} from '../../repositories/scopeRepository.js';
import { advanceSyncVersions } from '../../repositories/syncAccountRepository.js';
import { isRecordOversized } from './isRecordOversized.js';
import { parsePushBody } from './parsePushBody.js';
import { planPush } from './planPush.js';
import { createDeletedAccountError } from './syncAccess.js';

function validateRecords(inputs, { accountId, serverTime }) {
  const entries = [];
  const rejected = [];
  inputs.forEach((input, index) => {
    const record = isRecordOversized(input)
      ? null
      : parseRecord(input, { privateScopeId: accountId });
    if (record === null) {
      rejected.push({ index, code: 'invalid_record' });
    } else if (getLatestTimestamp(record) > serverTime + MAX_CLOCK_AHEAD_MS) {
      rejected.push({ index, code: 'clock_ahead' });
    } else {
      entries.push({ index, input, record });
    }
  });
  return { entries, rejected };
}

function getListScopeIds(entries) {
  const listEntries = entries.filter(({ record }) => !isPrivateRecord(record));
  return [...new Set(listEntries.map(({ record }) => record.scopeId))];
}

/** Leaves only the tombstone of each list, and ends its guests' access. */
export async function deleteLists(client, { ownerId, scopeIds, memberIds }) {
  await deleteListContents(client, { ownerId, scopeIds });
  await markScopesDeleted(client, scopeIds);
  await deleteInvitations(client, scopeIds);
  await removeMemberships(client, { scopeIds, reason: 'list_deleted' });
  await advanceSyncVersions(client, memberIds);
}

/** A scope is created before its records are checked, and must not outlast their rejection. */
async function deleteUnusedScopes(client, { newScopeIds, writes }) {
  const usedScopeIds = new Set(writes.map(({ record }) => record.scopeId));
  const unusedScopeIds = newScopeIds.filter((id) => !usedScopeIds.has(id));
  if (unusedScopeIds.length > 0) {
    await deleteScopes(client, unusedScopeIds);
  }
}

async function storeEntries(client, { account, entries, writerId }) {
  const accountId = account.id;
  const ownScopeIds = account.isPro
    ? getListScopeIds(entries.filter(({ input }) => input.isGuest !== true))
    : [];
  const records = entries.map(({ record }) => record);

  const { scopes, accounts, newScopeIds, epoch, storedRecords } = await lockRecords(client, {
    accountId,
    scopeIds: getListScopeIds(entries),
    ownScopeIds,
    records,
  });
  if (!accounts.has(accountId)) {
    throw createDeletedAccountError();
  }

  const plan = planPush({ accountId, entries, storedRecords, scopes, accounts });
  await deleteUnusedScopes(client, { newScopeIds, writes: plan.writes });
  const { rejected, memberIds, deletedScopeIds } = plan;
  const result = { epoch, rejected, memberIds };
  if (plan.writes.length === 0) {
    return { result };
  }
  const upsertQuery = createUpsertQuery({ ...plan, writerId });
  if (deletedScopeIds.length === 0) {
    return { result, lastQuery: upsertQuery };
  }
  await client.query(upsertQuery);
  await deleteLists(client, { ownerId: accountId, scopeIds: deletedScopeIds, memberIds });
  return { result };
}

/**
 * Merges the records in the bytes of `body` into the stored ones, in one transaction. Returns the
 * push `response`, the `memberIds` of the accounts to notify, and the body's `socketId` and `pull`.
 */
export async function pushRecords(pool, { account, body, serverTime }) {
  const { records, writerId = randomUUID(), socketId, pull } = parsePushBody(body);
  const validation = validateRecords(records, { accountId: account.id, serverTime });
  const { epoch, rejected, memberIds } = await withPipelinedTransaction(pool, (client) =>
    storeEntries(client, { account, entries: validation.entries, writerId }),
  );

  const allRejected = [...validation.rejected, ...rejected];
  allRejected.sort((first, second) => first.index - second.index);
  const response = { epoch, serverTime, rejected: allRejected, writerId };
  return { response, memberIds, socketId, pull };
}
