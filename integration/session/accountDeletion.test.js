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

test('a double tap on the deletion reports no error', async () => {
  const { app } = await context.createSyncedApp();
  const deleteAccount = () => app.session.deleteAccount({ shouldRemoveData: false });

  await expect(Promise.all([deleteAccount(), deleteAccount()])).resolves.toHaveLength(2);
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

describe('the backend has a restored or wrong database', () => {
  /** `table` loses its row for the account, as it would in a backup from before that row. */
  async function createAppAfterRestore({ table, column }) {
    const { account, app } = await context.createSyncedApp();
    const { pool } = context.backend;
    await pool.query(`DELETE FROM ${table} WHERE ${column} = $1`, [account.accountId]);
    await pool.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');
    return app;
  }
  const LOST_ACCOUNT = { table: 'accounts', column: 'id' };
  const LOST_SESSION = { table: 'sessions', column: 'account_id' };

  test('a device does not take a missing account for a deleted one', async () => {
    const app = await createAppAfterRestore(LOST_ACCOUNT);

    await app.session.detectAccountDeletion();

    expect(app.session.getState().account).not.toBeNull();
    expect(await getSetting(app.database, 'deletedAccountEmail')).toBeNull();
  });

  test.each([LOST_ACCOUNT, LOST_SESSION])(
    'a device counts its synced lists as stored only there when $table lacks its row',
    async (lostRow) => {
      const app = await createAppAfterRestore(lostRow);

      await app.sync();

      const getListNames = async () => (await summarizeLocalOnlyData(app.database)).listNames;
      await expect.poll(getListNames, POLL_OPTIONS).toEqual(['Groceries']);
    },
  );

  test('a removal that was confirmed before the device knew removes nothing', async () => {
    const app = await createAppAfterRestore(LOST_SESSION);

    await app.session.signOut({ shouldRemoveData: true });

    expect(await app.getListNames()).toEqual(['Groceries']);
  });

  test('a removal that was confirmed after the warning removes the data', async () => {
    const app = await createAppAfterRestore(LOST_SESSION);
    await app.session.detectAccountDeletion();

    await app.session.signOut({ shouldRemoveData: true });

    expect(await app.getListNames()).toEqual([]);
  });

  test('a deletion is not reported as done', async () => {
    const app = await createAppAfterRestore(LOST_ACCOUNT);

    await expect(app.session.deleteAccount({ shouldRemoveData: true })).rejects.toThrow();
  });
});
