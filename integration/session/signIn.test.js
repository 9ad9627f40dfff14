import { addList, POLL_OPTIONS } from '../test/setUpSyncTests.js';
import { setUpSessionTests } from '../test/setUpSessionTests.js';

const context = setUpSessionTests();

async function getStatusCode(account) {
  const response = await context.backend.request('GET', '/billing/entitlement', { account });
  return response.statusCode;
}

describe("a sign-in on a device with another account's data", () => {
  async function startSecondSignIn() {
    const { account: firstAccount, app } = await context.createSyncedApp();
    await app.session.signOut({ shouldRemoveData: false });
    const secondLogin = await app.signIn(await context.backend.signInPro());
    return { app, firstAccount, secondLogin };
  }

  test('is not complete before the choice', async () => {
    const { app } = await startSecondSignIn();

    expect(app.session.getState()).toMatchObject({ account: null, isPro: false });
    expect(await app.tokenStore.getToken()).toBeNull();
  });

  test('has its token revoked when it is cancelled', async () => {
    const { app, secondLogin } = await startSecondSignIn();

    await app.session.cancelSignIn();

    await expect.poll(() => getStatusCode(secondLogin), POLL_OPTIONS).toBe(401);
  });

  test('leaves the data to the first account when it is cancelled', async () => {
    const { app, firstAccount } = await startSecondSignIn();
    await app.session.cancelSignIn();

    await app.signIn(firstAccount);

    expect(app.session.syncEngine.getState().status).toBe('idle');
    expect(await app.getListNames()).toEqual(['Groceries']);
  });

  test.each([
    [false, ['Groceries']],
    [true, []],
  ])('with shouldRemoveData %s gives the second account %j', async (shouldRemoveData, names) => {
    const { app, secondLogin } = await startSecondSignIn();

    await app.session.resolveConsent({ shouldRemoveData });
    await app.sync();

    const otherApp = await context.createApp(secondLogin);
    expect(await otherApp.getListNames()).toEqual(names);
  });

  test("never moves the second account's lists to the first", async () => {
    const { app, firstAccount } = await startSecondSignIn();
    await app.session.resolveConsent({ shouldRemoveData: true });
    await addList(app, 'Gifts');
    await app.session.signOut({ shouldRemoveData: false });

    await app.signIn(firstAccount);

    const otherApp = await context.createApp(firstAccount);
    expect(await otherApp.getListNames()).toEqual(['Groceries']);
  });
});

test('a sign-out made offline is sent when the network returns', async () => {
  const app = await context.createApp();
  const login = await app.signIn(await context.backend.signIn());
  app.networkStatus.setIsOnline(false);
  await app.session.signOut({ shouldRemoveData: false });
  expect(await getStatusCode(login)).toBe(200);

  app.networkStatus.setIsOnline(true);

  await expect.poll(() => getStatusCode(login), POLL_OPTIONS).toBe(401);
});

test('a device that another has signed out keeps its account and asks for a sign-in', async () => {
  const { account, app } = await context.createSyncedApp();
  const otherApp = await context.createApp(account);
  await otherApp.apiClient.auth.signOutOthers();

  await app.sync();
  await app.session.detectAccountDeletion();

  expect(app.session.getState()).toMatchObject({ isTokenRejected: true, isPro: true });
});

test('a double tap on a sign-out that removes the data reports the removal both times', async () => {
  const { app } = await context.createSyncedApp();
  const signOut = () => app.session.signOut({ shouldRemoveData: true });

  const results = await Promise.all([signOut(), signOut()]);

  expect(results).toEqual([{ isDataRemoved: true }, { isDataRemoved: true }]);
});
