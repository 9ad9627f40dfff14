import { calculateLineTotal, calculateTotals } from '@tallybag/common';

import { createDatabaseWithList } from '../../../test/databaseFixtures.js';
import { addText, recordPurchase } from '../../../test/itemSteps.js';
import { listListSummaries } from '../lists/lists.js';
import { checkItem } from './checkItems.js';
import { listItems, updateItem } from './items.js';

test('two lines of 0.5 kg at 2.99 per kg spend 3.00', async () => {
  const context = await createDatabaseWithList();

  for (const text of ['0.5 kg pears $2.99/kg', '0.5 kg plums $2.99/kg']) {
    await checkItem(context.database, (await addText(context, text)).id);
  }

  expect(await listListSummaries(context.database)).toMatchObject([{ spentMinor: 300 }]);
});

test('two prices of one product cost 41.00 in two rows', async () => {
  const context = await createDatabaseWithList();

  await addText(context, '2 wine $8', 'wine $25');

  const rows = await listItems(context.database, context.list.id);
  expect(rows).toHaveLength(2);
  expect(calculateTotals(rows).totalMinor).toBe(4100);
});

test.each([
  ['eggs $4', '12 eggs', 400],
  ['3 eggs', 'eggs $4', 400],
  ['avocados $1', '2 avocados', 300],
  ['eggs $4', 'eggs', 800],
  ['chips $3', '2 chips', 900],
  ['lemon $0.60', '3 lemons', 240],
])('"%s" and then "%s" are planned at %d', async (firstText, secondText, expectedMinor) => {
  const context = await createDatabaseWithList();

  await addText(context, firstText, secondText);

  const rows = await listItems(context.database, context.list.id);
  expect(calculateTotals(rows).totalMinor).toBe(expectedMinor);
});

test('a price from the editor keeps a pack and its pieces in one row', async () => {
  const context = await createDatabaseWithList();
  const item = await addText(context, 'eggs', '2 eggs');

  await updateItem(context.database, item.id, { unitPriceMinor: 50 });

  expect(await listItems(context.database, context.list.id)).toMatchObject([
    { quantity: 3, unitPriceMinor: 50 },
  ]);
});

test.each([
  ['6 beer for $9', [{ unit: 'cans' }], 900],
  ['0.5 kg salmon $12/kg', [{ quantity: 500, unit: 'g' }], 600],
  ['0.5 kg salmon $12/kg', [{ unit: 'g' }, { quantity: 500 }], 600],
  ['flour', [{ quantity: 500 }, { unitPriceMinor: 120 }, { unit: 'g' }], 120],
])('"%s", edited by %j, costs %d', async (text, changesList, expectedMinor) => {
  const context = await createDatabaseWithList();
  let item = await addText(context, text);

  for (const changes of changesList) {
    item = await updateItem(context.database, item.id, changes);
  }

  expect(calculateLineTotal(item)).toBe(expectedMinor);
});

test.each([
  ['12 eggs', 'eggs $4', 400],
  ['3 lemons $0.60', 'lemons $0.70', 210],
  ['2 milk', 'milk $1.20', 240],
  ['2 chips', 'chips $3', 600],
])('after "%s", "%s" restores the count and costs %d', async (boughtText, text, expectedMinor) => {
  const context = await createDatabaseWithList();
  await recordPurchase(context, boughtText);

  const item = await addText(context, text);

  expect(calculateLineTotal(item)).toBe(expectedMinor);
});

describe('a recalled price', () => {
  test.each([
    ['Eggs $4', 'a dozen eggs', null],
    ['eggs $4', '3 eggs', null],
    ['eggs $4', '1 egg', null],
    ['eggs $4', 'eggs', 400],
    ['eggs (free range) $4', '3 eggs (free range)', null],
    ['2 eggs $4', '12 eggs', null],
    ['2 eggs $4', 'eggs', 400],
    ['avocados $1', '3 avocados', 100],
    ['2 eggs $4', '3 eggs', 400],
    ['lemon $0.60', '3 lemons', 60],
    ['milk $1.20', '2 milk', 120],
    ['bread rolls $3', '6 bread rolls', null],
    ['chips $3', '2 chips', 300],
    ['yogurt $0.80', '6 yogurts', 80],
    ['3 lemons $0.60', '6 lemons', 60],
  ])('after "%s", for "%s", is %s', async (boughtText, text, expectedPriceMinor) => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, boughtText);

    const item = await addText(context, text);

    expect(item.unitPriceMinor).toBe(expectedPriceMinor);
  });

  test('of a pack leaves a row that a count of its pieces joins', async () => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, 'eggs $4');

    const item = await addText(context, 'eggs', '3 eggs');

    expect(item).toMatchObject({ quantity: 4, unitPriceMinor: null });
  });

  test('of a pack stays when the pack is added twice', async () => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, 'eggs $4');

    const item = await addText(context, 'eggs', 'eggs');

    expect(calculateLineTotal(item)).toBe(800);
  });

  test('gives way to a typed price in one row', async () => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, 'milk $1.20');

    await addText(context, 'milk', 'milk $1.50');

    expect(await listItems(context.database, context.list.id)).toMatchObject([
      { quantity: 2, unitPriceMinor: 150 },
    ]);
  });

  test('counts as typed once the user has confirmed it', async () => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, 'wine $8');
    const item = await addText(context, 'wine');
    await updateItem(context.database, item.id, { unitPriceMinor: 800 });

    await addText(context, 'wine $25');

    expect(await listItems(context.database, context.list.id)).toHaveLength(2);
  });

  test.each([
    ['4 yogurt for $6', 'yogurt', '1 yogurt', 750],
    ['rice 5 lb $6', 'rice', 'rice 2 lb', 840],
  ])(
    'of "%s" keeps its rate when "%s" is followed by "%s"',
    async (boughtText, firstText, secondText, unitPriceMinor) => {
      const context = await createDatabaseWithList();
      await recordPurchase(context, boughtText);

      const item = await addText(context, firstText, secondText);

      expect(item).toMatchObject({ unitPriceMinor, priceBasis: 'total' });
    },
  );

  test('for a whole amount doubles when that amount is added twice', async () => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, '500 g flour $1.20');

    const item = await addText(context, '500 g flour', '500 g flour');

    expect(item).toMatchObject({ quantity: 1000, unitPriceMinor: 240, priceBasis: 'total' });
  });
});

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
