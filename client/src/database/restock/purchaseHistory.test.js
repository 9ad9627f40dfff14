import { seedPurchases } from '../../../../dev/app/seedPurchases.js';
import {
  createDatabaseWithItem,
  createDatabaseWithList,
  createTestList,
  START_TIME,
} from '../../../test/databaseFixtures.js';
import { checkItem, clearDoneItems, uncheckItem } from '../items/checkItems.js';
import { deleteItem } from '../items/items.js';
import { addJoinedList } from '../sharing/sharedLists.js';
import { reactivateItems } from './reactivateItems.js';
import { getReactivations } from './reactivations.js';
import { getRestock } from './restock.js';

const OPTIONS = { now: START_TIME };

test('a check that is taken back a minute later is not suggested', async () => {
  const { database, clock, list, item } = await createDatabaseWithItem({ name: 'Caviar' });
  await checkItem(database, item.id);
  clock.now += 60_000;
  await uncheckItem(database, item.id);
  await deleteItem(database, item.id);

  const { suggestions } = await getReactivations(database, list, { now: clock.now });

  expect(suggestions).toEqual([]);
});

describe('after a purchase in euros, the earlier dollar price', () => {
  async function createDatabaseWithTwoCurrencies() {
    const { database, list } = await createDatabaseWithList();
    const euroList = await createTestList(database, { name: 'Paris', currency: 'EUR' });
    await seedPurchases(database, list, [{ name: 'Milk', unitPriceMinor: 120, ageDays: 14 }]);
    await seedPurchases(database, euroList, [{ name: 'Milk', unitPriceMinor: 95, ageDays: 7 }]);
    return { database, list };
  }

  test('is suggested by the lightbulb', async () => {
    const { database, list } = await createDatabaseWithTwoCurrencies();

    const { suggestions } = await getReactivations(database, list, OPTIONS);

    expect(suggestions).toMatchObject([{ unitPriceMinor: 120 }]);
  });

  test('is added by Restock', async () => {
    const { database, list } = await createDatabaseWithTwoCurrencies();
    const { dueNow } = await getRestock(database, OPTIONS);

    const { items } = await reactivateItems(database, list.id, dueNow);

    expect(items).toMatchObject([{ unitPriceMinor: 120 }]);
  });
});

describe('the note of a purchase', () => {
  async function createDatabaseWithNote() {
    const context = await createDatabaseWithItem({ note: 'For the surprise' });
    await checkItem(context.database, context.item.id);
    await clearDoneItems(context.database, context.list.id);
    return { ...context, otherList: await createTestList(context.database) };
  }

  async function recallNote(database, list) {
    const { suggestions } = await getReactivations(database, list, OPTIONS);
    const { items } = await reactivateItems(database, list.id, suggestions);
    return items[0].note;
  }

  test('is recalled on another private list', async () => {
    const { database, otherList } = await createDatabaseWithNote();

    expect(await recallNote(database, otherList)).toBe('For the surprise');
  });

  test('is recalled on its own list when that is shared', async () => {
    const { database, list } = await createDatabaseWithNote();
    await addJoinedList(database, list.id);

    expect(await recallNote(database, list)).toBe('For the surprise');
  });

  test('is not recalled on another list that is shared', async () => {
    const { database, otherList } = await createDatabaseWithNote();
    await addJoinedList(database, otherList.id);

    expect(await recallNote(database, otherList)).toBeNull();
  });
});
