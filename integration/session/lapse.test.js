import { summarizeLocalOnlyData } from '../../client/src/database/account/accountData.js';
import { getSetting } from '../../client/src/database/core/settings.js';
import { checkItem } from '../../client/src/database/items/checkItems.js';
import { listItems, updateItem } from '../../client/src/database/items/items.js';
import { deleteList } from '../../client/src/database/lists/lists.js';
import { getSharedLists } from '../../client/src/database/sharing/sharedLists.js';
import { listPurchases } from '../../client/src/database/spending/purchases.js';
import { ApiError } from '../../client/src/services/api/ApiError.js';
import { createNetworkError } from '../test/createTestDevice.js';
import { setUpSessionTests } from '../test/setUpSessionTests.js';
import { endUndoWindow, POLL_OPTIONS, syncInOrder } from '../test/setUpSyncTests.js';

const context = setUpSessionTests();

async function waitForDownload(app) {
  const getListCount = () => getSetting(app.database, 'downloadedListCount');
  await expect.poll(getListCount, POLL_OPTIONS).not.toBeNull();
  await app.sync();
}

describe('signing in without Pro', () => {
  async function createLapsedAccount() {
    const synced = await context.createSyncedApp();
    await checkItem(synced.app.database, synced.item.id);
    await synced.app.sync();
    await synced.app.session.signOut({ shouldRemoveData: false });
    await context.backend.lapsePro(synced.account.accountId);
    return synced;
  }

  test('brings the lists and purchases to a new device, with their ids', async () => {
    const { account, list, item } = await createLapsedAccount();

    const newApp = await context.createApp(account);
    await waitForDownload(newApp);

    expect(await listItems(newApp.database, list.id)).toMatchObject([{ id: item.id }]);
    expect(await listPurchases(newApp.database)).toMatchObject([{ itemId: item.id }]);
  });

  test('brings a guest the purchases of a paused joined list, but not the list', async () => {
    const { owner, guest, item } = await context.createSharedDevices();
    await checkItem(guest.database, item.id);
    await guest.sync();
    await context.backend.lapsePro(owner.account.accountId);

    const newApp = await context.createApp(guest.account);
    await waitForDownload(newApp);

    expect(await listPurchases(newApp.database)).toMatchObject([{ itemId: item.id }]);
    expect(await newApp.getListNames()).toEqual([]);
  });

  test('does not count the fetched records as stored only on the device', async () => {
    const { account } = await createLapsedAccount();

    const newApp = await context.createApp(account);
    await waitForDownload(newApp);

    const summary = await summarizeLocalOnlyData(newApp.database);
    expect(summary).toMatchObject({ listNames: [], changeCount: 0 });
  });

  test('does not count them either after it joins an active list', async () => {
    const { account } = await createLapsedAccount();
    const newApp = await context.createApp(account);
    await waitForDownload(newApp);

    await newApp.session.sharing.joinList((await context.createSharedDevices()).code);
    await newApp.sync();

    const summary = await summarizeLocalOnlyData(newApp.database);
    expect(summary).toMatchObject({ listNames: [], changeCount: 0 });
  });

  test('keeps them at a removal once the database has been restored', async () => {
    const { account } = await createLapsedAccount();
    const newApp = await context.createApp(account);
    await waitForDownload(newApp);
    await context.backend.pool.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');

    await newApp.session.signOut({ shouldRemoveData: true });

    expect(await newApp.getListNames()).toEqual(['Groceries']);
  });

  test('skips a list that the device has deleted', async () => {
    const { account, app, list } = await createLapsedAccount();
    await deleteList(app.database, list.id);
    await endUndoWindow(app);

    await app.signIn(account);
    await waitForDownload(app);

    expect(await app.getListNames()).toEqual([]);
  });

  test("keeps the device's later edit", async () => {
    const { account, app, list, item } = await createLapsedAccount();
    await updateItem(app.database, item.id, { name: 'Oat milk' });

    await app.signIn(account);
    await waitForDownload(app);

    expect(await listItems(app.database, list.id)).toMatchObject([{ name: 'Oat milk' }]);
  });

  test('repeats a failed download at the next refresh', async () => {
    const { account } = await createLapsedAccount();
    const newApp = await context.createApp();
    const exportAccount = vi.spyOn(newApp.apiClient.auth, 'exportAccount');
    exportAccount.mockRejectedValueOnce(createNetworkError());
    await newApp.signIn(account);
    await expect.poll(() => exportAccount.mock.calls, POLL_OPTIONS).toHaveLength(1);

    await newApp.session.refreshAccount();

    await expect.poll(newApp.getListNames, POLL_OPTIONS).toEqual(['Groceries']);
  });

  test('does not repeat a download that is too large', async () => {
    const { account } = await createLapsedAccount();
    const newApp = await context.createApp();
    const exportAccount = vi.spyOn(newApp.apiClient.auth, 'exportAccount');
    exportAccount.mockRejectedValue(new ApiError({ status: 413, code: 'server_error' }));
    await newApp.signIn(account);
    await expect.poll(() => newApp.session.getState().isExportTooLarge, POLL_OPTIONS).toBe(true);

    await newApp.session.refreshAccount();
    await newApp.sync();

    expect(exportAccount).toHaveBeenCalledTimes(1);
  });

  test('doubles nothing after a renewal', async () => {
    const { account } = await createLapsedAccount();
    const newApp = await context.createApp(account);
    await waitForDownload(newApp);

    await context.backend.grantPro(account.accountId);
    await newApp.session.refreshAccount();
    await syncInOrder(newApp, newApp);

    expect(await newApp.getListNames()).toEqual(['Groceries']);
    expect(await listPurchases(newApp.database)).toHaveLength(1);
  });
});

describe('a lapsed owner', () => {
  async function createLapsedOwner() {
    const devices = await context.createSharedDevices();
    await context.backend.lapsePro(devices.owner.account.accountId);
    return devices;
  }

  test('deletes a shared list, and its member is told', async () => {
    const { owner, guest, list } = await createLapsedOwner();
    await deleteList(owner.database, list.id);
    await endUndoWindow(owner);

    await syncInOrder(owner, guest);

    expect(guest.getState().lostLists).toMatchObject([{ reason: 'list_deleted' }]);
  });

  test('deletes a shared list on a new device without a manual sync', async () => {
    const { owner, guest, list } = await createLapsedOwner();
    const newApp = await context.createApp(owner.account);
    await waitForDownload(newApp);

    await deleteList(newApp.database, list.id);
    await endUndoWindow(newApp);

    await expect.poll(() => getSharedLists(newApp.database), POLL_OPTIONS).toEqual({});
    await guest.sync();
    expect(guest.getState().lostLists).toMatchObject([{ reason: 'list_deleted' }]);
  });

  test('deletes a shared list while it is the guest of an active one', async () => {
    const { owner, guest, list } = await createLapsedOwner();
    await owner.engine.joinList((await context.createSharedDevices()).code);
    await deleteList(owner.database, list.id);
    await endUndoWindow(owner);

    await syncInOrder(owner, guest);

    expect(guest.getState().lostLists).toMatchObject([{ reason: 'list_deleted' }]);
  });

  test('removes a member, after which the list is no longer shared', async () => {
    const { owner, guest, list } = await createLapsedOwner();

    await owner.engine.removeMember(list.id, guest.account.accountId);
    await guest.sync();

    expect(guest.getState().lostLists).toMatchObject([{ reason: 'removed' }]);
    expect(owner.getState().sharedLists).toEqual({});
  });
});
