import { formatName } from './rows/formatName.js';
import { countNameLetters, findFactors, isName, splitQuantity } from './rows/quantities.js';

// A row of codes or of the quantity can stand between a name and its price.
const MAX_NAME_ROW_DISTANCE = 3;
const MIN_NAME_LETTER_RATIO = 0.4;
const PRODUCT_CODE_OR_SPACE = /\d{6,}| /g;
const DECIMAL_NUMBER = /\d[.,]\d/;
const COUNT_COLUMN = /^([1-9]\d?) (?=\p{L})/u;

function isNameRow({ label, kind }) {
  const lengthWithoutCodes = label.replace(PRODUCT_CODE_OR_SPACE, '').length;
  const hasEnoughLetters = countNameLetters(label) >= lengthWithoutCodes * MIN_NAME_LETTER_RATIO;
  const isRemark = kind === 'information' || (kind !== null && DECIMAL_NUMBER.test(label));
  return !isRemark && isName(label) && hasEnoughLetters;
}

/** Returns the rows next to `rows[index]`, nearest first, up to another row with an amount. */
function listUnpricedNeighbors(rows, index, step) {
  const neighbors = [];
  for (let distance = 1; distance <= MAX_NAME_ROW_DISTANCE; distance += 1) {
    const row = rows[index + step * distance];
    if (!row || row.amount) {
      break;
    }
    neighbors.push(row);
  }
  return neighbors;
}

/** Returns the unpriced name above the sale price in `rows[index]`, past any regular price. */
function findSaleNameRow(rows, index, usedRows) {
  const row = rows.slice(0, index).findLast(({ kind }) => kind !== 'information');
  return row && !row.amount && !usedRows.has(row) && isNameRow(row) ? row : null;
}

function createEntry(rows, index, { usedRows, decimals }) {
  const row = rows[index];
  const listUnusedNeighbors = (step) =>
    listUnpricedNeighbors(rows, index, step).filter((neighbor) => !usedRows.has(neighbor));
  const [rowsAbove, rowsBelow] = [listUnusedNeighbors(-1), listUnusedNeighbors(1)];
  const amountMinor = row.amount.minor;
  const { name, ...ownQuantity } = splitQuantity(row.label, Math.abs(amountMinor), decimals);

  const neighborRows = amountMinor < 0 ? rowsAbove.slice(0, 1) : [...rowsAbove, ...rowsBelow];
  const saleNameRow = row.kind === 'salePrice' ? findSaleNameRow(rows, index, usedRows) : null;
  const neighborNameRow = isName(name) ? null : neighborRows.find(isNameRow);
  const nameRow = saleNameRow ?? neighborNameRow ?? row;
  const label = nameRow === row ? name : nameRow.label;

  // A quantity row stands above its item in some shops and below it in others.
  const findQuantity = ({ label: text }) => findFactors(text, Math.abs(amountMinor), decimals);
  const quantityRow = [...rowsAbove, ...rowsBelow].find(findQuantity);
  const { quantity, unit } = quantityRow ? findQuantity(quantityRow) : ownQuantity;
  usedRows.add(nameRow).add(quantityRow);

  return {
    row,
    nameRow,
    label,
    text: formatName(label),
    kind: saleNameRow ? null : (row.kind ?? nameRow.kind),
    amountMinor,
    quantity,
    unit,
  };
}

/** A number before a name is its quantity only if most lines have one: "7 UP" has none. */
function splitCountColumn(entries) {
  const countedEntries = entries.filter(({ text }) => COUNT_COLUMN.test(text));
  const hasCountOfOne = countedEntries.some(({ text }) => text.startsWith('1 '));
  if (!hasCountOfOne || countedEntries.length <= entries.length / 2) {
    return entries;
  }
  return entries.map((entry) => {
    const match = COUNT_COLUMN.exec(entry.text);
    if (!match) {
      return entry;
    }
    const [countText, count] = match;
    const quantity = entry.unit ? entry.quantity : Number(count);
    return { ...entry, text: entry.text.slice(countText.length), quantity };
  });
}

/**
 * Returns an entry for each of `rows` that has an amount, with the name and the quantity that
 * belong to it: `{ row, nameRow, label, text, kind, amountMinor, quantity, unit }`.
 */
export function collectEntries(rows, decimals) {
  const usedRows = new Set();
  const entries = rows.flatMap((row, index) =>
    row.amount?.minor ? [createEntry(rows, index, { usedRows, decimals })] : [],
  );
  return splitCountColumn(entries);
}
