import { selectRecordValues } from '../core/recordTables.js';

/** Matches a purchase on a shopping list, unless that list has since been given another type. */
export const SHOPPING_PURCHASE_CONDITION = `listType = 'shopping'
  AND listId NOT IN (SELECT id FROM lists WHERE type != 'shopping')`;

/** Returns the live purchases that match `condition`, without their sync columns. */
export function selectPurchaseRows(reader, condition, parameters) {
  return selectRecordValues(reader, 'purchase', `deletedAt IS NULL AND ${condition}`, parameters);
}
