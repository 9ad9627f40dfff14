import { createBackedUpDatabase, NO_CHANGES, readContent } from '../../../test/backupFixtures.js';
import {
  createDatabaseWithClock,
  DAY_MS,
  markAsJoined,
  createTestList,
} from '../../../test/databaseFixtures.js';
import { exportBackup } from './exportBackup.js';
import { restoreBackup } from './restoreBackup.js';
import { deleteCategory, listCustomCategories } from '../categories/categories.js';
import { deleteItem, getItem, listItems, updateItem } from '../items/items.js';
import { deleteList, listListSummaries } from '../lists/lists.js';
import { listPurchases } from '../spending/purchases.js';
import { setSetting } from '../core/settings.js';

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
