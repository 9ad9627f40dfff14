/** The entitlement of an account that has never subscribed. Times are epoch milliseconds. */
export const FREE_ENTITLEMENT = Object.freeze({
  isPro: false,
  productId: null,
  expiresAt: null,
  willRenew: false,
  lastVerifiedAt: null,
});

/** A stored entitlement stays valid offline until `expiresAt`, and no longer. */
export function isProAt(entitlement, now) {
  return entitlement.isPro && now < entitlement.expiresAt;
}

/** Returns 'free', 'active', 'cancelled' (Pro until `expiresAt`) or 'lapsed'. */
export function getSubscriptionStatus(entitlement, now) {
  if (isProAt(entitlement, now)) {
    return entitlement.willRenew ? 'active' : 'cancelled';
  }
  return entitlement.productId === null ? 'free' : 'lapsed';
}
