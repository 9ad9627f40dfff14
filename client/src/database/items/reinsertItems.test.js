import { createDatabaseWithItem, createDatabaseWithList } from '../../../test/databaseFixtures.js';
import { getSpendingTotal } from '../../../test/spendingFixtures.js';
import { buyItem } from '../../../test/tripFixtures.js';
import { addItem } from './addItems.js';
import { checkItem } from './checkItems.js';
import { deleteItem, getItem, listItems } from './items.js';
import { restoreEditedItem } from './reinsertItems.js';

describe('restoreEditedItem', () => {
  test('restores the whole quantity of a row with several records', async () => {
    const { database, list } = await createDatabaseWithItem({ quantity: 2, unitPriceMinor: 120 });
    const { item: row } = await addItem(database, list.id, { name: 'Milk', quantity: 3 });
    await deleteItem(database, row.id);

    await restoreEditedItem(database, row, { note: 'Organic' });

    expect(await listItems(database, list.id)).toMatchObject([
      { quantity: 5, unitPriceMinor: 120, note: 'Organic', checked: false },
    ]);
  });

  test('corrects the purchase of a checked row', async () => {
    const { database, list } = await createDatabaseWithList();
    const { id } = await buyItem(database, list, { name: 'Coffee', unitPriceMinor: 800 });
    const row = await getItem(database, id);
    await deleteItem(database, id);

    await restoreEditedItem(database, row, { unitPriceMinor: 950 });

    expect(await getSpendingTotal(database)).toBe(950);
  });

  test('gives an open row its own purchase, after another device bought and cleared it', async () => {
    const { database, item } = await createDatabaseWithItem({ unitPriceMinor: 150 });
    await checkItem(database, item.id);
    await deleteItem(database, item.id);
    const restoredRow = await restoreEditedItem(database, item, { quantity: 2 });

    await checkItem(database, restoredRow.id);

    expect(await getSpendingTotal(database)).toBe(450);
  });
});
