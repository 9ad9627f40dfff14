import {
  createDatabaseWithClock,
  createDatabaseWithItem,
  createDatabaseWithList,
  DAY_MS,
  getRecord,
  markAsJoined,
  createTestList,
} from '../../../test/databaseFixtures.js';
import { addItem, addItems } from '../items/addItems.js';
import { exportBackup } from './exportBackup.js';
import { restoreBackup } from './restoreBackup.js';
import { createCategory, deleteCategory, listCustomCategories } from '../categories/categories.js';
import { checkItem } from '../items/checkItems.js';
import { deleteItem, getItem, listItems, updateItem } from '../items/items.js';
import { deleteList, listListSummaries, updateList } from '../lists/lists.js';
import { listPurchases } from '../spending/purchases.js';
import { purgeRecords } from '../core/records.js';
import { preserveRestoredRecords } from './restoredRecords.js';
import { getSetting, setSetting } from '../core/settings.js';

const NO_CHANGES = {
  listCount: 0,
  itemCount: 0,
  purchaseCount: 0,
  categoryCount: 0,
  preferenceCount: 0,
  tripCount: 0,
};

/** Returns a database of account A with a list, checked Milk and open Honey, and its backup. */
async function createBackedUpDatabase() {
  const context = await createDatabaseWithItem({ unitPriceMinor: 120 }, { budgetMinor: 5000 });
  const { database, clock, list, item } = context;
  await setSetting(database, 'dataAccountId', 'account-a');
  const category = await createCategory(database, { label: 'Market', icon: '🧺' });
  await updateList(database, list.id, { categoryOrder: [category.id, 'dairy'] });
  await addItem(database, list.id, { name: 'Honey', categoryId: category.id });
  await checkItem(database, item.id);
  const text = await exportBackup(database);
  clock.now += DAY_MS;
  return { ...context, category, text };
}

async function readContent(database) {
  const { lists, items, purchases, categories } = JSON.parse(await exportBackup(database));
  return { lists, items, purchases, categories };
}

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

describe('merging', () => {
  test('keeps edits and lists made since the backup', async () => {
    const { database, item, text } = await createBackedUpDatabase();
    await updateItem(database, item.id, { quantity: 3 });
    await createTestList(database, { name: 'Hardware' });
    const before = await readContent(database);

    await restoreBackup(database, text);

    expect(await readContent(database)).toEqual(before);
  });

  test('takes the fields that are newer in the backup', async () => {
    const { database: phone, item, text } = await createBackedUpDatabase();
    const { database: tablet, clock: tabletClock } = await createDatabaseWithClock();
    tabletClock.now += DAY_MS;
    await restoreBackup(tablet, text);
    await updateItem(tablet, item.id, { note: 'Whole' });
    await updateItem(phone, item.id, { quantity: 3 });

    await restoreBackup(tablet, await exportBackup(phone));

    expect(await getItem(tablet, item.id)).toMatchObject({ note: 'Whole', quantity: 3 });
  });

  test('keeps a local edit when the backup comes from a clock that is ahead', async () => {
    const { database: phone, item, text } = await createBackedUpDatabase();
    const { database: tablet } = await createDatabaseWithClock();
    await restoreBackup(tablet, text);
    await updateItem(phone, item.id, { quantity: 3 });
    await updateItem(tablet, item.id, { quantity: 5 });

    await restoreBackup(tablet, await exportBackup(phone));

    expect(await getItem(tablet, item.id)).toMatchObject({ quantity: 5 });
  });

  test('brings a deleted list back under a new id, linked to its history', async () => {
    const { database, list, text } = await createBackedUpDatabase();
    await deleteList(database, list.id);

    await restoreBackup(database, text);

    const [restored] = await listListSummaries(database);
    const [milk] = await listItems(database, restored.id);
    expect(restored.id).not.toBe(list.id);
    expect(await listPurchases(database)).toMatchObject([{ listId: restored.id, itemId: milk.id }]);
  });

  test('brings a list back again after its restored copy was deleted', async () => {
    const { database, list, text } = await createBackedUpDatabase();
    await deleteList(database, list.id);
    await restoreBackup(database, text);
    const [firstCopy] = await listListSummaries(database);
    await deleteList(database, firstCopy.id);

    await restoreBackup(database, text);

    const [secondCopy] = await listListSummaries(database);
    expect([list.id, firstCopy.id]).not.toContain(secondCopy.id);
    expect(secondCopy.itemCount).toBe(2);
  });

  test.each([
    ['list', ({ database, list }) => deleteList(database, list.id)],
    ['item', ({ database, item }) => deleteItem(database, item.id)],
    ['category', ({ database, category }) => deleteCategory(database, category.id)],
  ])('twice after a deleted %s changes nothing the second time', async (_, runDeletion) => {
    const context = await createBackedUpDatabase();
    await runDeletion(context);
    await restoreBackup(context.database, context.text);
    const listener = vi.fn();
    context.database.subscribe(listener);

    const counts = await restoreBackup(context.database, context.text);

    expect(counts).toEqual(NO_CHANGES);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe("another account's backup", () => {
  async function restoreIntoAccountB() {
    const { list, text } = await createBackedUpDatabase();
    const { database } = await createDatabaseWithClock();
    await setSetting(database, 'dataAccountId', 'account-b');
    await restoreBackup(database, text);
    return { database, list, text };
  }

  test('is restored under new ids', async () => {
    const { database, text } = await restoreIntoAccountB();

    const records = Object.values(await readContent(database)).flat();

    expect(records).toHaveLength(5);
    expect(records.filter(({ id }) => text.includes(id))).toEqual([]);
  });

  test('keeps the references to its custom category', async () => {
    const { database } = await restoreIntoAccountB();

    const [category] = await listCustomCategories(database);
    const [list] = await listListSummaries(database);
    const [, honey] = await listItems(database, list.id);

    expect(list.categoryOrder).toEqual([category.id, 'dairy']);
    expect(honey.categoryId).toBe(category.id);
  });

  test('is not duplicated by a second restore', async () => {
    const { database, text } = await restoreIntoAccountB();

    expect(await restoreBackup(database, text)).toEqual(NO_CHANGES);
  });
});

describe('a joined list', () => {
  test('is restored as a private copy for an account that is no longer a member', async () => {
    const { database: original, list } = await createBackedUpDatabase();
    await markAsJoined(original, list.id);
    const { database } = await createDatabaseWithClock();
    await setSetting(database, 'dataAccountId', 'account-a');

    await restoreBackup(database, await exportBackup(original));

    const [copy] = await listListSummaries(database);
    expect(copy).toMatchObject({ role: 'owner', itemCount: 2 });
    expect(copy.id).not.toBe(list.id);
  });

  test('is not changed while the user is a member', async () => {
    const { database, list, item } = await createBackedUpDatabase();
    await markAsJoined(database, list.id);
    const text = await exportBackup(database);
    await deleteItem(database, item.id);

    expect(await restoreBackup(database, text)).toEqual(NO_CHANGES);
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
