import { CURRENCY_CODES } from '@tallybag/common';

// One amount alone also occurs on a price tag or a poster.
const MIN_PART_LINE_COUNT = 2;
const MIN_EVIDENCE_COUNT = 3;
const DECIMAL_POINT_CURRENCIES = ['USD', 'GBP', 'AUD', 'NZD', 'INR'];
const CURRENCY_ROW_KINDS = ['total', 'subtotal', 'payment', 'cash', 'change'];

function usesDollarSign(currency) {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return format.format(0).includes('$');
}

/** Codes are taken only from the rows of totals and payments: "CUP" and "PEN" are products too. */
function listPrintedCodes(rows) {
  return rows
    .filter(({ kind, amount }) => amount && CURRENCY_ROW_KINDS.includes(kind))
    .flatMap(({ text }) => text.replace(/\bEURO\b/i, 'EUR').match(/\b[A-Z]{3}(?![A-Za-z])/g) ?? [])
    .filter((code) => CURRENCY_CODES.includes(code) && !code.startsWith('X'));
}

function isOtherCurrency(rows, currency) {
  const codes = listPrintedCodes(rows);
  if (codes.length > 0) {
    return !codes.includes(currency);
  }
  const amounts = rows.map(({ amount }) => amount).filter(Boolean);
  const isFrequent = (predicate, ratio) =>
    amounts.filter(predicate).length >= Math.max(amounts.length * ratio, MIN_EVIDENCE_COUNT);
  if (isFrequent(({ currencyMark }) => currencyMark === '$', 0.5)) {
    return !usesDollarSign(currency);
  }
  // The recognizer has no euro or pound sign.
  const hasDecimalCommas = isFrequent(({ separator }) => separator === ',', 0.9);
  return hasDecimalCommas && DECIMAL_POINT_CURRENCIES.includes(currency);
}

function isRefund(rows, { lines, totalMinor, orderDiscountMinor }) {
  const firstAmountIndex = rows.findIndex(({ amount }) => amount);
  const hasRefundTitle = rows.slice(0, firstAmountIndex).some(({ kind }) => kind === 'refund');
  const hasRefundTotal = rows.some(({ kind, amount }) => kind === 'refund' && amount);
  const hasTotal = rows.some(({ kind, amount }) => kind === 'total' && amount);
  const hasOnlyCredits = lines.length === 0 && orderDiscountMinor > 0 && totalMinor === null;
  return totalMinor < 0 || hasRefundTitle || (hasRefundTotal && !hasTotal) || hasOnlyCredits;
}

/** Returns why `receipt`, which was read from `rows`, cannot be saved as it is, or null. */
export function findProblem(rows, receipt, currency) {
  if (!rows.some(({ amount }) => amount)) {
    return 'no_receipt';
  }
  if (isRefund(rows, receipt)) {
    return 'refund';
  }
  if (receipt.totalMinor === null && receipt.lines.length < MIN_PART_LINE_COUNT) {
    return 'no_receipt';
  }
  if (currency && isOtherCurrency(rows, currency)) {
    return 'other_currency';
  }
  return receipt.totalMinor === null ? 'no_total' : null;
}
