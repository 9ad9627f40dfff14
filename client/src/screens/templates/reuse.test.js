import { MAX_BACKUP_BYTES } from '@tallybag/common';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  findControl,
  pressControl,
  renderApp,
  renderList,
  typeText,
} from '../../../test/renderApp.js';
import { addItem } from '../../database/items/addItems.js';
import { createCategory, listCustomCategories } from '../../database/categories/categories.js';
import { listItems } from '../../database/items/items.js';
import { createList, getList, listListSummaries, updateList } from '../../database/lists/lists.js';
import { setSetting } from '../../database/core/settings.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const GROCERIES = { items: [{ name: 'Apples' }, { name: 'Bread' }] };

async function moveRow(name, actionName) {
  const row = await findControl(name, 'listitem');
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

async function openSettingsRow(name) {
  fireEvent.press(await screen.findByLabelText('Settings'));
  await pressControl(name);
}

async function listNames(database) {
  return (await listListSummaries(database)).map(({ name }) => name);
}

describe('reordering', () => {
  async function openAisleOrder(options) {
    const app = await renderList(GROCERIES, options);
    await pressControl('Quick actions');
    await pressControl('Aisle order');
    return app;
  }

  test('Move down changes the order of the lists', async () => {
    const { database } = await renderApp({ lists: [{ name: 'Groceries' }, { name: 'Party' }] });
    const [firstName, secondName] = await listNames(database);
    await pressControl('Reorder lists');

    await moveRow(firstName, 'moveDown');

    await waitFor(async () => expect(await listNames(database)).toEqual([secondName, firstName]));
  });

  test('Move up keeps the index of another member’s category', async () => {
    const categoryOrder = ['produce', 'other-member-category', 'bakery'];
    const { database, list } = await openAisleOrder({
      prepareDatabase: (database, [{ id }]) => updateList(database, id, { categoryOrder }),
    });

    await moveRow('Bakery', 'moveUp');

    await findControl('Bakery, 1 item, 1 of 2', 'listitem');
    const storedOrder = (await getList(database, list.id)).categoryOrder;
    expect(storedOrder.slice(0, 3)).toEqual(['bakery', 'other-member-category', 'produce']);
  });

  test('the first row offers only Move down', async () => {
    await openAisleOrder();

    const row = await findControl('Fruit & vegetables', 'listitem');

    expect(row.props.accessibilityActions).toEqual([{ name: 'moveDown', label: 'Move down' }]);
  });
});

describe('templates', () => {
  async function openTemplate(name) {
    await pressControl('Start a list');
    await pressControl('Template');
    await pressControl(name);
  }

  test('the new list has only the selected items', async () => {
    const { database } = await renderApp();
    await openTemplate('Weekly groceries');
    await pressControl('Select none');
    await pressControl('Apples', 'checkbox');

    await pressControl('Create list with 1 item');

    await screen.findByLabelText('Add an item');
    const [list] = await listListSummaries(database);
    expect(await listItems(database, list.id)).toMatchObject([{ name: 'Apples', quantity: 6 }]);
  });

  test('reaching the free limit during the preview opens the paywall', async () => {
    const { database } = await renderApp({ lists: [{ name: 'First' }, { name: 'Second' }] });
    await openTemplate('Camping');
    const fields = { name: 'Third', type: 'tasks', budgetMinor: null, currency: 'USD' };
    await createList(database, fields, { isPro: false });

    await pressControl('Create list with 32 items');

    expect(await screen.findByText(/You’ve used your 3 free lists/)).toBeOnTheScreen();
    expect(await listNames(database)).not.toContain('Camping');
  });
});

describe('categories', () => {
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
    await openSettingsRow('Categories');
    await pressControl('Gifts');
    await pressControl('Delete category');
    await screen.findByText('Deleted “Gifts”. Its items are now in Other.');
    return { database, list: lists[0] };
  }

  test('a new category is saved with its icon', async () => {
    const { database } = await renderApp();
    await openSettingsRow('Categories');
    await pressControl('New category');
    await typeText('Name', 'Crafts');
    await pressControl('Paint palette', 'radio');

    await pressControl('Save');

    await findControl('Crafts');
    expect(await listCustomCategories(database)).toMatchObject([{ label: 'Crafts', icon: '🎨' }]);
  });

  test('a built-in category’s name is refused', async () => {
    await renderApp();
    await openSettingsRow('Categories');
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

describe('keeping the screen on', () => {
  const prepareDatabase = (database) => setSetting(database, 'isKeepAwakeEnabled', true);

  beforeEach(() => {
    activateKeepAwakeAsync.mockClear();
    deactivateKeepAwake.mockClear();
  });

  test('is off by default', async () => {
    await renderList(GROCERIES);

    expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  });

  test('starts when a list opens', async () => {
    await renderList(GROCERIES, { prepareDatabase });

    await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1));
  });

  test('ends when the list closes', async () => {
    await renderList(GROCERIES, { prepareDatabase });
    deactivateKeepAwake.mockClear();

    await pressControl('Back');

    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  });
});

describe('restoring a backup', () => {
  async function restoreFile(file) {
    await renderApp({ services: { files: { pickFile: async () => file } } });
    await openSettingsRow('Back up and export');
    await pressControl('Choose a backup file');
  }

  test.each([
    ['This isn’t a Tallybag backup', '{"name":"notes"}'],
    ['This backup is damaged', '{"format":"tallybag-backup","vers'],
    ['This backup is from a newer Tallybag', '{"format":"tallybag-backup","version":2}'],
  ])('a refused file shows "%s"', async (expectedTitle, text) => {
    await restoreFile({ byteCount: text.length, readText: async () => text });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a file over the size limit is refused unread', async () => {
    const readText = jest.fn();

    await restoreFile({ byteCount: MAX_BACKUP_BYTES + 1, readText });

    expect(await screen.findByText(/A backup can be up to 200 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });
});
