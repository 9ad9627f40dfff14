import { addItem } from '../client/src/database/items/addItems.js';
import { createCategory } from '../client/src/database/categories/categories.js';
import { checkItem } from '../client/src/database/items/checkItems.js';
import { deleteItem, getItem, updateItem } from '../client/src/database/items/items.js';
import { getList, listListSummaries, updateList } from '../client/src/database/lists/lists.js';
import { createSyncCaller, deleteRecord } from '../backend/test/syncFixtures.js';
import {
  addList,
  endUndoWindow,
  POLL_OPTIONS,
  setUpSyncTests,
  syncInOrder,
} from './test/setUpSyncTests.js';

const context = setUpSyncTests();

test('both devices store their role and the member count', async () => {
  const { owner, guest, list } = await context.createSharedDevices();

  const details = { memberCount: 2, isPaused: false };
  expect(owner.getState().sharedLists).toEqual({ [list.id]: { role: 'owner', ...details } });
  expect(guest.getState().sharedLists).toEqual({ [list.id]: { role: 'guest', ...details } });
});

test("a guest's check reaches the owner without a manual sync", async () => {
  const { owner, guest, item } = await context.createSharedDevices({ isLive: true });

  await checkItem(guest.database, item.id);

  await expect
    .poll(() => getItem(owner.database, item.id), POLL_OPTIONS)
    .toMatchObject({ checked: true });
});

test("a guest receives the owner's custom category and aisle order", async () => {
  const { owner, guest, list, item } = await context.createSharedDevices();
  const { id: categoryId } = await createCategory(owner.database, { label: 'Wine', icon: '🍷' });
  await updateItem(owner.database, item.id, { categoryId });
  await updateList(owner.database, list.id, { categoryOrder: [categoryId, 'dairy'] });

  await syncInOrder(owner, guest);

  expect(await getItem(guest.database, item.id)).toMatchObject({ categoryLabel: 'Wine' });
  expect((await getList(guest.database, list.id)).categoryOrder).toEqual([categoryId, 'dairy']);
});

test('a free account with three lists joins a fourth, and pushes only that one', async () => {
  const { owner, guest, list, code } = await context.createSharedDevices();
  await guest.engine.leaveList(list.id);
  for (const name of ['A', 'B', 'C']) {
    await addList(guest, name);
  }

  await guest.engine.joinList(code);
  await syncInOrder(guest, owner);

  expect(await guest.getListNames()).toEqual(['A', 'B', 'C', 'Groceries']);
  expect(guest.getState()).toMatchObject({ status: 'idle', pendingCount: 0, rejectedRecords: [] });
});

test("a free guest's second device receives the joined list", async () => {
  const { guest } = await context.createSharedDevices();

  const tablet = await context.createDevice({ account: guest.account, isPro: false });

  expect(await listListSummaries(tablet.database)).toMatchObject([{ role: 'guest', itemCount: 1 }]);
});

test('joining turns sync on', async () => {
  const { guest, code } = await context.createSharedDevices();
  await guest.engine.setEnabled(false);

  await guest.engine.joinList(code);

  expect(guest.getState()).toMatchObject({ isEnabled: true, status: 'idle' });
});

test("the owner's lapse pauses the list and deletes nothing", async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  await context.backend.lapsePro(owner.account.accountId);
  await addItem(guest.database, list.id, { name: 'Eggs' });

  await guest.sync();

  expect(guest.getState().sharedLists[list.id].isPaused).toBe(true);
  expect(await guest.getItemNames(list.id)).toEqual(['Eggs', 'Milk']);
});

test("a guest's edit during the owner's lapse is pushed automatically after the next pull", async () => {
  const { owner, guest, list } = await context.createSharedDevices({ isLive: true });
  await context.backend.lapsePro(owner.account.accountId);
  await addItem(guest.database, list.id, { name: 'Eggs' });
  await guest.sync();

  await context.backend.grantPro(owner.account.accountId);
  await guest.sync();

  await expect.poll(() => owner.getItemNames(list.id), POLL_OPTIONS).toEqual(['Eggs', 'Milk']);
});

test('leaving uploads the last edits and removes the list without a notice', async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  await addItem(guest.database, list.id, { name: 'Eggs' });

  await guest.engine.leaveList(list.id);
  await syncInOrder(guest, owner);

  expect(await owner.getItemNames(list.id)).toEqual(['Eggs', 'Milk']);
  expect([await guest.getListNames(), guest.getState().lostLists]).toEqual([[], []]);
});

test("the owner's account deletion is reported to the guest", async () => {
  const { owner, guest } = await context.createSharedDevices();
  await context.backend.request('DELETE', '/account', { account: owner.account });

  await guest.sync();

  expect(guest.getState().lostLists).toMatchObject([
    { name: 'Groceries', reason: 'owner_deleted' },
  ]);
});

test("a member cannot delete an item of the owner's private list by reusing its id", async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  const { list: privateList, items } = await addList(owner, 'Gifts', ['Ring']);
  const tombstone = deleteRecord({ type: 'item', id: items[0].id, scopeId: list.id });
  await createSyncCaller(context.backend, guest.account).push(tombstone);

  await owner.sync();

  expect(await owner.getItemNames(privateList.id)).toEqual(['Ring']);
});

test("a deletion rejected after a Pro guest's removal is not left as a rejected record", async () => {
  const { owner, guest, list, item } = await context.createSharedDevices();
  await context.backend.grantPro(guest.account.accountId);
  await deleteItem(guest.database, item.id);
  await endUndoWindow(guest);
  await owner.engine.removeMember(list.id, guest.account.accountId);

  await guest.sync();

  expect(guest.getState().rejectedRecords).toEqual([]);
});

describe('a removed guest', () => {
  async function removeGuestWithUnsyncedEdit() {
    const devices = await context.createSharedDevices();
    const { owner, guest, list } = devices;
    await addItem(guest.database, list.id, { name: 'Eggs' });
    await owner.engine.removeMember(list.id, guest.account.accountId);
    await guest.sync();
    return devices;
  }

  test('has a lost list with the removal reason', async () => {
    const { guest } = await removeGuestWithUnsyncedEdit();

    expect(await guest.getListNames()).toEqual([]);
    expect(guest.getState().lostLists).toMatchObject([{ reason: 'removed', unsyncedCount: 1 }]);
  });

  test('can keep a private copy with the unsynced edit, also after a restart', async () => {
    const { guest } = await removeGuestWithUnsyncedEdit();
    await guest.restart();

    const { listId } = await guest.engine.keepPrivateCopy(guest.getState().lostLists[0].id);

    expect(await getList(guest.database, listId)).toMatchObject({ role: 'owner' });
    expect(await guest.getItemNames(listId)).toEqual(['Eggs', 'Milk']);
  });

  test('can dismiss the notice', async () => {
    const { guest } = await removeGuestWithUnsyncedEdit();

    await guest.engine.dismissLostList(guest.getState().lostLists[0].id);

    expect(guest.getState().lostLists).toEqual([]);
  });

  test('receives the list again after a new invitation', async () => {
    const { owner, guest, list } = await removeGuestWithUnsyncedEdit();
    const { code } = await owner.engine.createInvitation(list.id);

    await guest.engine.joinList(code);

    expect(await guest.getItemNames(list.id)).toEqual(['Milk']);
  });
});
