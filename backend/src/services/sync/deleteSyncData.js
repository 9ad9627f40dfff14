import { removeMemberships } from '../../repositories/membershipRepository.js';
import { deleteOwnerRecords } from '../../repositories/recordRepository.js';
import { lockAccountScopes } from '../../repositories/scopeRepository.js';
import { advanceSyncVersions, notifyAccounts } from '../../repositories/syncAccountRepository.js';

/**
 * Deletes an account's records and tells its guests why they lost access. Call it in the
 * transaction that deletes the account's row, before that deletion.
 */
export async function deleteSyncData(client, accountId) {
  const { scopes, accounts } = await lockAccountScopes(client, accountId);
  const ownScopes = [...scopes.values()].filter(({ ownerId }) => ownerId === accountId);
  const scopeIds = ownScopes.map(({ id }) => id);
  const memberIds = [...accounts.keys()];

  await removeMemberships(client, { scopeIds, reason: 'owner_deleted' });
  await deleteOwnerRecords(client, accountId);
  await advanceSyncVersions(client, memberIds);
  await notifyAccounts(client, memberIds);
}
