import { FREE_ENTITLEMENT } from '@tallybag/common';
import { waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { seedLists } from '../../../dev/app/seedLists.js';
import {
  createAccountRoutes,
  createLapsedEntitlement,
  createProEntitlement,
  SIGN_IN_CODE,
} from '../../test/accountFixtures.js';
import { createTestDatabase } from '../../test/createTestDatabase.js';
import { createTestServices } from '../../test/createTestServices.js';
import { removeLocalData } from '../database/account/accountData.js';
import { listListSummaries } from '../database/lists/lists.js';
import { createApiClient } from '../services/api/createApiClient.js';
import { createSecureTokenStore } from '../services/device/tokenStore.js';
import { createSession } from './createSession.js';
import { readStoredSession, writeStoredSession } from './storedSession.js';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), deleteItemAsync: jest.fn() }));

const ACCOUNT = { id: 'account-1', email: 'sam@example.com' };
const ENTITLEMENT_ROUTE = 'GET /billing/entitlement';

let stopSession;

afterEach(() => {
  stopSession();
  jest.restoreAllMocks();
});

/** Starts a session with one list. A test may change `routes` while the session runs. */
async function startSession({
  account = ACCOUNT,
  entitlement = createProEntitlement(),
  token = 'stored-token',
  routes = {},
  overrides,
} = {}) {
  const database = await createTestDatabase();
  await seedLists(database, [{ name: 'Groceries' }]);
  await writeStoredSession(database, { account, entitlement });
  const services = createTestServices({ database, token, isOnline: true, routes, overrides });
  const session = createSession({ ...services, database }, { account, entitlement });
  stopSession = session.stop;
  await session.start();
  return { session, database, routes, services, getState: session.getState };
}

/** Makes the next entitlement request wait. Resolves to the function that sends its response. */
function holdEntitlementRequest(routes) {
  const originalHandler = routes[ENTITLEMENT_ROUTE];
  return new Promise((resolveWithResponder) => {
    routes[ENTITLEMENT_ROUTE] = () => {
      routes[ENTITLEMENT_ROUTE] = originalHandler;
      return new Promise(resolveWithResponder);
    };
  });
}

test('launch replaces the stored entitlement with the backend’s', async () => {
  const routes = createAccountRoutes({ entitlement: createLapsedEntitlement() });

  const { getState } = await startSession({ routes });

  expect(getState().subscriptionStatus).toBe('lapsed');
});

test('returning to the foreground refreshes the entitlement', async () => {
  const { session, routes, getState } = await startSession({ entitlement: FREE_ENTITLEMENT });
  Object.assign(routes, createAccountRoutes({ entitlement: createProEntitlement() }));

  session.setForeground(true);

  await waitFor(() => expect(getState().isPro).toBe(true));
});

test('a 403 from sync refreshes the entitlement', async () => {
  const { session, routes, getState } = await startSession();
  Object.assign(routes, createAccountRoutes({ entitlement: createLapsedEntitlement() }));
  routes['POST /sync/push'] = () => ({ status: 403, data: { code: 'pro_required' } });
  routes['GET /sync/pull'] = routes['POST /sync/push'];

  await session.syncEngine.syncNow();

  await waitFor(() => expect(getState().isPro).toBe(false));
});

test.each([
  ['is unreachable', undefined],
  ['fails', () => ({ status: 503, data: { code: 'database_unavailable' } })],
  ['is replaced by a web page', () => ({ headers: { 'content-type': 'text/html' }, data: '<p>' })],
  ['rejects the token', () => ({ status: 401, data: { code: 'unauthorized' } })],
])('Pro stays active when the backend %s', async (_, handler) => {
  const { getState } = await startSession({ routes: { [ENTITLEMENT_ROUTE]: handler } });

  expect(getState().isPro).toBe(true);
});

test('a rejected token requires a sign-in until the next one', async () => {
  const routes = { [ENTITLEMENT_ROUTE]: () => ({ status: 401, data: { code: 'unauthorized' } }) };
  const { session } = await startSession({ routes });
  expect(session.isSignInRequired()).toBe(true);
  Object.assign(routes, createAccountRoutes());

  await session.signIn({ email: ACCOUNT.email, code: SIGN_IN_CODE });

  expect(session.isSignInRequired()).toBe(false);
});

test('a cancelled plan lapses at expiresAt without a restart or a network', async () => {
  const entitlement = createProEntitlement({ expiresAt: Date.now() + 60_000, willRenew: false });
  const { session, getState } = await startSession({ entitlement });
  expect(getState().subscriptionStatus).toBe('cancelled');
  const publishedStatuses = [];
  session.subscribe(() => publishedStatuses.push(getState().subscriptionStatus));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(publishedStatuses).toEqual(['lapsed']);
});

test('an older refresh does not undo a purchase', async () => {
  const { session, routes, getState } = await startSession({
    entitlement: FREE_ENTITLEMENT,
    routes: createAccountRoutes(),
  });
  const responderPromise = holdEntitlementRequest(routes);
  const refreshPromise = session.refreshEntitlement();
  const sendResponse = await responderPromise;
  await session.purchasePlan('pro_yearly');

  sendResponse({ data: FREE_ENTITLEMENT });
  await refreshPromise;

  expect(getState().isPro).toBe(true);
});

test('an entitlement that arrives after sign-out is discarded', async () => {
  const { session, database, routes } = await startSession();
  const responderPromise = holdEntitlementRequest(routes);
  const refreshPromise = session.refreshEntitlement();
  const sendResponse = await responderPromise;
  await session.signOut({ shouldRemoveData: false });

  sendResponse({ data: createProEntitlement() });
  await refreshPromise;

  expect(await readStoredSession(database)).toEqual({
    account: null,
    entitlement: FREE_ENTITLEMENT,
  });
});

test('signing out clears the token while the backend is unreachable', async () => {
  const { session, services } = await startSession();

  await session.signOut({ shouldRemoveData: false });

  expect(await services.tokenStore.getToken()).toBeNull();
});

test('signing out revokes the token', async () => {
  const revokeToken = jest.fn(() => ({ status: 204 }));
  const { session } = await startSession({ routes: { 'POST /auth/sign-out': revokeToken } });

  await session.signOut({ shouldRemoveData: false });

  await waitFor(() => expect(revokeToken).toHaveBeenCalled());
  expect(revokeToken.mock.lastCall[0].headers.Authorization).toBe('Bearer stored-token');
});

test('another account does not inherit the stored entitlement', async () => {
  const { session, routes, getState } = await startSession();
  routes['POST /auth/verify'] = () => ({ data: { token: 'new-token', accountId: 'account-2' } });

  await session.signIn({ email: 'kim@example.com', code: SIGN_IN_CODE });
  await session.resolveConsent({ shouldRemoveData: false });

  expect(getState().isPro).toBe(false);
});

test('a token that the keychain kept after a reinstall is cleared', async () => {
  const { services } = await startSession({ account: null, entitlement: FREE_ENTITLEMENT });

  expect(await services.tokenStore.getToken()).toBeNull();
});

test('an account whose token is lost keeps its lists and Pro', async () => {
  const { database, getState } = await startSession({ token: null });

  expect(getState()).toMatchObject({ account: ACCOUNT, isPro: true });
  expect(await listListSummaries(database)).toHaveLength(1);
});

test('a lost token requires a sign-in until the next one', async () => {
  const { session, routes } = await startSession({ token: null });
  expect(session.isSignInRequired()).toBe(true);
  Object.assign(routes, createAccountRoutes());

  await session.signIn({ email: ACCOUNT.email, code: SIGN_IN_CODE });

  expect(session.isSignInRequired()).toBe(false);
});

describe('when the secure store throws at launch', () => {
  function startSecureSession() {
    getItemAsync.mockRejectedValue(new Error('the value is unreadable'));
    return startSession({ overrides: { tokenStore: createSecureTokenStore() } });
  }

  test.each(['ios', 'android'])('the account and Pro are kept on %s', async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const { getState } = await startSecureSession();

    expect(getState()).toMatchObject({ account: ACCOUNT, isPro: true, isTokenRejected: false });
  });

  test('sync starts on the first foreground after the keychain unlocks', async () => {
    const { session } = await startSecureSession();
    getItemAsync.mockResolvedValue('stored-token');

    session.setForeground(true);

    await waitFor(() => expect(session.syncEngine.getState().status).not.toBe('off'));
  });
});

test('a sign-in that cannot be stored does not store its token with the previous account', async () => {
  const { session, database, routes, services } = await startSession();
  await removeLocalData(database);
  routes['POST /auth/verify'] = () => ({ data: { token: 'new-token', accountId: 'account-2' } });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(database, 'write').mockRejectedValue(new Error('the disk is full'));

  await session.signIn({ email: 'kim@example.com', code: SIGN_IN_CODE }).catch(() => {});

  expect(await services.tokenStore.getToken()).toBeNull();
});

test('a build without a backend address does not start sync', async () => {
  const apiClient = createApiClient({ baseUrl: undefined });

  const { session } = await startSession({ overrides: { apiClient } });

  expect(session.syncEngine.getState().status).toBe('off');
});

test('a failed account deletion changes nothing on the device', async () => {
  const { session, database, getState } = await startSession();

  await expect(session.deleteAccount({ shouldRemoveData: true })).rejects.toThrow();

  expect(getState().account).toEqual(ACCOUNT);
  expect(await listListSummaries(database)).toHaveLength(1);
});
