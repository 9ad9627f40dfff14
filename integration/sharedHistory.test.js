import { createSyncCaller } from '../backend/test/syncFixtures.js';
import { createCategory } from '../client/src/database/categories/categories.js';
import { addItem } from '../client/src/database/items/addItems.js';
import { checkItem, clearDoneItems, uncheckItem } from '../client/src/database/items/checkItems.js';
import { listItems, updateItem } from '../client/src/database/items/items.js';
import { deleteList } from '../client/src/database/lists/lists.js';
import { getRestock } from '../client/src/database/restock/restock.js';
import { copyLostList, listLostLists } from '../client/src/database/sharing/lostLists.js';
import { exportSpendingCsv } from '../client/src/database/spending/exportSpendingCsv.js';
import { deletePurchase, listPurchases } from '../client/src/database/spending/purchases.js';
import { getSpendingTotal } from '../client/test/spendingFixtures.js';
import {
  addList,
  DAY_MS,
  endUndoWindow,
  setUpSyncTests,
  syncInOrder,
} from './test/setUpSyncTests.js';

const context = setUpSyncTests();

function getTotals(...devices) {
  return Promise.all(devices.map(({ database }) => getSpendingTotal(database)));
}

async function buyItem({ database }, list, { ageMs = 0, ...entry }) {
  const { item } = await addItem(database, list.id, entry);
  await checkItem(database, item.id, { now: Date.now() - ageMs });
  return item;
}

/** Returns an owner and a guest who both store the guest's purchase of Coffee for 8.00. */
async function createSharedPurchase(entry) {
  const devices = await context.createSharedDevices();
  const { owner, guest, list } = devices;
  const item = await buyItem(guest, list, { name: 'Coffee', unitPriceMinor: 800, ...entry });
  await syncInOrder(guest, owner);
  return { ...devices, item };
}

test("the purchases of both members add up in each one's Spending", async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  await buyItem(guest, list, { name: 'Salmon', unitPriceMinor: 3757 });
  await buyItem(owner, list, { name: 'Cheddar', unitPriceMinor: 349 });

  await syncInOrder(guest, owner, guest);

  expect(await getTotals(owner, guest)).toEqual([4106, 4106]);
});

test('a shared purchase names its buyer', async () => {
  const { owner, guest } = await createSharedPurchase();

  const { accountId, email } = guest.account;
  expect(await listPurchases(owner.database)).toMatchObject([
    { buyerId: accountId, buyerName: email.split('@')[0] },
  ]);
});

test("a member's prices and dates feed Restock", async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  for (const dayCount of [14, 7]) {
    await buyItem(guest, list, { name: 'Tea', unitPriceMinor: 200, ageMs: dayCount * DAY_MS });
    await clearDoneItems(guest.database, list.id);
  }
  await endUndoWindow(guest);
  await syncInOrder(guest, owner);

  const { dueNow } = await getRestock(owner.database, { now: Date.now() });

  expect(dueNow).toMatchObject([{ name: 'Tea', unitPriceMinor: 200, intervalDays: 7 }]);
});

test("a guest's purchase exports with the label of the owner's category", async () => {
  const { owner, guest, item } = await context.createSharedDevices();
  const category = await createCategory(owner.database, { label: 'Market', icon: '🧺' });
  await updateItem(owner.database, item.id, { categoryId: category.id });
  await syncInOrder(owner, guest);
  await checkItem(guest.database, item.id);

  const options = { headers: {}, getCategoryLabel: () => 'Other', locale: 'en-US' };
  expect(await exportSpendingCsv(guest.database, options)).toContain('"Milk","Market"');
});

test.each([
  ['at once', 0],
  ['a minute later', 60_000],
])("a guest's check that the owner takes back %s counts for nobody", async (_, ageMs) => {
  const { owner, guest, item } = await createSharedPurchase({ ageMs });

  await uncheckItem(owner.database, item.id, { now: Date.now() });
  await syncInOrder(owner, guest);

  expect(await getTotals(owner, guest)).toEqual([0, 0]);
});

test("the owner's price for a guest's purchase counts for both", async () => {
  const { owner, guest, item } = await createSharedPurchase();

  await updateItem(owner.database, item.id, { unitPriceMinor: 950 });
  await syncInOrder(owner, guest);

  expect(await getTotals(owner, guest)).toEqual([950, 950]);
});

test("a guest does not receive the purchases of the owner's other lists", async () => {
  const { owner, guest } = await context.createSharedDevices();
  const { list } = await addList(owner, 'Gifts');
  await buyItem(owner, list, { name: 'Ring', unitPriceMinor: 9900 });

  await syncInOrder(owner, guest);

  expect(await listPurchases(guest.database)).toEqual([]);
});

test('a new member does not receive an earlier purchase, even after its correction', async () => {
  const { owner, item, code } = await createSharedPurchase();
  const account = await context.backend.signIn();
  const newcomer = await context.createDevice({ account, isPro: false });
  await newcomer.engine.joinList(code);

  await updateItem(newcomer.database, item.id, { unitPriceMinor: 950 });
  await syncInOrder(newcomer, owner, owner, newcomer);

  expect(await getTotals(owner, newcomer)).toEqual([950, 0]);
});

test("a guest receives the purchases that the owner's lapse withheld", async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  await context.backend.grantPro(guest.account.accountId);
  await buyItem(owner, list, { name: 'Coffee', unitPriceMinor: 800 });
  await owner.sync();
  await context.backend.lapsePro(owner.account.accountId);
  await guest.sync();

  await context.backend.grantPro(owner.account.accountId);
  await guest.sync();

  expect(await getTotals(guest)).toEqual([800]);
});

describe.each([
  ['the guest leaves', ({ guest, list }) => guest.engine.leaveList(list.id)],
  [
    'the guest is removed',
    ({ owner, guest, list }) => owner.engine.removeMember(list.id, guest.account.accountId),
  ],
  [
    'the list is deleted',
    ({ owner, list }) => deleteList(owner.database, list.id).then(() => endUndoWindow(owner)),
  ],
])('after %s', (_, endAccess) => {
  async function createEndedSharing() {
    const devices = await createSharedPurchase();
    const [purchase] = await listPurchases(devices.owner.database);
    await context.backend.grantPro(devices.guest.account.accountId);
    await endAccess(devices);
    await syncInOrder(devices.owner, devices.guest, devices.guest, devices.guest);
    return { ...devices, purchase };
  }

  test('new devices of both accounts have the purchase under its id', async () => {
    const { owner, guest, purchase } = await createEndedSharing();

    for (const { account } of [owner, guest]) {
      const { database } = await context.createDevice({ account });
      expect(await listPurchases(database)).toMatchObject([{ id: purchase.id }]);
    }
  });

  test("the guest's deletion of the purchase does not reach the owner", async () => {
    const { owner, guest, purchase } = await createEndedSharing();

    await deletePurchase(guest.database, purchase.id);
    await endUndoWindow(guest);
    await syncInOrder(guest, owner);

    expect(await getTotals(owner, guest)).toEqual([800, 0]);
  });
});

test('an owner who deletes the list offline still receives its last purchase', async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  await deleteList(owner.database, list.id);
  await endUndoWindow(owner);
  await buyItem(guest, list, { name: 'Coffee', unitPriceMinor: 800 });

  await syncInOrder(guest, owner, guest);

  expect(await getTotals(owner, guest)).toEqual([800, 800]);
});

test('a guest who joins again counts a kept purchase once', async () => {
  const { guest, list, code } = await createSharedPurchase();
  await guest.engine.leaveList(list.id);

  await guest.engine.joinList(code);

  expect(await getTotals(guest)).toEqual([800]);
});

test('an item that is checked again in the private copy of a lost list counts once', async () => {
  const { owner, guest, list } = await createSharedPurchase({ ageMs: 60_000 });
  await owner.engine.removeMember(list.id, guest.account.accountId);
  await guest.sync();
  const [lostList] = await listLostLists(guest.database);
  const { listId } = await copyLostList(guest.database, lostList.id);
  const item = (await listItems(guest.database, listId)).find(({ checked }) => checked);

  await uncheckItem(guest.database, item.id);
  await checkItem(guest.database, item.id);

  expect(await getTotals(guest)).toEqual([800]);
});

test('a purchase that an older app stored as private becomes shared after the upgrade', async () => {
  const { owner, guest, item } = await createSharedPurchase();
  await guest.database.write(async (transaction) => {
    await transaction.modifyTable('purchases', 'UPDATE purchases SET sharedListId = NULL');
    await transaction.modifyTable('sync_state', `UPDATE sync_state SET cursor = ''`);
  });
  await guest.sync();

  await uncheckItem(guest.database, item.id);
  await syncInOrder(guest, owner);

  expect(await getTotals(owner)).toEqual([0]);
});

test('a member cannot delete a private purchase by reusing its id', async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  const { list: privateList } = await addList(owner, 'Gifts');
  await buyItem(owner, privateList, { name: 'Ring', unitPriceMinor: 9900 });
  const [{ id }] = await listPurchases(owner.database);
  const tombstone = { type: 'purchase', id, scopeId: list.id, isShared: true, deletedAt: 1 };

  await createSyncCaller(context.backend, guest.account).push(tombstone);
  await owner.sync();

  expect(await getTotals(owner)).toEqual([9900]);
});
