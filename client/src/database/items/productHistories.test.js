import { expect, test } from 'vitest';

import { createDatabaseWithList, createTestList } from '../../../test/databaseFixtures.js';
import { addText, recordPurchase } from '../../../test/itemSteps.js';

test.each([
  ['event', 1200],
  ['travel', null],
  ['tasks', null],
])('on a list of type %s, the recalled price of a bought item is %s', async (type, expected) => {
  const context = await createDatabaseWithList();
  await recordPurchase(context, 'sunscreen $12');
  const list = await createTestList(context.database, { type });

  const item = await addText({ ...context, list }, 'sunscreen');

  expect(item.unitPriceMinor).toBe(expected);
});
