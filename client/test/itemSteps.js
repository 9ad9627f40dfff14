import { parseItemText } from '@tallybag/common';

import { addItem } from '../src/database/items/addItems.js';
import { checkItem, clearDoneItems } from '../src/database/items/checkItems.js';
import { DAY_MS } from './databaseFixtures.js';

export function parseText(text) {
  return parseItemText(text, { currency: 'USD', locale: 'en-US' });
}

/** Adds each of `texts` as quick add does, and returns the row of the last. */
export async function addText({ database, list }, ...texts) {
  let result;
  for (const text of texts) {
    result = await addItem(database, list.id, parseText(text));
  }
  return result.item;
}

/** Checks and clears an item, then advances the clock by a week. */
export async function recordPurchase(context, text) {
  const item = await addText(context, text);
  await checkItem(context.database, item.id);
  await clearDoneItems(context.database, context.list.id);
  context.clock.now += 7 * DAY_MS;
}
