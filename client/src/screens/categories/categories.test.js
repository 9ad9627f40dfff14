import { fireEvent, screen } from '@testing-library/react-native';
import { openTab } from '../../../test/accountSteps.js';
import {
  findControl,
  performAction,
  pressControl,
  renderApp,
  renderList,
  typeText,
} from '../../../test/renderApp.js';
import { addItem } from '../../database/items/addItems.js';
import { createCategory, listCustomCategories } from '../../database/categories/categories.js';
import { listItems } from '../../database/items/items.js';
import { getList, updateList } from '../../database/lists/lists.js';

describe('custom categories', () => {
  async function deleteGiftsCategory() {
    const { database, lists } = await renderApp({
      lists: [{ name: 'Party' }],
      async prepareDatabase(database, [list]) {
        const category = await createCategory(database, { label: 'Gifts', icon: '🎁' });
        await addItem(database, list.id, {
          name: 'Scarf',
          categoryId: category.id,
          isCategoryChosen: true,
        });
      },
    });
    await openTab('Settings');
    await pressControl('Categories');
    await pressControl('Gifts');
    await pressControl('Delete category');
    await screen.findByText('Deleted “Gifts”. Its items are now in Other.');
    return { database, list: lists[0] };
  }

  test('a new category is saved with its icon', async () => {
    const { database } = await renderApp();
    await openTab('Settings');
    await pressControl('Categories');
    await pressControl('New category');
    await typeText('Name', 'Crafts');
    await pressControl('Paint palette', 'radio');

    await pressControl('Save');

    await findControl('Crafts');
    expect(await listCustomCategories(database)).toMatchObject([{ label: 'Crafts', icon: '🎨' }]);
  });

  test('a built-in category’s name is rejected', async () => {
    await renderApp();
    await openTab('Settings');
    await pressControl('Categories');
    await pressControl('New category');
    await typeText('Name', ' bakery');

    await pressControl('Save');

    expect(await screen.findByText('There’s already a category with this name.')).toBeOnTheScreen();
  });

  test('Undo returns the items to a deleted category', async () => {
    const { database, list } = await deleteGiftsCategory();

    fireEvent.press(await findControl('Undo'));

    await findControl('Gifts');
    expect(await listItems(database, list.id)).toMatchObject([{ categoryLabel: 'Gifts' }]);
  });
});

describe('aisle order', () => {
  async function openAisleOrder(options) {
    const app = await renderList({ items: [{ name: 'Apples' }, { name: 'Bread' }] }, options);
    await pressControl('Quick actions');
    await pressControl('Aisle order');
    return app;
  }

  test('Move up moves only that aisle', async () => {
    const categoryOrder = ['produce', 'other-member-category', 'bakery'];
    const { database, list } = await openAisleOrder({
      prepareDatabase: (database, [{ id }]) => updateList(database, id, { categoryOrder }),
    });

    await performAction('Bakery', 'listitem', 'moveUp');

    await findControl('Bakery, 1 item, 1 of 2', 'listitem');
    const storedOrder = (await getList(database, list.id)).categoryOrder;
    expect(storedOrder.slice(0, 3)).toEqual(['bakery', 'produce', 'other-member-category']);
  });

  test('the first row offers only Move down', async () => {
    await openAisleOrder();

    const row = await findControl('Fruit & vegetables', 'listitem');

    expect(row.props.accessibilityActions).toEqual([{ name: 'moveDown', label: 'Move down' }]);
  });
});
