import { parseEntry } from '@tallybag/client/src/database/items/itemSchemas.js';
import { insertRecords } from '@tallybag/client/src/database/core/records.js';
import { matchCategory } from '@tallybag/common/core';

function subtractDays(time, dayCount) {
  const date = new Date(time);
  return date.setDate(date.getDate() - dayCount);
}

/** Records past purchases on `list`: entries for `addItem` with `ageDays`, and maybe a buyer. */
export function seedPurchases(database, list, purchases) {
  return database.write((transaction) => {
    const records = purchases.map((purchase) => {
      const entry = parseEntry(purchase);
      return {
        ...entry,
        currency: list.currency,
        categoryId: entry.categoryId ?? matchCategory(entry.name),
        listId: list.id,
        listType: list.type,
        itemId: transaction.createId(),
        completedAt: subtractDays(transaction.now, purchase.ageDays),
        buyerId: purchase.buyerId,
        buyerName: purchase.buyerName,
        isReversed: false,
      };
    });
    return insertRecords(transaction, 'purchase', records);
  });
}
