import { expect, test } from 'vitest';

import { createDatabaseWithList } from '../../../test/databaseFixtures.js';
import { createReceipt } from '../../../test/receiptFixtures.js';
import { buyItem } from '../../../test/tripFixtures.js';
import { assignLine } from '../../hooks/receipts/receiptDraft.js';
import { prepareReceipt } from './prepareReceipt.js';
import { saveReceipt } from './saveReceipt.js';

const LINES = [
  ['MILK', 300],
  ['MILK DEPOSIT', 25],
  ['DELIVERY FEE', 400],
];

async function saveFees({ names = ['Milk'], fields, editDraft = (draft) => draft } = {}) {
  const { database, list } = await createDatabaseWithList();
  for (const name of names) {
    await buyItem(database, list, { name });
  }
  const draft = await prepareReceipt(database, { listId: list.id }, createReceipt(LINES, fields));
  const { trip } = await saveReceipt(database, editDraft(draft));
  const prices = trip.purchases.map(({ name, unitPriceMinor }) => [name, unitPriceMinor]);
  return { totalMinor: trip.totalMinor, prices: Object.fromEntries(prices) };
}

test('fees and deposits count in the total, and are no purchases', async () => {
  expect(await saveFees()).toEqual({ totalMinor: 725, prices: { Milk: 300 } });
});

test('fees count in the total of a receipt without a printed one', async () => {
  expect((await saveFees({ fields: { totalMinor: null } })).totalMinor).toBe(725);
});

test('a fee that is on the list gets its price', async () => {
  const { prices } = await saveFees({ names: ['Milk', 'Delivery fee'] });

  expect(prices).toEqual({ Milk: 300, 'Delivery fee': 400 });
});

test('a fee that the user assigns to an item is part of its price', async () => {
  const editDraft = (draft) => assignLine(draft, draft.lines[1], draft.targets[0]);

  expect((await saveFees({ editDraft })).prices).toEqual({ Milk: 325 });
});
