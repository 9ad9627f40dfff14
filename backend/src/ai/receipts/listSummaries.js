import { sumLineAmounts } from '@tallybag/common';
import { calculateSum } from '../statistics.js';
import { getDiscountStyle } from './applyDiscounts.js';

// A summary is one way to read the rows after the purchases:
// { totalMinor, addedTaxMinor, discountMinor, extraEntries }.
const ADDED_TAX_CURRENCIES = ['USD', 'CAD'];
const MAX_TAX_RATE = 0.2;
const UNKNOWN_TAX_LABEL = /^(?!BAG|TIP|FEE|CRV)[A-Z]{3}\W*$|\d ?%/;

const sumMagnitudes = (entries) =>
  calculateSum(entries.map((entry) => Math.abs(entry.amountMinor)));
const removeDuplicates = (values) => [...new Set(values)];

/** Returns the sum of a split payment. Each part can be printed twice, with the card's details. */
function sumPayments(footer) {
  const payments = footer.filter(({ kind }) => kind === 'payment' || kind === 'cash');
  return calculateSum(removeDuplicates(payments.map(({ amount }) => Math.abs(amount.minor))));
}

/** The word for the total is often misread, but its amount repeats on the payment row. */
function listPaidAmounts(footer) {
  const findMinor = (kind) => footer.find((row) => row.kind === kind)?.amount.minor;
  const changeMinor = Math.abs(findMinor('change') ?? 0);
  const paidAmounts = [findMinor('payment'), findMinor('cash')]
    .filter(Boolean)
    .map((minor) => Math.abs(minor) - changeMinor);
  const repeatedTotals = footer.filter(({ kind }) => kind === 'total');
  const amounts = [
    ...paidAmounts,
    ...repeatedTotals.map(({ amount }) => amount.minor),
    sumPayments(footer) - changeMinor,
  ];
  return removeDuplicates(amounts).filter((minor) => minor > 0);
}

/** Returns each total that may be the final one, most probable first, with the entries above it. */
function listTotals(entries, footer) {
  const printedTotals = entries
    .filter(({ kind }) => kind === 'total')
    .map((total) => ({
      totalMinor: total.amountMinor,
      entries: entries.slice(0, entries.indexOf(total)),
    }))
    .reverse();
  const paidTotals = listPaidAmounts(footer).map((totalMinor) => ({ totalMinor, entries }));
  return [...printedTotals, ...paidTotals];
}

/** A tax or a discount is printed in parts, as their sum, or both, and can be informational. */
function listPossibleSums(entries, { isAppliedByDefault }) {
  const singleAmounts = entries.map(({ amountMinor }) => Math.abs(amountMinor));
  const sums = [sumMagnitudes(entries), sumMagnitudes(entries.slice(0, -1)), ...singleAmounts];
  return removeDuplicates(isAppliedByDefault ? [...sums, 0] : [0, ...sums]);
}

/** Among totals, a short abbreviation or a percentage is a tax whose name is unknown or misread. */
function isTax({ kind, label, amountMinor }) {
  return kind === 'tax' || (!kind && amountMinor > 0 && UNKNOWN_TAX_LABEL.test(label));
}

function listAdjustments({ totalMinor, entries }, currency) {
  const roundingMinor = sumLineAmounts(entries.filter(({ kind }) => kind === 'rounding'));
  const taxes = entries.filter(isTax);
  const discounts = entries.filter((entry) => entry.kind !== 'rounding' && getDiscountStyle(entry));
  const extras = entries.filter((entry) => !entry.kind && entry.amountMinor > 0 && !isTax(entry));
  const taxSums = listPossibleSums(taxes, {
    isAppliedByDefault: ADDED_TAX_CURRENCIES.includes(currency),
  });
  const discountSums = listPossibleSums(discounts, {
    isAppliedByDefault: discounts.every(({ kind }) => kind !== 'saving'),
  });
  return [[], extras].flatMap((extraEntries) =>
    discountSums.flatMap((discountMinor) =>
      taxSums.map((taxMinor) => ({
        totalMinor,
        addedTaxMinor: taxMinor + Math.max(roundingMinor, 0),
        discountMinor: discountMinor - Math.min(roundingMinor, 0),
        extraEntries,
      })),
    ),
  );
}

/** If the payment confirms the total, its distance from the subtotal is the unread tax. */
function inferSummaries(entries, footer) {
  const subtotal = entries.findLast(({ kind }) => kind === 'subtotal');
  const totalMinor = entries.findLast(({ kind }) => kind === 'total')?.amountMinor;
  if (!subtotal || !listPaidAmounts(footer).includes(totalMinor)) {
    return [];
  }
  const addedTaxMinor = totalMinor - subtotal.amountMinor;
  const isPlausible = addedTaxMinor > 0 && addedTaxMinor <= subtotal.amountMinor * MAX_TAX_RATE;
  return isPlausible ? [{ totalMinor, addedTaxMinor, discountMinor: 0, extraEntries: [] }] : [];
}

/** Returns the amount that the purchases must add up to for `summary` to be right. */
export function calculateExpectedSum({ totalMinor, addedTaxMinor, discountMinor, extraEntries }) {
  return totalMinor - addedTaxMinor + discountMinor - sumLineAmounts(extraEntries);
}

/**
 * Returns the possible summaries, most probable first. Those that agree with a printed subtotal
 * come before the others of their total, which decides when the purchases do not add up.
 */
export function listSummaries(entries, footer, currency) {
  const subtotals = entries.filter(({ kind }) => kind === 'subtotal');
  const hasSubtotal = (summary) =>
    subtotals.some(({ amountMinor }) => amountMinor === calculateExpectedSum(summary));
  const printedSummaries = listTotals(entries, footer).flatMap((total) => {
    const summaries = listAdjustments(total, currency);
    return [...summaries.filter(hasSubtotal), ...summaries];
  });
  return [...printedSummaries, ...inferSummaries(entries, footer)];
}
