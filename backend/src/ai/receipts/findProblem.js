import { isOtherCurrency } from './isOtherCurrency.js';

// One amount alone also occurs on a price tag or a poster.
const MIN_PART_LINE_COUNT = 2;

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
