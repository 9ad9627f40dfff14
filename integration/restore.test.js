import { addItem } from '../client/src/database/items/addItems.js';
import { exportBackup } from '../client/src/database/backup/exportBackup.js';
import { restoreBackup } from '../client/src/database/backup/restoreBackup.js';
import { deleteItem } from '../client/src/database/items/items.js';
import { deleteList, listListSummaries } from '../client/src/database/lists/lists.js';
import { endUndoWindow, setUpSyncTests, syncInOrder } from './test/setUpSyncTests.js';

const context = setUpSyncTests();

test('a device pushes all its records again after the server is restored from a backup', async () => {
  const { account, phone, list } = await context.createSyncedDevices();
  await context.backend.pool.query(`DELETE FROM records WHERE type = 'item'`);
  await context.backend.pool.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');

  await syncInOrder(phone, phone);

  const laptop = await context.createDevice({ account });
  expect(await laptop.getItemNames(list.id)).toEqual(['Milk']);
});

test('a device pushes a tombstone again after the server is restored from a backup', async () => {
  const { account, phone, tablet, list, item } = await context.createSyncedDevices();
  const { pool } = context.backend;
  const { rows } = await pool.query('SELECT record_json FROM records WHERE id = $1', [item.id]);
  await deleteItem(phone.database, item.id);
  await endUndoWindow(phone);
  await syncInOrder(phone, tablet);
  const restoreSql = 'UPDATE records SET record_json = $2 WHERE id = $1';
  await pool.query(restoreSql, [item.id, rows[0].record_json]);
  await pool.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');

  await syncInOrder(tablet, tablet);

  const laptop = await context.createDevice({ account });
  expect(await laptop.getItemNames(list.id)).toEqual([]);
});

describe('a server restored to a time before a shared list existed', () => {
  async function restoreServerWithPendingGuestEdit() {
    const devices = await context.createSharedDevices();
    const { guest, list } = devices;
    const { pool } = context.backend;
    await addItem(guest.database, list.id, { name: 'Eggs' });
    await pool.query('DELETE FROM records WHERE scope_id = $1', [list.id]);
    await pool.query('DELETE FROM scopes WHERE id = $1', [list.id]);
    await pool.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');
    return devices;
  }

  test("stores the owner's version of the list, though a Pro guest pushes first", async () => {
    const { owner, guest, list } = await restoreServerWithPendingGuestEdit();
    await context.backend.grantPro(guest.account.accountId);

    await syncInOrder(guest, owner, owner);

    const laptop = await context.createDevice({ account: owner.account });
    expect(await laptop.getItemNames(list.id)).toEqual(['Milk']);
  });

  test("moves a free guest's list to its lost lists", async () => {
    const { guest } = await restoreServerWithPendingGuestEdit();

    await guest.sync();

    expect(guest.getState().lostLists).toMatchObject([{ reason: 'removed', unsyncedCount: 1 }]);
  });
});

async function backUpThenDeleteList() {
  const devices = await context.createSyncedDevices();
  const backupText = await exportBackup(devices.phone.database);
  await deleteList(devices.phone.database, devices.list.id);
  await endUndoWindow(devices.phone);
  await syncInOrder(devices.phone, devices.tablet);
  return { ...devices, backupText };
}

test('a deleted list restored from a backup file is kept after the next sync', async () => {
  const { phone, tablet, backupText } = await backUpThenDeleteList();

  await restoreBackup(phone.database, backupText);
  await syncInOrder(phone, tablet);

  const expectedLists = [{ name: 'Groceries', itemCount: 1 }];
  expect(await listListSummaries(phone.database)).toMatchObject(expectedLists);
  expect(await listListSummaries(tablet.database)).toMatchObject(expectedLists);
});

test('a deleted list restored on a fresh install is kept after its first sync', async () => {
  const { account, tablet, backupText } = await backUpThenDeleteList();
  const laptop = await context.createDevice();

  await restoreBackup(laptop.database, backupText);
  await laptop.signIn(account);
  await tablet.sync();

  const expectedLists = [{ name: 'Groceries', itemCount: 1 }];
  expect(await listListSummaries(laptop.database)).toMatchObject(expectedLists);
  expect(await listListSummaries(tablet.database)).toMatchObject(expectedLists);
});
