import {
  readStoredSession,
  writeStoredSession,
} from '@tallybag/client/src/session/storedSession.js';

const DAY_MS = 24 * 60 * 60 * 1000;

function postToDevServer({ apiClient }, url, data) {
  return apiClient.sendRequest({ method: 'POST', url, data });
}

/** The running app subscribes to the stored session, so storing one signs it in. */
async function signIn({ services, database }, { email, isPro }) {
  const login = await postToDevServer(services, '/dev/login', { email, isPro });
  await services.tokenStore.setToken(login.token);
  await writeStoredSession(database, {
    account: { id: login.accountId, email: login.email },
    entitlement: await services.billing.getEntitlement(),
  });
  return login;
}

function createDeviceEntitlement(action) {
  const now = Date.now();
  return {
    isPro: action !== 'lapse',
    productId: 'pro_yearly',
    expiresAt: action === 'lapse' ? now - DAY_MS : now + 365 * DAY_MS,
    willRenew: action === 'grant',
    lastVerifiedAt: now,
  };
}

/** Applies 'cancel' or 'lapse' on the backend, or on the device alone when signed out. */
async function changeSubscription({ services, database }, action) {
  const { account } = await readStoredSession(database);
  const entitlement = account
    ? await postToDevServer(services, '/dev/billing', { accountId: account.id, action })
    : createDeviceEntitlement(action);
  await writeStoredSession(database, { account, entitlement });
}

async function grantDevicePro({ database }) {
  const { account } = await readStoredSession(database);
  await writeStoredSession(database, { account, entitlement: createDeviceEntitlement('grant') });
}

export const ACCOUNT_ACTIONS = {
  signInPro: {
    label: 'Sign in as a Pro test user',
    run: (app, { email = 'pro@example.com' } = {}) => signIn(app, { email, isPro: true }),
  },
  signInFree: {
    label: 'Sign in as a free test user',
    run: (app, { email = 'free@example.com' } = {}) => signIn(app, { email, isPro: false }),
  },
  grantDevicePro: { label: 'Pro on this device only', run: grantDevicePro },
  cancelPro: { label: 'Cancel Pro', run: (app) => changeSubscription(app, 'cancel') },
  lapsePro: { label: 'Lapse Pro', run: (app) => changeSubscription(app, 'lapse') },
  makePurchasesSucceed: {
    label: 'Purchases and restores succeed',
    run: ({ services }) => services.billing.setMode('succeed'),
  },
  makePurchasesOpenCheckout: {
    label: 'Purchases open the checkout page',
    run: ({ services }) => services.billing.setMode('checkout'),
  },
  makePurchasesCancel: {
    label: 'Purchases are cancelled',
    run: ({ services }) => services.billing.setMode('cancel'),
  },
  makePurchasesFail: {
    label: 'Purchases and restores fail',
    run: ({ services }) => services.billing.setMode('fail'),
  },
};
