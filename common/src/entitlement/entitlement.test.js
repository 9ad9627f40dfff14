import { FREE_ENTITLEMENT, getSubscriptionStatus, isProAt } from './entitlement.js';

const ACTIVE = { isPro: true, productId: 'pro_yearly', expiresAt: 1000, willRenew: true };
const CANCELLED = { ...ACTIVE, willRenew: false };

test.each([
  [999, true],
  [1000, false],
])('an entitlement that expires at 1000 has isProAt(%i) = %s', (now, expected) => {
  expect(isProAt(ACTIVE, now)).toBe(expected);
});

test('an earlier device time does not reactivate an entitlement with isPro false', () => {
  expect(isProAt({ ...ACTIVE, isPro: false }, 0)).toBe(false);
});

test.each([
  ['free', FREE_ENTITLEMENT, 0],
  ['active', ACTIVE, 999],
  ['cancelled', CANCELLED, 999],
  ['lapsed', CANCELLED, 1000],
])('the subscription status is %s', (expected, entitlement, now) => {
  expect(getSubscriptionStatus(entitlement, now)).toBe(expected);
});
