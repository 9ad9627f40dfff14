import {
  adaptPriceToUnit,
  amountMinorSchema,
  CATEGORY_IDS,
  deriveRecordId,
  FALLBACK_CATEGORY_ID,
  getProductKey,
  isSameStore,
  matchCategory,
} from '@tallybag/common/core';

import {
  findCategoryChoice,
  resolveCategoryFields,
  saveCategoryChoice,
} from '../categories/itemCategories.js';
import { createPriceFields, findStorePrice } from './itemPrices.js';
import { selectProductHistories } from './productHistories.js';

/** Returns the price fields of `row` after `changes`, or no fields if the price is not affected. */
export function getPriceChanges(row, changes, currency) {
  const { quantity = row.quantity, unit = row.unit } = changes;
  const basePrice = changes.priceBasis ? row : adaptPriceToUnit(row, { quantity, unit });
  const { unitPriceMinor = basePrice.unitPriceMinor, priceBasis = basePrice.priceBasis } = changes;
  const isPriceGiven = changes.unitPriceMinor !== undefined;
  const hasPrice = row.unitPriceMinor !== null || (isPriceGiven && row.mismatchedPrice !== null);
  const staysUnpriced = unitPriceMinor === null && !hasPrice;
  const isUnaffected = !isPriceGiven && unit === row.unit && priceBasis === row.priceBasis;
  if (staysUnpriced || isUnaffected) {
    return {};
  }
  // Adapting a valid price to another unit can exceed the limit.
  amountMinorSchema.nullable().parse(unitPriceMinor);
  return createPriceFields({ unitPriceMinor, priceBasis, unit }, currency);
}

/**
 * Returns the price fields for an open `row` that `changes` only move to another store: the last
 * price there, unless the row's price was typed. Otherwise it returns no fields.
 */
export async function getStorePriceChanges(reader, { list, row }, { store, ...otherChanges }) {
  const hasTypedPrice = row.unitPriceMinor !== null && !row.isPriceRecalled;
  const isMoved = store && !isSameStore(store, row.store) && Object.keys(otherChanges).length === 0;
  if (!isMoved || row.checked || hasTypedPrice || row.mismatchedPrice) {
    return {};
  }
  const histories = await selectProductHistories(reader, list, [row], []);
  const price = findStorePrice(histories.get(row.normalizedName).lastPrices, store, row);
  return price ? createPriceFields({ ...row, ...price, isPriceRecalled: true }, list.currency) : {};
}

/**
 * Records of one origin and product count once, so a rename could hide a row that showed apart.
 * The records of a row that becomes another product therefore get origins derived from `rowId`.
 */
export function getOriginChanges(record, { name = record.name }, rowId) {
  const isOtherProduct = getProductKey(name) !== record.normalizedName;
  return isOtherProduct && record.replacesId !== null && record.repeat === null
    ? { replacesId: deriveRecordId(record.replacesId, rowId) }
    : {};
}

/** Only a person picks a custom category, and that may have been another member of the list. */
async function hasChosenCategory(reader, row) {
  const chosenId = await findCategoryChoice(reader, row.normalizedName);
  return chosenId === row.categoryId || !CATEGORY_IDS.includes(row.categoryId);
}

/** A name that the catalog does not know keeps a category that did not come from the catalog. */
async function pickCategoryAgain(reader, row, name) {
  const chosenId = await findCategoryChoice(reader, getProductKey(name));
  const matchedId = matchCategory(name);
  const keepsCategory =
    matchedId === FALLBACK_CATEGORY_ID && matchCategory(row.name) !== row.categoryId;
  const pickedId = keepsCategory ? row.categoryId : matchedId;
  return resolveCategoryFields(reader, row.listId, [chosenId, pickedId]);
}

/** Returns the category fields of `row` after `changes`, and remembers a choice of the user. */
export async function getCategoryChanges(transaction, row, { name = row.name, categoryId }) {
  const productKey = getProductKey(name);
  if (categoryId !== undefined && categoryId !== row.categoryId) {
    const candidateIds = [categoryId, FALLBACK_CATEGORY_ID];
    const fields = await resolveCategoryFields(transaction, row.listId, candidateIds);
    await saveCategoryChoice(transaction, productKey, fields.categoryId);
    return fields;
  }
  if (productKey === row.normalizedName) {
    return {};
  }
  if (!(await hasChosenCategory(transaction, row))) {
    return pickCategoryAgain(transaction, row, name);
  }
  // The choice follows the name, so that it also holds through the next correction.
  if (!(await findCategoryChoice(transaction, productKey))) {
    await saveCategoryChoice(transaction, productKey, row.categoryId);
  }
  return {};
}
