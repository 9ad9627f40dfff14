import { LIMITS } from '@tallybag/common';

function incrementCount(counts, id) {
  counts.set(id, (counts.get(id) ?? 0) + 1);
}

/**
 * Counts the new records of one push by `accountId`. Those that it adds as a guest have limits of
 * their own, so that a guest cannot use up the owner's. `accounts` is a result of `lockRecords`.
 */
export function createRecordQuota({ accountId, accounts }) {
  const addedCounts = { own: new Map(), guestByOwnerId: new Map(), guestByScopeId: new Map() };

  function reserveOwnRecord() {
    const count = accounts.get(accountId).recordCount + (addedCounts.own.get(accountId) ?? 0);
    if (count >= LIMITS.accountRecordCount) {
      return 'account_full';
    }
    incrementCount(addedCounts.own, accountId);
    return null;
  }

  function reserveGuestRecord({ id, ownerId, guestRecordCount }) {
    const { guestByOwnerId, guestByScopeId } = addedCounts;
    const listCount = guestRecordCount + (guestByScopeId.get(id) ?? 0);
    const ownerCount = accounts.get(ownerId).guestRecordCount + (guestByOwnerId.get(ownerId) ?? 0);
    if (listCount >= LIMITS.listGuestRecordCount || ownerCount >= LIMITS.accountGuestRecordCount) {
      return 'guest_quota_full';
    }
    incrementCount(guestByScopeId, id);
    incrementCount(guestByOwnerId, ownerId);
    return null;
  }

  /** Counts one new record in `scope` and returns null, or returns a rejection code. */
  function reserveRecord(scope) {
    return scope.ownerId === accountId ? reserveOwnRecord() : reserveGuestRecord(scope);
  }

  return { addedCounts, reserveRecord };
}
