import { summarizeLocalOnlyData } from '../../client/src/database/account/accountData.js';
import { getSetting } from '../../client/src/database/core/settings.js';
import { checkItem } from '../../client/src/database/items/checkItems.js';
import { createNetworkError } from '../test/createTestDevice.js';
import { setUpSessionTests } from '../test/setUpSessionTests.js';
import { POLL_OPTIONS } from '../test/setUpSyncTests.js';

const context = setUpSessionTests();

function deleteAccountElsewhere(account) {
  return context.backend.request('DELETE', '/account', { account });
}

function waitForSignOut(app) {
  return expect.poll(() => app.session.getState().account, POLL_OPTIONS).toBeNull();
}

test('another device ends Pro, keeps the lists and stores a notice', async () => {
  const { account, app } = await context.createSyncedApp();
  await deleteAccountElsewhere(account);

  await app.sync();

  await waitForSignOut(app);
  expect(app.session.getState().isPro).toBe(false);
  expect(await app.getListNames()).toEqual(['Groceries']);
  expect(await getSetting(app.database, 'deletedAccountEmail')).toBe(account.email);
});

test('a removal that was confirmed before the device knew removes nothing', async () => {
  const { account, app } = await context.createSyncedApp();
  await deleteAccountElsewhere(account);

  await app.session.signOut({ shouldRemoveData: true });

  expect(await app.getListNames()).toEqual(['Groceries']);
});

test("the next account's choice counts the deleted account's synced data as the last copy", async () => {
  const { account, app, item } = await context.createSyncedApp();
  await checkItem(app.database, item.id);
  await app.sync();
  await app.session.signOut({ shouldRemoveData: false });
  await deleteAccountElsewhere(account);

  await app.signIn(await context.backend.signIn());

  expect(await summarizeLocalOnlyData(app.database)).toMatchObject({
    listNames: ['Groceries'],
    purchaseCount: 1,
  });
});

describe('the response to the deletion is lost', () => {
  async function createAppThatLosesResponse() {
    const { account, app } = await context.createSyncedApp();
    vi.spyOn(app.apiClient.auth, 'deleteAccount').mockImplementation(async () => {
      await deleteAccountElsewhere(account);
      throw createNetworkError();
    });
    return app;
  }

  test('the deletion completes with the choice that the user made', async () => {
    const app = await createAppThatLosesResponse();

    await app.session.deleteAccount({ shouldRemoveData: true });

    expect(await app.getListNames()).toEqual([]);
  });

  test('a device that went offline learns of it when the network returns', async () => {
    const app = await createAppThatLosesResponse();
    app.networkStatus.setIsOnline(false);
    await expect(app.session.deleteAccount({ shouldRemoveData: false })).rejects.toThrow();

    app.networkStatus.setIsOnline(true);

    await waitForSignOut(app);
  });
});
