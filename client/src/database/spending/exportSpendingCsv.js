import {
  CATEGORY_IDS,
  FALLBACK_CATEGORY_ID,
  formatSpendingCsv,
  selectSpendingPurchases,
} from '@tallybag/common';

import { selectPurchaseRows } from './selectPurchaseRows.js';

async function selectLabelsById(reader, sql) {
  const rows = await reader.getAll(sql);
  return new Map(rows.map(({ id, label }) => [id, label]));
}

/** Returns the purchases that count as spending, oldest first, as CSV text. */
export async function exportSpendingCsv(database, { headers, getCategoryLabel, locale }) {
  const { purchases, listNames, customLabels } = await database.read(async (reader) => ({
    purchases: await selectPurchaseRows(reader, 'true ORDER BY completedAt, rowid'),
    listNames: await selectLabelsById(reader, 'SELECT id, name AS label FROM lists'),
    customLabels: await selectLabelsById(reader, 'SELECT id, label FROM categories'),
  }));
  const labelledPurchases = selectSpendingPurchases(purchases).map((purchase) => {
    const { listId, categoryId } = purchase;
    const builtInId = CATEGORY_IDS.includes(categoryId) ? categoryId : FALLBACK_CATEGORY_ID;
    return {
      ...purchase,
      listName: listNames.get(listId) ?? null,
      categoryLabel: customLabels.get(categoryId) ?? getCategoryLabel(builtInId),
    };
  });
  return formatSpendingCsv(labelledPurchases, { headers, locale });
}
