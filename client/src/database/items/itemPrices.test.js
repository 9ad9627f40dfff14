import { calculateLineTotal, parseItemText } from '@tallybag/common';

import { createDatabaseWithList, DAY_MS } from '../../../test/databaseFixtures.js';
import { addItem } from './addItems.js';
import { checkItem, clearDoneItems } from './checkItems.js';
import { listItems, updateItem } from './items.js';

async function addText({ database, list }, text) {
  const entry = parseItemText(text, { currency: 'USD', locale: 'en-US' });
  const { item } = await addItem(database, list.id, entry);
  return item;
}

/** Checks and clears an item, then advances the clock by a week. */
async function recordPurchase(context, text) {
  const item = await addText(context, text);
  await checkItem(context.database, item.id);
  await clearDoneItems(context.database, context.list.id);
  context.clock.now += 7 * DAY_MS;
}

describe('the price of a cooking measure', () => {
  test('is for one pack', async () => {
    const context = await createDatabaseWithList();
    const garlic = await addText(context, '9 cloves garlic');

    const item = await updateItem(context.database, garlic.id, { unitPriceMinor: 79 });

    expect(calculateLineTotal(item)).toBe(79);
  });

  test.each([
    ['9 cloves garlic $0.79', 'garlic', 79],
    ['9 cloves garlic $0.79', '2 cloves garlic', 79],
    ['9 cloves garlic $0.79', '2 tsp garlic', 79],
    ['9 cloves garlic $0.79', '500 g garlic', null],
    ['garlic $0.79', '9 cloves garlic', 79],
    ['3 garlic for $2', '9 cloves garlic', null],
    ['2 slices pizza $3 each', '3 slices pizza', 900],
    ['2 slices pizza $3 each', 'pizza', null],
  ])('after "%s", gives "%s" a line total of %s', async (purchaseText, text, expectedMinor) => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, purchaseText);

    const item = await addText(context, text);

    expect(calculateLineTotal(item)).toBe(expectedMinor);
  });

  test('comes from the latest pack, whatever its measure', async () => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, '9 cloves garlic $0.79');
    await recordPurchase(context, '2 tsp garlic $0.89');

    const item = await addText(context, '9 cloves garlic');

    expect(calculateLineTotal(item)).toBe(89);
  });

  test('covers a duplicate in the same row', async () => {
    const context = await createDatabaseWithList();
    await addText(context, '9 cloves garlic $0.79');

    await addText(context, '3 cloves garlic');

    expect(await listItems(context.database, context.list.id)).toMatchObject([
      { quantity: 12, unitPriceMinor: 79, priceBasis: 'total' },
    ]);
  });
});
