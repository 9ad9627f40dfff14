import './laterVersion.js';

import { createRecord, createSyncCaller } from '../../backend/test/syncFixtures.js';
import { exportBackup } from '../../client/src/database/backup/exportBackup.js';
import { restoreBackup } from '../../client/src/database/backup/restoreBackup.js';
import { addItem } from '../../client/src/database/items/addItems.js';
import { checkItem } from '../../client/src/database/items/checkItems.js';
import { getItem, listItems, moveItem, updateItem } from '../../client/src/database/items/items.js';
import { duplicateList } from '../../client/src/database/lists/lists.js';
import { reactivateItems } from '../../client/src/database/restock/reactivateItems.js';
import { copyLostList, listLostLists } from '../../client/src/database/sharing/lostLists.js';
import { createTestDatabase } from '../../client/test/createTestDatabase.js';
import {
  createDatabaseWithItem,
  createTestList,
  DAY_MS,
} from '../../client/test/databaseFixtures.js';
import {
  ADA,
  createReleasedConnection,
  GROCERIES_ID,
  readReleasedFile,
  RICE_ID,
} from './releasedData.js';
import { setUpReleasedBackend } from './setUpReleasedBackend.js';

describe('a new item field', () => {
  test('is edited', async () => {
    const { database, item } = await createDatabaseWithItem({ shelf: 'Top' });

    await updateItem(database, item.id, { shelf: 'Bottom' });

    expect((await getItem(database, item.id)).shelf).toBe('Bottom');
  });

  test('is taken from an entry that joins an open row', async () => {
    const { database, list } = await createDatabaseWithItem();

    await addItem(database, list.id, { name: 'Milk', shelf: 'Top' });

    expect(await listItems(database, list.id)).toMatchObject([{ quantity: 2, shelf: 'Top' }]);
  });

  test('is copied when its list is duplicated', async () => {
    const { database, list } = await createDatabaseWithItem({ shelf: 'Top' });

    const copy = await duplicateList(database, list.id, { name: 'Copy' }, { isPro: true });

    expect(await listItems(database, copy.id)).toMatchObject([{ shelf: 'Top' }]);
  });

  test('is copied when the item is moved', async () => {
    const { database, item } = await createDatabaseWithItem({ shelf: 'Top' });
    const targetList = await createTestList(database);

    await moveItem(database, item.id, targetList.id);

    expect(await listItems(database, targetList.id)).toMatchObject([{ shelf: 'Top' }]);
  });

  test.each([
    ['typed again', (database, listId) => addItem(database, listId, { name: 'Milk' })],
    ['reactivated', (database, listId) => reactivateItems(database, listId, [{ name: 'Milk' }])],
  ])('is copied when the bought item is %s', async (_, reopenItem) => {
    const { database, clock, list, item } = await createDatabaseWithItem({ shelf: 'Top' });
    await checkItem(database, item.id);
    clock.now += DAY_MS;

    await reopenItem(database, list.id);

    expect(await listItems(database, list.id)).toMatchObject([{ checked: false, shelf: 'Top' }]);
  });

  test('is backed up and restored', async () => {
    const { database: source, item } = await createDatabaseWithItem({ shelf: 'Top' });
    const database = await createTestDatabase();

    await restoreBackup(database, await exportBackup(source));

    expect((await getItem(database, item.id)).shelf).toBe('Top');
  });

  test('raises the backup version above the released one', async () => {
    const text = await exportBackup(await createTestDatabase());

    expect(JSON.parse(text).version).toBeGreaterThan(1);
  });

  test('has its default in a released backup', async () => {
    const database = await createTestDatabase();

    await restoreBackup(database, readReleasedFile('backup.json'));

    expect((await getItem(database, RICE_ID)).shelf).toBeNull();
  });

  test('is not erased by restoring a released backup with a later edit of the item', async () => {
    const backup = JSON.parse(readReleasedFile('backup.json'));
    const database = await createTestDatabase({ getNow: () => backup.exportedAt });
    await restoreBackup(database, JSON.stringify(backup));
    await updateItem(database, RICE_ID, { shelf: 'Top' });
    backup.items.find(({ id }) => id === RICE_ID).updatedAt = backup.exportedAt + 1000;

    await restoreBackup(database, JSON.stringify(backup));

    expect((await getItem(database, RICE_ID)).shelf).toBe('Top');
  });

  test('has its default in a released snapshot of a lost list', async () => {
    const database = await createTestDatabase({ connection: await createReleasedConnection() });
    const [lostList] = await listLostLists(database);

    const { listId } = await copyLostList(database, lostList.id);

    expect(await listItems(database, listId)).toMatchObject([{ shelf: null }, { shelf: null }]);
  });
});

describe('with the backend, a new item field', () => {
  const context = setUpReleasedBackend();

  test('reaches a guest on a record that was stored before the field existed', async () => {
    const owner = await context.createDevice('ada');
    await updateItem(owner.database, RICE_ID, { shelf: 'Top' });

    await owner.sync();

    const guest = await context.createDevice('cleo', { isPro: false });
    expect((await getItem(guest.database, RICE_ID)).shelf).toBe('Top');
  });

  describe('that version 1.0.0 skipped in a pull', () => {
    let upgradedPhone;

    beforeEach(async () => {
      const timestamp = Date.now();
      const caller = createSyncCaller(context.backend, ADA);
      const identity = { type: 'item', id: RICE_ID, scopeId: GROCERIES_ID };
      await caller.push(createRecord({ ...identity, values: { shelf: 'Top' }, timestamp }));
      const { cursor } = await caller.pull();
      // That version stores the cursor and the timestamp of an unknown field, but not its value.
      const connection = await createReleasedConnection();
      await connection.runAsync('UPDATE sync_state SET cursor = ?', [cursor]);
      await connection.runAsync(
        `UPDATE items SET timestamps = json_set(timestamps, '$.shelf', ?) WHERE id = ?`,
        [timestamp, RICE_ID],
      );
      upgradedPhone = await context.createDevice('ada', { connection });
    });

    test('arrives after the upgrade', async () => {
      expect((await getItem(upgradedPhone.database, RICE_ID)).shelf).toBe('Top');
    });

    test("is not erased by the upgraded phone's unsent edit", async () => {
      const { database } = await context.createDevice('ada');

      expect(await getItem(database, RICE_ID)).toMatchObject({ note: 'Basmati', shelf: 'Top' });
    });
  });
});
