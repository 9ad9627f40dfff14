import {
  getDefaultPriceBasis,
  isPortionUnit,
  isPricedAsPack,
  sortPricesByStore,
} from '@tallybag/common/core';
import { isSameDay } from 'date-fns/isSameDay';

import { findReusablePrice, prorateRow } from './itemPrices.js';
import { getReplacedId } from './productHistories.js';

/** What applied to a checked row only that time. */
export const UNSCHEDULED_FIELDS = {
  dueDate: null,
  dueTime: null,
  repeat: null,
  repeatDay: null,
  assigneeId: null,
  position: null,
};

/** Returns the amount and note with which a bought item returns, where `entry` has none. */
function getRestoredFields(entry, boughtItem) {
  const note = entry.note ?? boughtItem.note;
  // A cooking measure was the need of one recipe, and not the amount bought.
  if (entry.hasAmount || isPortionUnit(boughtItem.unit)) {
    return { note };
  }
  // "rolls $3" is the price of all 7, after 7 rolls for $2 and after 7 rolls without a price.
  const isFirstPrice = entry.unitPriceMinor !== null && boughtItem.unitPriceMinor === null;
  const isWholeAmount =
    [entry.priceBasis, boughtItem.priceBasis].includes('total') ||
    (isFirstPrice && isPricedAsPack(entry.name, boughtItem));
  const { quantity, unit } = boughtItem;
  return { note, quantity, unit, priceBasis: isWholeAmount ? 'total' : 'unit' };
}

/** Returns the typed price of `draft`, else the first of `pricedLines` that applies to it. */
export function choosePrice(draft, pricedLines) {
  if (draft.unitPriceMinor !== null) {
    return { isPriceRecalled: false };
  }
  const price = pricedLines.map((line) => findReusablePrice(line, draft)).find(Boolean);
  return price
    ? { ...price, isPriceRecalled: true }
    : { priceBasis: getDefaultPriceBasis(draft.unit), isPriceRecalled: false };
}

/** Returns the store of a product that has no open row, or null. */
export function recallStore({ recalledStore, checkedRow }) {
  return recalledStore ?? checkedRow?.store ?? null;
}

/** A row checked today stays in Done, so that today's spent amount does not fall. */
function isReplaceable(checkedRow, now) {
  return checkedRow !== null && checkedRow.checkedAt < now && !isSameDay(checkedRow.checkedAt, now);
}

/**
 * Returns the `draft` that `entry` adds, given its product's `history`, and the `replacedRow` that
 * leaves Done for it, or null. `similarItem` is the row whose category the draft should keep.
 */
export function createItemDraft(entry, history, now) {
  const { openRows, checkedRow, lastPurchase, lastPrices } = history;
  if (openRows.length > 0) {
    const store = entry.store ?? openRows[0].store;
    // An unpriced add would leave the row that it joins without a price.
    const proratedRows = openRows.map((row) => prorateRow(row, entry.quantity));
    const pricedLines = sortPricesByStore([...proratedRows, ...lastPrices], store);
    const draft = { ...entry, ...choosePrice(entry, pricedLines), store };
    return { draft, replacedRow: null, similarItem: openRows[0] };
  }

  const boughtItem = checkedRow ?? lastPurchase;
  const restoredEntry = { ...entry, ...(boughtItem && getRestoredFields(entry, boughtItem)) };
  const store = entry.store ?? recallStore(history);
  const draft = {
    ...checkedRow,
    ...UNSCHEDULED_FIELDS,
    ...restoredEntry,
    ...choosePrice(restoredEntry, sortPricesByStore(lastPrices, store)),
    store,
    mismatchedPrice: null,
    // An add with its own amount or date counts in full, whatever another device puts back.
    replacesId: entry.hasAmount || entry.dueDate ? null : getReplacedId(history),
  };
  const replacedRow = isReplaceable(checkedRow, now) ? checkedRow : null;
  return { draft, replacedRow, similarItem: checkedRow };
}
