import { formatSpendingCsv, selectSpending } from '@tallybag/common';

import { selectRecordValues } from '../core/recordTables.js';
import { createCategoryResolver } from './purchaseCategories.js';
import { selectPurchaseRows } from './selectPurchaseRows.js';

/**
 * Returns what counts as spending, oldest first, as CSV text: a row for each purchase, and one named
 * `getDifferenceLabel(trip)` for each trip whose total differs from its lines.
 */
export async function exportSpendingCsv(database, options) {
  const { headers, getCategoryLabel, getDifferenceLabel, locale } = options;
  const { history, lists, resolveCategory } = await database.read(async (reader) => ({
    history: {
      purchases: await selectPurchaseRows(reader, 'true ORDER BY completedAt, rowid'),
      tripRecords: await selectRecordValues(reader, 'trip', 'deletedAt IS NULL'),
    },
    lists: await reader.getAll('SELECT id, name FROM lists'),
    resolveCategory: await createCategoryResolver(reader),
  }));
  const listNames = new Map(lists.map(({ id, name }) => [id, name]));
  const { purchases, trips } = selectSpending(history);

  const purchaseLines = purchases.map((purchase) => {
    const { categoryId, categoryLabel } = resolveCategory(purchase);
    return Object.assign(purchase, {
      completedAt: purchase.countedAt,
      listName: listNames.get(purchase.listId) ?? null,
      categoryLabel: categoryLabel ?? getCategoryLabel(categoryId),
    });
  });
  const differenceLines = trips
    .filter(({ differenceMinor }) => differenceMinor !== 0)
    .map((trip) => ({
      completedAt: trip.completedAt,
      listName: listNames.get(trip.listId) ?? null,
      name: getDifferenceLabel(trip),
      categoryLabel: null,
      quantity: 1,
      unit: null,
      unitPriceMinor: trip.differenceMinor,
      priceBasis: 'total',
      currency: trip.currency,
    }));
  const lines = [...purchaseLines, ...differenceLines].sort(
    (first, second) => first.completedAt - second.completedAt,
  );
  return formatSpendingCsv(lines, { headers, locale });
}
