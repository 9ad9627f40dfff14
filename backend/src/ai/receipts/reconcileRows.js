import { calculateReceiptDifference } from '@tallybag/common';
import { interpretRows } from './interpretRows.js';

// With more simultaneous changes, a wrong combination could add up by chance.
const MAX_CHANGE_COUNT = 3;
const MAX_CHANGED_ROW_COUNT = 12;
// Most misread rows are in the first round, which is the only one for a part of a long receipt.
const ROUND_ROW_COUNTS = [6, 18];
// If more of the total than this is missing, the photo shows only a part of the receipt.
const MAX_MISREAD_RATIO = 0.25;
// The first purchases can be misread, and then are above the first recognized amount.
const ROW_COUNT_BEFORE_FIRST_AMOUNT = 2;
const MISSING_AMOUNT_FACTOR = 0.8;
const TRAILING_DIGITS = /\d.?\d\D{0,3}$/;

/** Returns a score from 0 to 1, low for a row that is probably misread, or Infinity for prose. */
function scoreRow({ amount, confidence, words }) {
  if (amount) {
    return Math.min(amount.confidence, confidence);
  }
  const endsWithDigits = TRAILING_DIGITS.test(words.at(-1)?.text ?? '');
  return endsWithDigits || words.length === 0 ? MISSING_AMOUNT_FACTOR * confidence : Infinity;
}

/** Returns the indexes of the rows around the amounts of `rows`, the most doubtful first. */
function rankRows(rows) {
  const startIndex = rows.findIndex(({ amount }) => amount) - ROW_COUNT_BEFORE_FIRST_AMOUNT;
  const paymentIndex = rows.findIndex(({ kind }) => kind === 'payment' || kind === 'cash');
  const endIndex = paymentIndex === -1 ? rows.length : paymentIndex;
  return [...rows.keys()]
    .filter((index) => index >= startIndex && index <= endIndex && scoreRow(rows[index]) <= 1)
    .sort((first, second) => scoreRow(rows[first]) - scoreRow(rows[second]));
}

function* listCombinations(changes, count) {
  if (count === 0) {
    yield [];
    return;
  }
  for (const [position, change] of changes.entries()) {
    const laterChanges = changes.slice(position + 1).filter(({ index }) => index !== change.index);
    for (const combination of listCombinations(laterChanges, count - 1)) {
      yield [change, ...combination];
    }
  }
}

function findBalancedReceipt(rows, changes, options) {
  for (let count = 1; count <= MAX_CHANGE_COUNT; count += 1) {
    for (const combination of listCombinations(changes.slice(0, MAX_CHANGED_ROW_COUNT), count)) {
      const changedRows = [...rows];
      for (const { index, row } of combination) {
        changedRows[index] = row;
      }
      const receipt = interpretRows(changedRows, options);
      if (receipt.isBalanced) {
        return receipt;
      }
    }
  }
  return null;
}

function isSameReading(first, second) {
  return first.amount?.minor === second.amount?.minor && first.kind === second.kind;
}

/** Returns an `{ index, row }` change for each distinct new reading of the rows at `indexes`. */
async function listChanges(rows, indexes, rereadRow) {
  const changes = [];
  for (const index of indexes) {
    const readings = [rows[index]];
    for (const row of await rereadRow(index)) {
      if (!readings.some((reading) => isSameReading(reading, row))) {
        readings.push(row);
        changes.push({ index, row });
      }
    }
  }
  return changes;
}

/**
 * Returns the receipt in `rows`, as `interpretRows` does. If it does not add up, its doubtful rows
 * are read again by `rereadRow(index)`, which resolves to other readings of that row. When none
 * of them makes it add up, `ambiguousRows` has the rows whose readings differ, and those whose
 * amount is the surplus.
 */
export async function reconcileRows(rows, { rereadRow, ...options }) {
  const receipt = interpretRows(rows, options);
  if (receipt.isBalanced || receipt.lines.length === 0) {
    return { ...receipt, ambiguousRows: [] };
  }
  const remainingIndexes = rankRows(rows);
  const changes = [];
  const differenceMinor = calculateReceiptDifference(receipt);
  const isPartialReceipt =
    differenceMinor === null || differenceMinor > receipt.totalMinor * MAX_MISREAD_RATIO;
  for (const rowCount of isPartialReceipt ? ROUND_ROW_COUNTS.slice(0, 1) : ROUND_ROW_COUNTS) {
    const indexes = remainingIndexes.splice(0, rowCount);
    changes.push(...(await listChanges(rows, indexes, rereadRow)));
    const balancedReceipt = findBalancedReceipt(rows, changes, options);
    if (balancedReceipt) {
      return { ...balancedReceipt, ambiguousRows: [] };
    }
  }
  const surplusLines = receipt.lines.filter(({ amountMinor }) => amountMinor === -differenceMinor);
  const ambiguousRows = changes.map(({ index }) => rows[index]);
  return { ...receipt, ambiguousRows: [...ambiguousRows, ...surplusLines.map(({ row }) => row)] };
}
