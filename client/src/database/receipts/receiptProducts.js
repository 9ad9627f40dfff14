import {
  calculateLineTotal,
  deriveRecordId,
  getProductKey,
  groupByKey,
  priceReceiptLines,
} from '@tallybag/common';

import { findCategoryChoice, resolveEntryCategory } from '../categories/itemCategories.js';
import { insertRecord } from '../core/records.js';
import { findLiveRecord } from '../core/recordTables.js';
import { recordCheck } from '../items/checkItems.js';
import { combineItemGroup, convertToFields, findItemGroup } from '../items/itemRows.js';
import { parseEntry } from '../items/itemSchemas.js';
import { editItem } from '../items/items.js';
import { getPurchaseDetails, selectCurrentPurchases } from '../spending/followItems.js';
import { editPurchase } from '../spending/updatePurchase.js';

const USED_ITEM_ID_SQL = `
  SELECT 1 FROM purchases WHERE itemId = ?1
  UNION SELECT 1 FROM items WHERE id = ?1
  UNION SELECT 1 FROM tombstones WHERE type = 'item' AND id = ?1`;

/** Returns `{ name, target, price }` for each product of the selected lines of a draft. */
export function listProducts({ lines, targets }) {
  const selectedLines = lines.filter(({ isSelected }) => isSelected);
  const groups = groupByKey(selectedLines, ({ targetId, name }) => targetId ?? getProductKey(name));
  return [...groups.values()].map((productLines) => {
    const [{ name, targetId }] = productLines;
    const target = targets.find(({ id }) => id === targetId) ?? null;
    return { name, target, price: priceReceiptLines(productLines, target) };
  });
}

/**
 * Two devices that save one receipt derive the same id for a line, so that their purchases are one
 * check. The id depends on the line's total, because its name reads differently from photo to photo.
 */
async function deriveItemId(reader, { list, receiptFingerprint }, price) {
  for (let index = 0; ; index += 1) {
    const id = deriveRecordId(
      list.id,
      [receiptFingerprint, calculateLineTotal(price), index].join(),
    );
    if (!(await reader.getFirst(USED_ITEM_ID_SQL, [id]))) {
      return id;
    }
  }
}

/** Inserts a row that is already checked, so that it joins no open row of the same product. */
async function insertUnplanned(transaction, shop, { name, price }) {
  const { list, checkedAt } = shop;
  const entry = parseEntry({ name, ...price, source: 'scan' });
  const chosenCategoryId = await findCategoryChoice(transaction, entry.normalizedName);
  const category = await resolveEntryCategory(transaction, list.id, { entry, chosenCategoryId });
  const check = { listId: list.id, checkCount: 1 };
  const item = {
    ...convertToFields({ ...entry, ...category }, list.currency),
    ...check,
    id: await deriveItemId(transaction, shop, price),
    createdAt: transaction.now,
    checkedAt,
  };
  if (shop.hasRows) {
    await insertRecord(transaction, 'item', item);
  }
  return insertRecord(transaction, 'purchase', {
    ...getPurchaseDetails(item, list),
    ...shop.sharingFields,
    ...check,
    listType: list.type,
    itemId: item.id,
    completedAt: checkedAt,
    selectedStore: shop.storeName,
  });
}

/** The row's purchase was deleted, and nothing recreates it. */
async function isCheckedWithoutPurchase(reader, { row }) {
  const purchases = row.checked ? await selectCurrentPurchases(reader, row.id) : null;
  return purchases?.every(({ deletedAt }) => deletedAt !== null) ?? false;
}

/**
 * Records a product of `listProducts` as bought in `shop` at `shop.checkedAt`. Returns its `purchase`,
 * and `originalItem`: the record of its row before the change, or null if it had none.
 */
export async function recordProduct(transaction, shop, product) {
  const { target, price } = product;
  // Another device may have unchecked or deleted the target since the draft was made.
  const purchase = target?.checked && (await findLiveRecord(transaction, 'purchase', target.id));
  if (purchase && !purchase.isReversed) {
    const originalItem = await findLiveRecord(transaction, 'item', purchase.itemId);
    await editPurchase(transaction, purchase.id, price);
    return { purchase: { ...purchase, ...price }, originalItem };
  }
  const group = target && (await findItemGroup(transaction, target.itemId));
  if (!group || (await isCheckedWithoutPurchase(transaction, group))) {
    return { purchase: await insertUnplanned(transaction, shop, product), originalItem: null };
  }
  const originalItem = await combineItemGroup(transaction, group);
  await editItem(transaction, originalItem.id, price);
  await recordCheck(transaction, originalItem.id, {
    checkedAt: shop.checkedAt,
    selectedStore: shop.storeName,
  });
  const [checkPurchase] = await selectCurrentPurchases(transaction, originalItem.id);
  return { purchase: checkPurchase, originalItem };
}
