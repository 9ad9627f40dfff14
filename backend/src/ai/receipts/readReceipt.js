import { getCurrencyDecimals } from '@tallybag/common';
import { findDate } from './findDate.js';
import { findMerchant } from './findMerchant.js';
import { findProblem } from './findProblem.js';
import { interpretRows } from './interpretRows.js';
import { reconcileRows } from './reconcileRows.js';
import { parseRow } from './rows/parseRow.js';
import { repairAmount } from './rows/repairAmount.js';

const DEFAULT_DECIMALS = 2;
const MIN_AMOUNT_CONFIDENCE = 0.9;
const MIN_NAME_CONFIDENCE = 0.85;
// Bounds the processing time of a page of dense text that is not a receipt.
const MAX_ROW_COUNT_BEFORE_AMOUNT = 40;
// Payment rows name the currency, and a discount can still follow the first total.
const MIN_ROW_COUNT_AFTER_TOTAL = 4;

const EMPTY_RECEIPT = {
  merchant: null,
  date: null,
  totalMinor: null,
  addedTaxMinor: 0,
  orderDiscountMinor: 0,
  leadingDiscountMinor: 0,
  lines: [],
};

function hasAllAmounts(rows, options) {
  const totalIndex = rows.findLastIndex(({ kind, amount }) => kind === 'total' && amount);
  const isPastTotal = totalIndex !== -1 && rows.length - totalIndex > MIN_ROW_COUNT_AFTER_TOTAL;
  return isPastTotal && interpretRows(rows, options).isBalanced;
}

/** Reads rows from the top until the receipt adds up. The rest is often half of its text. */
async function readPricedRows(page, options) {
  const rows = [];
  while (rows.length < page.rowCount && !hasAllAmounts(rows, options)) {
    if (rows.length >= MAX_ROW_COUNT_BEFORE_AMOUNT && !rows.some(({ amount }) => amount)) {
      return [];
    }
    rows.push(parseRow(await page.readRow(rows.length), options.decimals));
  }
  return rows;
}

/**
 * A date that is not in `rows` is with the payment or at the very end, so the other rows are read
 * alternately from the bottom and from the top.
 */
async function readDate(page, rows, locale) {
  let date = rows.map(({ text }) => findDate(text, locale)).find(Boolean) ?? null;
  const unreadIndexes = [...Array(page.rowCount).keys()].slice(rows.length);
  let isBottomNext = true;
  while (!date && unreadIndexes.length > 0) {
    const words = await page.readRow(isBottomNext ? unreadIndexes.pop() : unreadIndexes.shift());
    isBottomNext = !isBottomNext;
    date = findDate(words.map(({ text }) => text).join(' '), locale);
  }
  return date;
}

function formatLine(line, { isBalanced, ambiguousRows }) {
  const { text, amountMinor, quantity, unit, row, nameRow } = line;
  const isAmountDoubtful =
    row.amount.confidence < MIN_AMOUNT_CONFIDENCE || ambiguousRows.includes(row);
  const isNameDoubtful = nameRow.confidence < MIN_NAME_CONFIDENCE || !/\p{L}{2}/u.test(text);
  const isDoubtful = isNameDoubtful || (isAmountDoubtful && !isBalanced);
  return { text, amountMinor, quantity, unit, isDoubtful };
}

/**
 * Returns the response of /ai/parse-receipt for `page`: `{ rowCount, readRow, rereadRow }`.
 * `readRow(index)` resolves to the words of a row, and `rereadRow(index)` to other such readings.
 */
export async function readReceipt(page, { currency, locale }) {
  const decimals = currency ? getCurrencyDecimals(currency) : DEFAULT_DECIMALS;
  const rows = await readPricedRows(page, { currency, decimals });
  const receipt = await reconcileRows(rows, {
    currency,
    decimals,
    rereadRow: async (index) => {
      const readings = [...(await page.rereadRow(index)), repairAmount(rows[index])];
      return readings.map((words) => parseRow(words, decimals));
    },
  });

  const problem = findProblem(rows, receipt, currency);
  if (problem && problem !== 'no_total') {
    return { problem, ...EMPTY_RECEIPT };
  }
  return {
    problem,
    merchant: findMerchant(rows),
    date: await readDate(page, rows, locale),
    totalMinor: receipt.totalMinor,
    addedTaxMinor: receipt.addedTaxMinor,
    orderDiscountMinor: receipt.orderDiscountMinor,
    leadingDiscountMinor: receipt.leadingDiscountMinor,
    lines: receipt.lines.map((line) => formatLine(line, receipt)),
  };
}
