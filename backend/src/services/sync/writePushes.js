import { isPrivateRecord } from '@tallybag/common';
import { withPipelinedTransaction } from '../../database/pool.js';
import { createUpsertQuery } from '../../repositories/recordRepository.js';
import { deleteScopes, lockRecords } from '../../repositories/scopeRepository.js';
import { deleteLists } from './deleteLists.js';
import { planPush } from './planPush.js';
import { createDeletedAccountError } from './syncAccess.js';

function getListScopeIds(entries) {
  const listEntries = entries.filter(({ record }) => !isPrivateRecord(record));
  return [...new Set(listEntries.map(({ record }) => record.scopeId))];
}

/** Returns the argument of `lockRecords` for one push. */
function createLockRequest({ account, entries }) {
  const ownEntries = account.isPro ? entries.filter(({ input }) => input.isGuest !== true) : [];
  return {
    accountId: account.id,
    scopeIds: getListScopeIds(entries),
    ownScopeIds: getListScopeIds(ownEntries),
    records: entries.map(({ record }) => record),
  };
}

/** Returns the ids of the sender and of every member of the lists that it names, each once. */
function getLockedAccountIds({ accountId, scopeIds }, scopes) {
  const memberIds = scopeIds
    .filter((id) => scopes.has(id))
    .flatMap((id) => [scopes.get(id).ownerId, ...scopes.get(id).guestIds]);
  return [...new Set([accountId, ...memberIds])];
}

/** Each push is planned from the stored state, so none may change a record or a quota of another. */
function assertDisjointAccounts(lockRequests, scopes) {
  const accountIds = lockRequests.flatMap((request) => getLockedAccountIds(request, scopes));
  if (new Set(accountIds).size < accountIds.length) {
    throw new Error('Two pushes of one transaction lock the same account');
  }
}

/** A scope is created before its records are checked, and must not outlast their rejection. */
async function deleteUnusedScopes(client, { newScopeIds, plans }) {
  const writes = plans.flatMap((plan) => plan.writes);
  const usedScopeIds = new Set(writes.map(({ record }) => record.scopeId));
  const unusedScopeIds = newScopeIds.filter((id) => !usedScopeIds.has(id));
  if (unusedScopeIds.length > 0) {
    await deleteScopes(client, unusedScopeIds);
  }
}

async function planAndWrite(client, pushes) {
  const lockRequests = pushes.map(createLockRequest);
  const locked = await lockRecords(client, lockRequests);
  const { scopes, accounts, newScopeIds, epoch, storedRecords } = locked;
  if (pushes.some(({ account }) => !accounts.has(account.id))) {
    throw createDeletedAccountError();
  }
  assertDisjointAccounts(lockRequests, scopes);

  const plans = pushes.map(({ account, entries, writerId }) => ({
    ...planPush({ accountId: account.id, entries, storedRecords, scopes, accounts }),
    accountId: account.id,
    writerId,
  }));
  await deleteUnusedScopes(client, { newScopeIds, plans });
  const result = plans.map(({ rejected, memberIds }) => ({ epoch, rejected, memberIds }));
  const writingPlans = plans.filter(({ writes }) => writes.length > 0);
  if (writingPlans.length === 0) {
    return { result };
  }
  const upsertQuery = createUpsertQuery(writingPlans);
  const deletingPlans = writingPlans.filter(({ deletedScopeIds }) => deletedScopeIds.length > 0);
  if (deletingPlans.length === 0) {
    return { result, lastQuery: upsertQuery };
  }
  await client.query(upsertQuery);
  for (const { accountId, deletedScopeIds, memberIds } of deletingPlans) {
    await deleteLists(client, { ownerId: accountId, scopeIds: deletedScopeIds, memberIds });
  }
  return { result };
}

/**
 * Merges `pushes`, each `{ account, entries, writerId }`, into the stored records in one transaction.
 * Returns `{ epoch, rejected, memberIds }` for each. A throw stores none of them. `options` are
 * those of `withPipelinedTransaction`.
 */
export function writePushes(pool, pushes, options) {
  return withPipelinedTransaction(pool, (client) => planAndWrite(client, pushes), options);
}
