import { FALLBACK_CATEGORY_ID, matchCategory } from '@tallybag/common';

const CONFIDENCE_THRESHOLD = 0.6;

/** Converts AI entries, whose prices were read in `currency`, to selected rows. */
export function createReviewRows({ entries, currency, source }) {
  return entries.map(({ confidence, ...entry }, index) => ({
    ...entry,
    id: index,
    source,
    priceCurrency: currency,
    isSelected: true,
    isUncertain: confidence < CONFIDENCE_THRESHOLD,
    isCategoryChosen: false,
  }));
}

export function hasForeignPrice(row, currency) {
  return row.unitPriceMinor !== null && row.priceCurrency !== currency;
}

/** Returns `row` as a list in `currency` receives it: a price is never converted. */
export function removeForeignPrice(row, currency) {
  return hasForeignPrice(row, currency) ? { ...row, unitPriceMinor: null } : row;
}

/** Applies the item form's `changes`, whose price is in `currency`. */
export function applyRowChanges(row, changes, currency) {
  const editedRow = {
    ...row,
    ...changes,
    priceCurrency: 'unitPriceMinor' in changes ? currency : row.priceCurrency,
    isUncertain: false,
    isCategoryChosen: row.isCategoryChosen || 'categoryId' in changes,
  };
  if (!('name' in changes) || editedRow.isCategoryChosen) {
    return editedRow;
  }
  // The category of a misread name does not apply to the corrected one.
  const categoryId = matchCategory(changes.name);
  return categoryId === FALLBACK_CATEGORY_ID ? editedRow : { ...editedRow, categoryId };
}
