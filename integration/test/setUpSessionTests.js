import { FREE_ENTITLEMENT } from '@tallybag/common';
import { listListSummaries } from '../../client/src/database/lists/lists.js';
import { createApiClient } from '../../client/src/services/api/createApiClient.js';
import { createBilling } from '../../client/src/services/billing/billing.js';
import { createSession } from '../../client/src/session/createSession.js';
import { createFakeNetworkStatus } from '../../client/test/createFakeNetworkStatus.js';
import { createMemoryTokenStore } from '../../client/test/createMemoryTokenStore.js';
import { createTestDatabase } from '../../client/test/createTestDatabase.js';
import { addList, setUpSyncTests } from './setUpSyncTests.js';

/** Returns the app's whole session on SQLite, signed out. Its checkout page closes at once. */
async function startApp({ backend, baseUrl }) {
  const tokenStore = createMemoryTokenStore();
  const apiClient = createApiClient({ baseUrl, getToken: tokenStore.getToken });
  const browser = { showPage: vi.fn(async () => ({ isBlocked: false })) };
  const services = {
    apiClient,
    billing: createBilling({ apiClient, browser }),
    browser,
    createWebSocket: () => ({ close: () => {} }),
    database: await createTestDatabase(),
    networkStatus: createFakeNetworkStatus(true),
    tokenStore,
  };
  const session = createSession(services, { account: null, entitlement: FREE_ENTITLEMENT });
  await session.start();

  /** Starts a new backend session without the emailed code, and returns it after the first sync. */
  async function signIn({ email }) {
    const login = await backend.signIn(email);
    vi.spyOn(apiClient.auth, 'verifyCode').mockResolvedValue(login);
    await session.signIn({ email, code: '000000' });
    await session.syncEngine.syncNow();
    return login;
  }

  async function getListNames() {
    const lists = await listListSummaries(services.database);
    return lists.map(({ name }) => name).sort();
  }

  return { ...services, session, signIn, getListNames, sync: session.syncEngine.syncNow };
}

/** As `setUpSyncTests`, with `createApp`, for tests of what the session does beside sync. */
export function setUpSessionTests() {
  const context = setUpSyncTests({ config: { billingCheckoutUrl: 'https://pay.example.com/' } });
  const apps = [];

  afterEach(() => {
    apps.splice(0).forEach(({ session }) => session.stop());
    vi.useRealTimers();
  });

  context.createApp = async (account) => {
    const app = await startApp(context);
    apps.push(app);
    if (account) {
      await app.signIn(account);
    }
    return app;
  };

  /** Returns the app of a Pro account that has synced one list with one item, Milk. */
  context.createSyncedApp = async () => {
    const account = await context.backend.signInPro();
    const app = await context.createApp(account);
    const { list, items } = await addList(app, 'Groceries', ['Milk']);
    await app.sync();
    return { account, app, list, item: items[0] };
  };

  return context;
}
