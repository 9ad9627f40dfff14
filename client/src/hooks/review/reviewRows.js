import {
  FALLBACK_CATEGORY_ID,
  findPantryStaples,
  getProductKey,
  groupItemRows,
  LIMITS,
  matchCategory,
} from '@tallybag/common';

const CONFIDENCE_THRESHOLD = 0.6;

function createRow({ confidence, isSkipped = false, ...entry }, fields) {
  return {
    ...entry,
    isSkipped,
    isSelected: !isSkipped && !fields.isAtHome,
    isUncertain: confidence < CONFIDENCE_THRESHOLD,
    isAtHome: false,
    isEdited: false,
    isCategoryChosen: false,
    ...fields,
  };
}

/** Converts a reading to rows. The same text gets the same `id` in every reading of an input. */
export function createReviewRows({ entries, listType, currency }, { source, now }) {
  const staples = findPantryStaples(entries, { listType, now });
  const countsByKey = new Map();
  return entries.map((entry) => {
    const key = getProductKey(entry.name);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    const id = `${countsByKey.get(key)} ${key}`;
    return createRow(entry, { id, source, priceCurrency: currency, isAtHome: staples.has(entry) });
  });
}

/** Returns `rows` with a row for each of the `entries` that the user typed in `currency`. */
export function appendTypedRows(rows, entries, currency) {
  const firstIndex = rows.filter(({ source }) => source === 'manual').length;
  const fields = { source: 'manual', priceCurrency: currency, isEdited: true };
  return [
    ...rows,
    ...entries.map((entry, index) =>
      createRow(entry, { ...fields, id: `manual ${firstIndex + index}` }),
    ),
  ];
}

/** Turns a line of skipped text into a selected item. */
export function restoreSkippedRow(row) {
  return { ...row, isSkipped: false, isSelected: true, isEdited: true };
}

function isSelectionChanged({ isSkipped, isAtHome, isSelected }) {
  const isSelectedByDefault = !isSkipped && !isAtHome;
  return isSelected !== isSelectedByDefault;
}

export function hasUserChoice(row) {
  return row.isEdited || isSelectionChanged(row);
}

/** Returns the `newRows` of another reading, with the edits and selections of `oldRows`. */
export function mergeReviewRows(oldRows, newRows) {
  const chosenRows = new Map(oldRows.filter(hasUserChoice).map((row) => [row.id, row]));
  const newIds = new Set(newRows.map(({ id }) => id));

  function applyChoice(row) {
    const chosenRow = chosenRows.get(row.id);
    if (chosenRow?.isEdited) {
      return chosenRow;
    }
    return chosenRow && !row.isSkipped ? { ...row, isSelected: chosenRow.isSelected } : row;
  }

  const unmatchedRows = oldRows.filter(({ id, isEdited }) => isEdited && !newIds.has(id));
  return [...newRows.map(applyChoice), ...unmatchedRows];
}

/** Whether `row` was read with a price that a list in `currency` does not receive. */
export function hasForeignPrice(row, currency) {
  return (
    Boolean(row.foreignPrice) || (row.unitPriceMinor !== null && row.priceCurrency !== currency)
  );
}

/** Returns `row` as a list in `currency` receives it: a price is never converted. */
export function removeForeignPrice(row, currency) {
  return hasForeignPrice(row, currency) ? { ...row, unitPriceMinor: null } : row;
}

/** Returns the entry that `row` adds to a list in `currency`, with its recipe in the note. */
export function convertToEntry(row, currency) {
  const note = [row.note, row.recipeTitle].filter(Boolean).join(' · ');
  return {
    ...removeForeignPrice(row, currency),
    note: note.length <= LIMITS.noteLength ? note : row.note,
    // Review shows the amount, so the amount last bought must not replace it.
    hasAmount: true,
  };
}

/**
 * Returns what adding `row` does to the `items` of `list`: 'joined' if its quantity goes to an open
 * row, 'separate' if the product is open but gets another row, and otherwise null.
 */
export function predictDuplicate(row, items, list) {
  const normalizedName = getProductKey(row.name);
  const openItems = items.filter((item) => !item.checked && item.normalizedName === normalizedName);
  if (openItems.length === 0) {
    return null;
  }
  const entry = { ...convertToEntry(row, list.currency), normalizedName };
  const fields = Object.keys(openItems[0]);
  const addedItem = Object.fromEntries(fields.map((field) => [field, entry[field] ?? null]));
  const itemRows = groupItemRows([...openItems, addedItem], { listType: list.type });
  return itemRows.length > openItems.length ? 'separate' : 'joined';
}

/** Applies the item form's `changes`, whose price is in `currency`. */
export function applyRowChanges(row, changes, currency) {
  const editedRow = {
    ...row,
    ...changes,
    foreignPrice: 'unitPriceMinor' in changes ? null : row.foreignPrice,
    priceCurrency: 'unitPriceMinor' in changes ? currency : row.priceCurrency,
    isEdited: row.isEdited || Object.keys(changes).length > 0,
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
