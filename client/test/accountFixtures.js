import { FREE_ENTITLEMENT } from '@tallybag/common';

const DAY_MS = 24 * 60 * 60 * 1000;

export const SIGN_IN_CODE = '048201';

export const OFFER = {
  plans: [
    { productId: 'pro_yearly', interval: 'year', priceMinor: 1999, currency: 'USD' },
    { productId: 'pro_monthly', interval: 'month', priceMinor: 299, currency: 'USD' },
  ],
  checkoutUrl: 'https://pay.example.com/checkout',
  portalUrl: 'https://pay.example.com/portal',
};

export function createLists(listCount) {
  return Array.from({ length: listCount }, (_, index) => ({ name: `List ${index + 1}` }));
}

export function createProEntitlement(fields) {
  const now = Date.now();
  return {
    isPro: true,
    productId: 'pro_yearly',
    expiresAt: now + 365 * DAY_MS,
    willRenew: true,
    lastVerifiedAt: now,
    ...fields,
  };
}

export function createLapsedEntitlement() {
  return createProEntitlement({ isPro: false, expiresAt: Date.now() - DAY_MS, willRenew: false });
}

/** The backend's sign-in and billing routes for one account, as `routes` for `renderApp`. */
export function createAccountRoutes({ accountId = 'account-1', ...options } = {}) {
  let entitlement = options.entitlement ?? FREE_ENTITLEMENT;
  return {
    'POST /auth/code': () => ({ data: { expiresInSeconds: 600 } }),
    'POST /auth/verify': ({ data }) =>
      JSON.parse(data).code === SIGN_IN_CODE
        ? { data: { token: 'new-token', accountId } }
        : { status: 401, data: { code: 'invalid_code' } },
    'GET /billing/plans': () => ({ data: OFFER }),
    'GET /billing/entitlement': () => ({ data: entitlement }),
    'POST /dev/billing': ({ data }) => {
      entitlement = createProEntitlement({ productId: JSON.parse(data).productId });
      return { data: entitlement };
    },
  };
}
