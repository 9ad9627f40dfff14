import { createDatabaseWithItem, createTestList } from '../../../test/databaseFixtures.js';
import { addItem } from '../items/addItems.js';
import {
  createCategory,
  deleteCategory,
  listCustomCategories,
  updateCategory,
} from './categories.js';
import { applyAiCategory, getItem, updateItem } from '../items/items.js';
import { undoAction } from '../core/undo.js';

async function createDatabaseWithCategory() {
  const context = await createDatabaseWithItem();
  const category = await createCategory(context.database, { label: 'Market', icon: '🧺' });
  await updateItem(context.database, context.item.id, { categoryId: category.id });
  return { ...context, category };
}

test('an item carries the label and icon of its custom category', async () => {
  const { database, item } = await createDatabaseWithCategory();

  expect(await getItem(database, item.id)).toMatchObject({
    categoryLabel: 'Market',
    categoryIcon: '🧺',
  });
});

test('editing a category updates its items', async () => {
  const { database, item, category } = await createDatabaseWithCategory();

  await updateCategory(database, category.id, { label: 'Farm shop' });

  expect(await getItem(database, item.id)).toMatchObject({
    categoryLabel: 'Farm shop',
    categoryIcon: '🧺',
  });
});

test('a label that is in use is rejected', async () => {
  const { database } = await createDatabaseWithCategory();

  const creation = createCategory(database, { label: ' market', icon: '🛒' });

  await expect(creation).rejects.toMatchObject({ code: 'duplicate_category' });
});

test('deleting a category moves its items to Other', async () => {
  const { database, item, category } = await createDatabaseWithCategory();

  await deleteCategory(database, category.id);

  expect(await listCustomCategories(database)).toEqual([]);
  expect(await getItem(database, item.id)).toMatchObject({
    categoryId: 'other',
    categoryLabel: null,
  });
});

test('undoing the deletion moves the items back', async () => {
  const { database, item, category } = await createDatabaseWithCategory();
  const { undoToken } = await deleteCategory(database, category.id);

  await undoAction(database, undoToken);

  expect(await listCustomCategories(database)).toEqual([category]);
  expect((await getItem(database, item.id)).categoryId).toBe(category.id);
});

test('the AI categorizes a name whose remembered category was deleted', async () => {
  const { database, item, category } = await createDatabaseWithCategory();
  await deleteCategory(database, category.id);
  const list = await createTestList(database);
  const { item: newItem } = await addItem(database, list.id, { name: item.name });

  await applyAiCategory(database, newItem, 'frozen');

  expect((await getItem(database, newItem.id)).categoryId).toBe('frozen');
});

test('a remembered category that was deleted is skipped', async () => {
  const { database, category } = await createDatabaseWithCategory();
  const otherList = await createTestList(database);
  await deleteCategory(database, category.id);

  const { item } = await addItem(database, otherList.id, { name: 'Milk' });

  expect(item.categoryId).toBe('dairy');
});

test("another member's category can be used in the list that shows it", async () => {
  const { database, list, category } = await createDatabaseWithCategory();
  await database.write((transaction) =>
    transaction.modifyTable('categories', 'DELETE FROM categories'),
  );

  const { item } = await addItem(database, list.id, { name: 'Eggs', categoryId: category.id });

  expect(item).toMatchObject({ categoryId: category.id, categoryLabel: 'Market' });
});
