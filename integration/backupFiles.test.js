import { countRecords } from '../client/src/database/backup/countRecords.js';
import { exportBackup } from '../client/src/database/backup/exportBackup.js';
import { restoreBackup } from '../client/src/database/backup/restoreBackup.js';
import { checkItem } from '../client/src/database/items/checkItems.js';
import { deleteItem, listItems, updateItem } from '../client/src/database/items/items.js';
import { deleteList, listListSummaries } from '../client/src/database/lists/lists.js';
import { listPurchases } from '../client/src/database/spending/purchases.js';
import { addList, endUndoWindow, setUpSyncTests, syncInOrder } from './test/setUpSyncTests.js';

const context = setUpSyncTests();

/** Returns a device without an account that holds checked Milk and open Bread, and its backup. */
async function createUnsyncedBackup() {
  const source = await context.createDevice();
  const { list, items } = await addList(source, 'Groceries', ['Milk', 'Bread']);
  await checkItem(source.database, items[0].id);
  return { source, list, items, text: await exportBackup(source.database) };
}

describe('two accounts sync one backup that was made without an account', () => {
  async function syncBothAccounts(editBeforeSync = async () => {}) {
    const { source, text, ...records } = await createUnsyncedBackup();
    await source.signIn(await context.backend.signInPro());
    const second = await context.createDevice();
    await restoreBackup(second.database, text);
    await editBeforeSync(second.database, records);
    await endUndoWindow(second);
    const account = await context.backend.signInPro();
    await second.signIn(account);
    await second.sync();
    return { source, second, account, text, ...records };
  }

  test("the second account's other device receives the list, linked to its history", async () => {
    const { account } = await syncBothAccounts();

    const { database } = await context.createDevice({ account });

    const [list] = await listListSummaries(database);
    const [milk] = (await listItems(database, list.id)).filter(({ name }) => name === 'Milk');
    expect(await listPurchases(database)).toMatchObject([{ listId: list.id, itemId: milk.id }]);
  });

  test("the second account's edits do not reach the first", async () => {
    const { source, list } = await syncBothAccounts((database, { items }) =>
      updateItem(database, items[1].id, { name: 'Rolls' }),
    );

    await source.sync();

    expect(await source.getItemNames(list.id)).toEqual(['Bread', 'Milk']);
  });

  test.each([
    ['an item', (database, { items }) => deleteItem(database, items[1].id)],
    ['the list', (database, { list }) => deleteList(database, list.id)],
  ])('no change stays unsynced after deleting %s first', async (_, runDeletion) => {
    const { second } = await syncBothAccounts(runDeletion);

    expect(second.getState()).toMatchObject({ pendingCount: 0, rejectedRecords: [] });
  });

  test('a second restore adds nothing', async () => {
    const { second, text } = await syncBothAccounts();

    const counts = await restoreBackup(second.database, text);

    expect(counts).toEqual({
      listCount: 0,
      itemCount: 0,
      purchaseCount: 0,
      categoryCount: 0,
      preferenceCount: 0,
      tripCount: 0,
    });
  });
});

test('a backup made without an account merges with the device that made it', async () => {
  const { source, text } = await createUnsyncedBackup();
  const account = await context.backend.signInPro();
  const phone = await context.createDevice({ account });
  await restoreBackup(phone.database, text);

  await source.signIn(account);
  await phone.sync();

  expect(await phone.getListNames()).toEqual(['Groceries']);
});

test("restoring a deleted list on a second device keeps the first device's edits", async () => {
  const { account, phone, list } = await context.createSyncedDevices();
  const text = await exportBackup(phone.database);
  await deleteList(phone.database, list.id);
  await restoreBackup(phone.database, text);
  const [restoredList] = await listListSummaries(phone.database);
  const [milk] = await listItems(phone.database, restoredList.id);
  await updateItem(phone.database, milk.id, { name: 'Oat milk' });
  await phone.sync();
  const laptop = await context.createDevice();

  await restoreBackup(laptop.database, text);
  await laptop.signIn(account);
  await syncInOrder(laptop, phone);

  expect(await phone.getItemNames(restoredList.id)).toEqual(['Oat milk']);
});

describe('a backup with a joined list is restored before signing in', () => {
  async function restoreGuestBackup() {
    const devices = await context.createSharedDevices();
    const text = await exportBackup(devices.guest.database);
    const newPhone = await context.createDevice();
    await restoreBackup(newPhone.database, text);
    const { account } = devices.guest;
    await context.backend.grantPro(account.accountId);
    async function signInAndSync() {
      await newPhone.signIn(account);
      await syncInOrder(newPhone, devices.guest, devices.owner);
    }
    return { ...devices, newPhone, text, signInAndSync };
  }

  test('every device has the list once', async () => {
    const { guest, newPhone, signInAndSync } = await restoreGuestBackup();

    await signInAndSync();

    const expectedLists = [{ role: 'guest', itemCount: 1 }];
    expect(await listListSummaries(newPhone.database)).toMatchObject(expectedLists);
    expect(await listListSummaries(guest.database)).toMatchObject(expectedLists);
  });

  test('an item that a member has deleted since does not return', async () => {
    const { owner, list, item, signInAndSync } = await restoreGuestBackup();
    await deleteItem(owner.database, item.id);
    await endUndoWindow(owner);
    await owner.sync();

    await signInAndSync();

    expect(await owner.getItemNames(list.id)).toEqual([]);
  });

  test('deleting the restored list first does not hide the joined one', async () => {
    const { newPhone, list, signInAndSync } = await restoreGuestBackup();
    await deleteList(newPhone.database, list.id);
    await endUndoWindow(newPhone);

    await signInAndSync();

    expect(await newPhone.getItemNames(list.id)).toEqual(['Milk']);
  });

  test('a former member keeps one private copy, also after a second restore', async () => {
    const { guest, newPhone, list, text, signInAndSync } = await restoreGuestBackup();
    await guest.engine.leaveList(list.id);
    await signInAndSync();

    await restoreBackup(newPhone.database, text);

    expect(await listListSummaries(newPhone.database)).toMatchObject([
      { role: 'owner', itemCount: 1 },
    ]);
  });
});

test("the first sign-in after restoring a friend's backup uploads without a question", async () => {
  const { phone: friendPhone } = await context.createSyncedDevices();
  const phone = await context.createDevice();
  await addList(phone, 'Camping');
  await restoreBackup(phone.database, await exportBackup(friendPhone.database));
  const account = await context.backend.signInPro();

  await phone.signIn(account);
  await phone.sync();

  const tablet = await context.createDevice({ account });
  expect(await tablet.getListNames()).toEqual(['Camping', 'Groceries']);
});

test("a backup includes a lost list's unsent changes", async () => {
  const { owner, guest, list, item } = await context.createSharedDevices();
  await updateItem(guest.database, item.id, { name: 'Oat milk' });
  await owner.engine.removeMember(list.id, guest.account.accountId);
  await guest.sync();
  const newPhone = await context.createDevice();

  await restoreBackup(newPhone.database, await exportBackup(guest.database));

  const [copy] = await listListSummaries(newPhone.database);
  expect(await newPhone.getItemNames(copy.id)).toEqual(['Oat milk']);
});

test("the backup's summary counts a lost list", async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  await owner.engine.removeMember(list.id, guest.account.accountId);
  await guest.sync();

  expect(await countRecords(guest.database)).toMatchObject({ listCount: 1, itemCount: 1 });
});
