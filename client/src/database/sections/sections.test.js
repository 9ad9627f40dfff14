import { listSectionNames, parseQuickAdd } from '@tallybag/common';
import { describe, expect, test } from 'vitest';

import {
  createDatabaseWithClock,
  createDatabaseWithList,
  createTestList,
  DAY_MS,
} from '../../../test/databaseFixtures.js';
import { exportBackup } from '../backup/exportBackup.js';
import { restoreBackup } from '../backup/restoreBackup.js';
import { undoAction } from '../core/undo.js';
import { addItems } from '../items/addItems.js';
import { checkItem, clearDoneItems } from '../items/checkItems.js';
import { listItems, moveItem, updateItem } from '../items/items.js';
import { duplicateList, getList, updateList } from '../lists/lists.js';
import { addSection, removeSection, renameSection, reorderSections } from './sections.js';

async function addLines({ database, list }, ...lines) {
  const options = { listType: list.type, locale: 'en-US', currency: 'USD' };
  return (await addItems(database, list.id, parseQuickAdd(lines.join('\n'), options))).items;
}

async function createTravelList(...lines) {
  const context = await createDatabaseWithList({ type: 'travel' });
  return { ...context, items: await addLines(context, ...lines) };
}

async function describeOpenRows({ database, list }) {
  const rows = (await listItems(database, list.id)).filter((row) => !row.checked);
  return rows.map(({ section, quantity, name }) => `${section}: ${quantity} ${name}`);
}

async function getSectionNames({ database, list }) {
  const { sectionOrder } = await getList(database, list.id);
  return listSectionNames(await listItems(database, list.id), sectionOrder);
}

describe('rows', () => {
  test('one product has a row in each section', async () => {
    const context = await createTravelList('Mia: 2 hats', 'Sam: 3 hats');

    expect(await describeOpenRows(context)).toEqual(['Mia: 2 hats', 'Sam: 3 hats']);
  });

  test('an add joins the row of its section, whatever the case of the name', async () => {
    const context = await createTravelList('Mia: 2 hats', 'mia: 1 hat');

    expect(await describeOpenRows(context)).toEqual(['Mia: 3 hats']);
  });

  test('a section keeps its position when its first row is combined by a check', async () => {
    const context = await createTravelList('Mia: 2 hats', 'Sam: 3 hats', 'mia: 1 hat');

    await checkItem(context.database, context.items[0].id);

    expect(await getSectionNames(context)).toEqual(['Mia', 'Sam']);
  });

  test('Undo of an add removes the section that it started', async () => {
    const context = await createTravelList('Mia: 2 hats');
    const entries = [{ name: 'Hat', section: 'Sam' }];
    const { undoToken } = await addItems(context.database, context.list.id, entries);

    await undoAction(context.database, undoToken);

    expect(await getSectionNames(context)).toEqual(['Mia']);
  });

  test('an item that is given another section joins the row there', async () => {
    const context = await createTravelList('Mia: 2 hats', 'Sam: 3 hats');

    await updateItem(context.database, context.items[1].id, { section: 'Mia' });

    expect(await describeOpenRows(context)).toEqual(['Mia: 5 hats']);
  });

  test('a list type without sections shows one row for all of them', async () => {
    const context = await createTravelList('Mia: 2 hats', 'Sam: 3 hats');

    await updateList(context.database, context.list.id, { type: 'shopping' });

    expect(await describeOpenRows(context)).toEqual(['null: 5 hats']);
  });
});

describe('putting back', () => {
  async function createListWithPackedHats() {
    const context = await createTravelList('Mia: 2 hats', 'Sam: 3 hats');
    await checkItem(context.database, context.items[0].id);
    context.clock.now += DAY_MS;
    return context;
  }

  test('restores the amount of that section, beside the open row of another', async () => {
    const context = await createListWithPackedHats();

    await addLines(context, 'Mia: hats');

    expect(await describeOpenRows(context)).toEqual(['Sam: 3 hats', 'Mia: 2 hats']);
  });

  test('leaves the packed row of another section', async () => {
    const context = await createListWithPackedHats();

    await addLines(context, 'Alex: hat');

    expect(await listItems(context.database, context.list.id)).toMatchObject([
      { section: 'Mia', checked: true },
      { section: 'Sam' },
      { section: 'Alex', quantity: 1 },
    ]);
  });

  test('gives each section its own row after Clear done', async () => {
    const context = await createTravelList('Mia: 2 hats');
    await checkItem(context.database, context.items[0].id);
    await clearDoneItems(context.database, context.list.id);

    await addLines(context, 'Sam: hat', 'Alex: hat');

    expect(await describeOpenRows(context)).toEqual(['Sam: 1 hat', 'Alex: 1 hat']);
  });
});

describe('editing sections', () => {
  test('an added section follows the others', async () => {
    const context = await createTravelList('Mia: hat');

    await addSection(context.database, context.list.id, 'Car');

    expect(await getSectionNames(context)).toEqual(['Mia', 'Car']);
  });

  test('a renamed section keeps its position', async () => {
    const context = await createTravelList('Mia: hat', 'Sam: book');
    await reorderSections(context.database, context.list.id, ['Sam', 'Mia']);

    await renameSection(context.database, context.list.id, 'Sam', 'Dad');

    expect(await getSectionNames(context)).toEqual(['Dad', 'Mia']);
  });

  test('renaming a section to the name of another joins their rows', async () => {
    const context = await createTravelList('Mia: 2 hats', 'Sam: 3 hats');

    await renameSection(context.database, context.list.id, 'Sam', 'Mia');

    expect(await describeOpenRows(context)).toEqual(['Mia: 5 hats']);
  });

  test('Undo separates joined sections again', async () => {
    const context = await createTravelList('Mia: 2 hats', 'Sam: 3 hats');
    const { undoToken } = await renameSection(context.database, context.list.id, 'Sam', 'Mia');

    await undoAction(context.database, undoToken);

    expect(await describeOpenRows(context)).toEqual(['Mia: 2 hats', 'Sam: 3 hats']);
  });

  test('removing a section keeps its items', async () => {
    const context = await createTravelList('Mia: 2 hats');

    await removeSection(context.database, context.list.id, 'Mia');

    expect(await getSectionNames(context)).toEqual([]);
    expect(await describeOpenRows(context)).toEqual(['null: 2 hats']);
  });
});

describe('copies', () => {
  async function createReorderedList() {
    const context = await createTravelList('Mia: hat', 'Sam: book');
    await reorderSections(context.database, context.list.id, ['Sam', 'Mia']);
    return context;
  }

  async function expectSameSections(context) {
    expect(await getSectionNames(context)).toEqual(['Sam', 'Mia']);
    expect(await describeOpenRows(context)).toEqual(['Mia: 1 hat', 'Sam: 1 book']);
  }

  test('a duplicate has the sections', async () => {
    const { database, list } = await createReorderedList();

    const copy = await duplicateList(database, list.id, { name: 'Copy' }, { isPro: true });

    await expectSameSections({ database, list: copy });
  });

  test('a restored backup has the sections', async () => {
    const { database, list } = await createReorderedList();
    const other = await createDatabaseWithClock();

    await restoreBackup(other.database, await exportBackup(database));

    await expectSameSections({ database: other.database, list });
  });

  test('a moved item keeps its section', async () => {
    const { database, items } = await createTravelList('Mia: hat');
    const list = await createTestList(database, { type: 'event' });

    await moveItem(database, items[0].id, list.id);

    expect(await describeOpenRows({ database, list })).toEqual(['Mia: 1 hat']);
  });
});
