import { listSpendingMonths, summarizeSpending } from '@tallybag/common';

import { readSetting } from '../core/settings.js';
import { selectHistory } from '../trips/selectHistory.js';
import { createCategoryResolver } from './purchaseCategories.js';
import { selectEarlierPrices, SPENDING_CONDITION } from './selectPurchaseRows.js';

const FIRST_PURCHASE_SQL = `
  SELECT completedAt, currency FROM purchases WHERE ${SPENDING_CONDITION}
  ORDER BY completedAt LIMIT 1`;

async function selectSpendingHistory(reader, { now, monthCount, isOwnOnly = false }) {
  const months = listSpendingMonths(now, monthCount);
  const { start } = months[0];
  const history = await selectHistory(reader, { start, end: months.at(-1).end });
  const earlierPrices = await selectEarlierPrices(reader, start);
  const lists = await reader.getAll(
    'SELECT id, name, type, emoji FROM lists WHERE deletedAt IS NULL',
  );
  const listsById = new Map(lists.map((list) => [list.id, list]));
  const resolveCategory = await createCategoryResolver(reader);
  const accountId = await readSetting(reader, 'dataAccountId');
  const isOwnBuyer = (buyerId) => buyerId === null || buyerId === accountId;

  const records = [...history.purchases, ...history.tripRecords];
  for (const record of records.filter(({ listId }) => !listsById.has(listId))) {
    record.listId = null;
  }
  history.purchases.forEach((purchase) => Object.assign(purchase, resolveCategory(purchase)));

  const isIncludedBuyer = (buyerId) => !isOwnOnly || isOwnBuyer(buyerId);
  return {
    currencies: summarizeSpending({ ...history, months, earlierPrices, isIncludedBuyer }),
    listsById,
    accountId,
    hasOtherBuyers: records.some(({ buyerId }) => !isOwnBuyer(buyerId)),
    firstPurchase: (await reader.getFirst(FIRST_PURCHASE_SQL)) ?? null,
  };
}

/**
 * Reads the `monthCount` months up to the one of `now`; with `isOwnOnly`, without other members'
 * spending. Returns:
 * - `currencies`, as from `summarizeSpending`. A record of a deleted list has a null `listId`.
 * - `listsById`, and the `accountId` that is the `buyerId` of the user's own records.
 * - `hasOtherBuyers`, whether those months have a record of another member.
 * - `firstPurchase`, the `{ completedAt, currency }` with which all history starts, or null.
 */
export function getSpending(database, options) {
  return database.read((reader) => selectSpendingHistory(reader, options));
}
