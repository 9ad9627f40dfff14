import { createBackedUpDatabase, NO_CHANGES, readContent } from '../../../test/backupFixtures.js';
import {
  createDatabaseWithClock,
  createDatabaseWithList,
  getRecord,
  createTestList,
} from '../../../test/databaseFixtures.js';
import { addItems } from '../items/addItems.js';
import { exportBackup } from './exportBackup.js';
import { restoreBackup } from './restoreBackup.js';
import { listItems } from '../items/items.js';
import { listListSummaries } from '../lists/lists.js';
import { purgeRecords } from '../core/records.js';
import { preserveRestoredRecords } from './restoredRecords.js';
import { getSetting, setSetting } from '../core/settings.js';

/** Applies the server's tombstone as sync does. */
function pullTombstone(database, { type, id }) {
  return database.write(async (transaction) => {
    await preserveRestoredRecords(transaction, [{ type, id }], { isLastPage: true });
    await purgeRecords(transaction, type, [id]);
  });
}

describe('restoring on a fresh install', () => {
  test('gives the same lists, items, history and categories', async () => {
    const { database: original, list, text } = await createBackedUpDatabase();
    const { database } = await createDatabaseWithClock();

    const counts = await restoreBackup(database, text);

    expect(counts).toEqual({
      listCount: 1,
      itemCount: 2,
      purchaseCount: 1,
      categoryCount: 1,
      preferenceCount: 0,
      tripCount: 0,
    });
    expect(await readContent(database)).toEqual(await readContent(original));
    expect(await listItems(database, list.id)).toEqual(await listItems(original, list.id));
  });

  test("does not assign the device's data to the backup's account", async () => {
    const { text } = await createBackedUpDatabase();
    const { database } = await createDatabaseWithClock();

    await restoreBackup(database, text);

    expect(await getSetting(database, 'dataAccountId')).toBeNull();
  });

  test('marks the records for sync', async () => {
    const { item, text } = await createBackedUpDatabase();
    const { database } = await createDatabaseWithClock();

    await restoreBackup(database, text);

    expect((await getRecord(database, 'item', item.id)).pendingVersion).toBe(1);
  });

  test('keeps a list whose tombstone arrives with the first pull', async () => {
    const { list, text } = await createBackedUpDatabase();
    const { database } = await createDatabaseWithClock();
    await restoreBackup(database, text);

    await pullTombstone(database, { type: 'list', id: list.id });

    expect(await listListSummaries(database)).toMatchObject([{ itemCount: 2, spentMinor: 120 }]);
    expect(await restoreBackup(database, text)).toEqual(NO_CHANGES);
  });

  test('keeps an item whose tombstone arrives with the first pull', async () => {
    const { list, item, text } = await createBackedUpDatabase();
    const { database } = await createDatabaseWithClock();
    await restoreBackup(database, text);

    await pullTombstone(database, { type: 'item', id: item.id });

    expect(await listItems(database, list.id)).toMatchObject([{ name: 'Milk' }, { name: 'Honey' }]);
    expect(await restoreBackup(database, text)).toEqual(NO_CHANGES);
  });

  test('keeps the order of items that were added together', async () => {
    const { database: original, list } = await createDatabaseWithList();
    await addItems(original, list.id, [{ name: 'Tea' }, { name: 'Rice' }, { name: 'Figs' }]);
    const { database } = await createDatabaseWithClock();

    await restoreBackup(database, await exportBackup(original));

    const items = await listItems(database, list.id);
    expect(items.map(({ name }) => name)).toEqual(['Tea', 'Rice', 'Figs']);
  });

  test('is not stopped by the free limit', async () => {
    const { text } = await createBackedUpDatabase();
    const { database } = await createDatabaseWithClock();
    for (const name of ['First', 'Second', 'Third']) {
      await createTestList(database, { name });
    }

    await restoreBackup(database, text);

    expect(await listListSummaries(database)).toHaveLength(4);
  });

  test.each([
    ['keeps a deleted list that no sync has pushed yet', 1, 1],
    ['does not keep a list that is deleted after its push and a pull', 0, 0],
  ])('%s', async (_, pendingVersion, expectedListCount) => {
    const { list, text } = await createBackedUpDatabase();
    const { database } = await createDatabaseWithClock();
    await restoreBackup(database, text);
    await database.write(async (transaction) => {
      await transaction.modifyTable('lists', 'UPDATE lists SET pendingVersion = ?', [
        pendingVersion,
      ]);
      await preserveRestoredRecords(transaction, [], { isLastPage: true });
    });

    await pullTombstone(database, { type: 'list', id: list.id });

    expect(await listListSummaries(database)).toHaveLength(expectedListCount);
  });
});

test('a backup holds no settings or sync state', async () => {
  const { database } = await createBackedUpDatabase();
  await setSetting(database, 'syncCursor', 'epoch.42');

  expect(await exportBackup(database)).not.toMatch(/epoch\.42|pendingVersion|role/);
});

test('a backup with one damaged record changes nothing', async () => {
  const { text } = await createBackedUpDatabase();
  const { database } = await createDatabaseWithClock();

  const restore = restoreBackup(database, text.replace('"isReversed":false', '"isReversed":3'));

  await expect(restore).rejects.toMatchObject({ code: 'damaged_backup' });
  expect(await listListSummaries(database)).toEqual([]);
});
