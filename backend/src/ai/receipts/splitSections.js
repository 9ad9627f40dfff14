import { getLeftEdge, getRightEdge } from '../ocr/geometry.js';
import { calculateMedian, calculateSum } from '../statistics.js';

// How far left of the price column a priced row can end, as a fraction of the column's distance
// from the left margin.
const COLUMN_TOLERANCE = 0.2;
// The amounts above a payment can include a misread subtotal and total.
const MIN_PAID_RATIO = 0.3;
const TOTAL_KINDS = ['subtotal', 'total'];
const PAYMENT_KINDS = ['payment', 'cash', 'change'];
const LONG_WORD = /\p{L}{4}/u;

/** A total's amount can be on the row below its label. */
function isSplitTotal(labelRow, amountRow) {
  const isLabelOnly = TOTAL_KINDS.includes(labelRow?.kind) && !labelRow.amount;
  return isLabelOnly && Boolean(amountRow?.amount) && !LONG_WORD.test(amountRow.label);
}

function joinSplitTotals(rows) {
  return rows.flatMap((row, index) => {
    if (isSplitTotal(row, rows[index + 1])) {
      return [{ ...row, amount: rows[index + 1].amount }];
    }
    return isSplitTotal(rows[index - 1], row) ? [] : [row];
  });
}

/** Text that looks like money, such as opening hours or a former price, is not in the column. */
function keepColumnAmounts(rows) {
  const pricedRows = rows.filter(({ amount }) => amount);
  const amountXs = pricedRows.map(({ amount }) => amount.x).sort((first, second) => first - second);
  const columnX = calculateMedian(amountXs.slice(Math.floor(amountXs.length / 2)));
  const marginX = Math.min(
    ...rows.flatMap(({ words }) => words.map(({ box }) => getLeftEdge(box))),
  );
  const minX = columnX - (columnX - marginX) * COLUMN_TOLERANCE;
  return rows.map((row) => {
    const isOutside = row.amount?.minor >= 0 && getRightEdge(row.words.at(-1).box) < minX;
    return isOutside ? { ...row, label: row.text, amount: null } : row;
  });
}

function findIndexOrEnd(rows, predicate, startIndex = 0) {
  const index = rows.findIndex((row, rowIndex) => rowIndex >= startIndex && predicate(row));
  return index === -1 ? rows.length : index;
}

const isTotal = ({ kind, amount }) => amount && TOTAL_KINDS.includes(kind);
const isPayment = ({ kind, amount }) => amount && PAYMENT_KINDS.includes(kind);

/** In a language without keywords here, the total is the amount that equals the sum above it. */
function markUnnamedTotal(rows) {
  if (rows.some((row) => isTotal(row) || isPayment(row))) {
    return rows;
  }
  const pricedRows = keepColumnAmounts(rows).filter(({ amount }) => amount);
  const amounts = pricedRows.map(({ amount }) => amount.minor);
  const totalRow = pricedRows.findLast((_, index) => {
    // Two lines can add up to a third by chance, unless the payment repeats that amount.
    const isConfirmed = index > 2 || (index > 1 && amounts[index + 1] === amounts[index]);
    return isConfirmed && amounts[index] === calculateSum(amounts.slice(0, index));
  });
  return rows.map((row) => (row === totalRow ? { ...row, kind: 'total' } : row));
}

/** A product such as "CARD BIRTHDAY" has a payment's label, but is a small part of the sum above. */
function coversPurchases(paymentRow, rows) {
  const rowsAbove = rows.slice(0, rows.indexOf(paymentRow));
  const amounts = rowsAbove.filter(({ amount }) => amount).map(({ amount }) => amount.minor);
  return (
    amounts.length > 0 &&
    Math.abs(paymentRow.amount.minor) >= calculateSum(amounts) * MIN_PAID_RATIO
  );
}

function findSummaryIndex(rows) {
  const totalIndex = findIndexOrEnd(rows, isTotal);
  const paymentIndex = findIndexOrEnd(rows, (row) => isPayment(row) && coversPurchases(row, rows));
  // A product can be named like a payment, but the tax table after the payment has a total too.
  const hasChangeBefore = rows.slice(0, totalIndex).some(({ kind }) => kind === 'change');
  const hasTotal = totalIndex < rows.length && !hasChangeBefore;
  let index = hasTotal ? totalIndex : Math.min(paymentIndex, totalIndex);
  while (index < rows.length && rows[index - 1]?.kind === 'tax') {
    index -= 1;
  }
  return index;
}

/**
 * Splits `rows` into the `body` (the header and the purchases), the `summary` (from the first
 * subtotal, tax or total) and the `footer` (from the first payment).
 */
export function splitSections(printedRows) {
  const rows = markUnnamedTotal(joinSplitTotals(printedRows.filter(({ text }) => text !== '')));
  const summaryIndex = findSummaryIndex(rows);
  const totalIndex = findIndexOrEnd(rows, (row) => isTotal(row) && row.kind === 'total');
  const isGiftCard = (row) => rows.indexOf(row) > totalIndex && /card|karte/i.test(row.label);
  const footerIndex = findIndexOrEnd(
    rows,
    (row) => isPayment(row) || (isGiftCard(row) && !row.kind),
    summaryIndex,
  );
  return {
    body: keepColumnAmounts(rows.slice(0, summaryIndex + 1)).slice(0, summaryIndex),
    summary: rows.slice(summaryIndex, footerIndex).filter(({ amount }) => amount),
    footer: rows.slice(footerIndex).filter(({ amount }) => amount),
  };
}
