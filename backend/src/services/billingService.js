import { FREE_ENTITLEMENT } from '@tallybag/common';
import { findEntitlement, upsertEntitlement } from '../repositories/entitlementRepository.js';

export async function getEntitlement(pool, accountId, now) {
  const entitlement = await findEntitlement(pool, accountId);
  return { ...(entitlement ?? FREE_ENTITLEMENT), lastVerifiedAt: now };
}

/**
 * A repeated or out-of-order event, or one for a deleted account, is acknowledged without effect:
 * an error response would only make the sender retry it.
 */
export async function applyBillingEvent(pool, event) {
  return { isApplied: await upsertEntitlement(pool, event) };
}
