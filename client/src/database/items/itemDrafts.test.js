import { createDatabaseWithList, createTestList, DAY_MS } from '../../../test/databaseFixtures.js';
import { addText, parseText, recordPurchase } from '../../../test/itemSteps.js';
import { deletePurchase, listPurchases } from '../spending/purchases.js';
import { previewItems } from './addItems.js';
import { checkItem, clearDoneItems } from './checkItems.js';
import { listItems, updateItem } from './items.js';

const ROLLS = { quantity: 7, unitPriceMinor: 200, priceBasis: 'total', note: 'Seeded' };

async function createDatabaseWithBoughtRolls() {
  const context = await createDatabaseWithList();
  const item = await addText(context, '7 rolls for $2');
  await updateItem(context.database, item.id, { note: 'Seeded' });
  await checkItem(context.database, item.id);
  context.clock.now += 4 * DAY_MS;
  return context;
}

describe('putting a bought item back', () => {
  test('restores its amount, price and note', async () => {
    const context = await createDatabaseWithBoughtRolls();

    await addText(context, 'rolls');

    expect(await listItems(context.database, context.list.id)).toMatchObject([
      { ...ROLLS, checked: false },
    ]);
  });

  test('restores them after Clear done', async () => {
    const context = await createDatabaseWithBoughtRolls();
    await clearDoneItems(context.database, context.list.id);

    expect(await addText(context, 'rolls')).toMatchObject(ROLLS);
  });

  test.each([
    ['shopping', 7],
    ['event', 1],
  ])('on a new %s list gives a quantity of %d', async (type, quantity) => {
    const { database } = await createDatabaseWithBoughtRolls();
    const list = await createTestList(database, { type });

    expect(await addText({ database, list }, 'rolls')).toMatchObject({ quantity });
  });

  test('restores its unit', async () => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, '0.5 kg pears $2.99/kg');

    const item = await addText(context, 'pear');

    expect(item).toMatchObject({ quantity: 0.5, unit: 'kg', unitPriceMinor: 299 });
  });

  test('does not restore a cooking measure', async () => {
    const context = await createDatabaseWithList();
    await recordPurchase(context, '9 cloves garlic $0.79');

    expect(await addText(context, 'garlic')).toMatchObject({ quantity: 1, unit: null });
  });

  test.each([
    ['1 roll', { quantity: 1, unitPriceMinor: null }],
    ['rolls $3', { quantity: 7, unitPriceMinor: 300, priceBasis: 'total' }],
  ])('keeps what "%s" gives', async (text, expected) => {
    const context = await createDatabaseWithBoughtRolls();

    expect(await addText(context, text)).toMatchObject(expected);
  });

  test('does not restore the price of a deleted purchase', async () => {
    const context = await createDatabaseWithBoughtRolls();
    const [purchase] = await listPurchases(context.database);
    await deletePurchase(context.database, purchase.id);

    expect(await addText(context, 'rolls')).toMatchObject({ unitPriceMinor: null });
  });

  test('happens only while the product has no open row', async () => {
    const context = await createDatabaseWithBoughtRolls();

    expect(await addText(context, 'rolls', 'rolls')).toMatchObject({ quantity: 8 });
  });
});

test('a preview tells what each entry would add', async () => {
  const { database, list } = await createDatabaseWithBoughtRolls();

  const previews = await previewItems(database, list.id, ['rolls', '2 rolls'].map(parseText));

  expect(previews).toMatchObject([ROLLS, { quantity: 2, unitPriceMinor: null }]);
});

test('a preview whose signal is aborted rejects', async () => {
  const { database, list } = await createDatabaseWithBoughtRolls();

  const preview = previewItems(database, list.id, [parseText('rolls')], {
    signal: AbortSignal.abort(),
  });

  await expect(preview).rejects.toThrow('aborted');
});
