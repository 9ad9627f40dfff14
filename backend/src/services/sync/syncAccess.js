import { ApiError } from '../../ApiError.js';
import { findSyncState } from '../../repositories/syncAccountRepository.js';

export function createDeletedAccountError() {
  return new ApiError(401, 'unauthorized', 'The account was deleted during the request');
}

export async function requireSyncState(client, accountId) {
  const state = await findSyncState(client, accountId);
  if (state === null) {
    throw createDeletedAccountError();
  }
  return state;
}

/** Answers 403 unless the account is Pro or the guest of a Pro account. */
export function assertSyncAccess({ isPro, joinedScopes }) {
  if (isPro || joinedScopes.some(({ isOwnerPro }) => isOwnerPro)) {
    return;
  }
  if (joinedScopes.length > 0) {
    throw new ApiError(
      403,
      'owner_not_pro',
      'No owner of a joined list has an active subscription',
    );
  }
  throw new ApiError(403, 'pro_required', 'Sync requires an active Pro subscription');
}

export async function requirePushAccess(pool, account) {
  if (!account.isPro) {
    assertSyncAccess(await requireSyncState(pool, account.id));
  }
}
