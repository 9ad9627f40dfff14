import { deleteInvitations } from '../../repositories/invitationRepository.js';
import { removeMemberships } from '../../repositories/membershipRepository.js';
import { deleteListContents } from '../../repositories/recordRepository.js';
import { markScopesDeleted } from '../../repositories/scopeRepository.js';
import { advanceSyncVersions } from '../../repositories/syncAccountRepository.js';

/** Leaves only the tombstone of each list, and ends its guests' access. */
export async function deleteLists(client, { ownerId, scopeIds, memberIds }) {
  await deleteListContents(client, { ownerId, scopeIds });
  await markScopesDeleted(client, scopeIds);
  await deleteInvitations(client, scopeIds);
  await removeMemberships(client, { scopeIds, reason: 'list_deleted' });
  await advanceSyncVersions(client, memberIds);
}
