import { adaptPriceToUnit, amountMinorSchema, FALLBACK_CATEGORY_ID } from '@tallybag/common';

import { resolveCategoryFields } from '../categories/itemCategories.js';
import { updateRecords } from '../core/records.js';
import { findLiveRecord, requireLiveRecord } from '../core/recordTables.js';
import { editItem } from '../items/items.js';
import { itemChangesSchema } from '../items/itemSchemas.js';
import { selectCurrentPurchases } from './followItems.js';
import { selectPurchaseGroup } from './purchases.js';

/** Returns the amount and price after `changes`. A new unit alone keeps the line's total. */
function getChangedLine(purchase, changes) {
  const { quantity = purchase.quantity, unit = purchase.unit } = changes;
  const price = changes.priceBasis ? purchase : adaptPriceToUnit(purchase, { quantity, unit });
  const { unitPriceMinor = price.unitPriceMinor, priceBasis = price.priceBasis } = changes;
  // Adapting a valid price to another unit can exceed the limit.
  amountMinorSchema.nullable().parse(unitPriceMinor);
  return { quantity, unit, unitPriceMinor, priceBasis };
}

/** Whether `purchase` follows a checked row that can take a price in its currency. */
async function isFollowingItem(reader, purchase) {
  const item = await findLiveRecord(reader, 'item', purchase.itemId);
  const list = item && (await findLiveRecord(reader, 'list', item.listId));
  if (list?.currency !== purchase.currency) {
    return false;
  }
  const currentPurchases = await selectCurrentPurchases(reader, item.id);
  return currentPurchases.some(({ id }) => id === purchase.id);
}

async function editPurchaseGroup(transaction, purchase, changes) {
  const candidateIds = [changes.categoryId, FALLBACK_CATEGORY_ID];
  const category =
    changes.categoryId === undefined || changes.categoryId === purchase.categoryId
      ? {}
      : await resolveCategoryFields(transaction, purchase.listId, candidateIds);
  const records = await selectPurchaseGroup(transaction, purchase);
  const updates = records.map((record) => ({ record, changes: { ...changes, ...category } }));
  await updateRecords(transaction, 'purchase', updates);
}

/** Takes the changes of `updateItem`. While the purchase's row is checked, they edit that row. */
export async function editPurchase(transaction, purchaseId, changes) {
  const purchase = await requireLiveRecord(transaction, 'purchase', purchaseId);
  const parsedChanges = itemChangesSchema.parse(changes);
  const values = { ...parsedChanges, ...getChangedLine(purchase, parsedChanges) };
  if (await isFollowingItem(transaction, purchase)) {
    await editItem(transaction, purchase.itemId, values);
  } else {
    await editPurchaseGroup(transaction, purchase, values);
  }
}

export function updatePurchase(database, purchaseId, changes, options) {
  return database.write((transaction) => editPurchase(transaction, purchaseId, changes), options);
}
