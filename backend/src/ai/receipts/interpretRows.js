import { sumLineAmounts } from '@tallybag/common';
import { applyDiscounts } from './applyDiscounts.js';
import { collectEntries } from './collectEntries.js';
import { calculateExpectedSum, listSummaries } from './listSummaries.js';
import { splitSections } from './splitSections.js';

const NO_SUMMARY = { totalMinor: null, addedTaxMinor: 0, discountMinor: 0, extraEntries: [] };

// Some savings are subtracted and some are informational. The most frequent conventions are first.
const APPLIED_DISCOUNT_STYLES = [
  ['negative', 'negativeSaving', 'discount', 'depositReturn', 'salePrice'],
  ['negative', 'negativeSaving', 'discount', 'depositReturn'],
  ['negative', 'negativeSaving'],
  ['negative', 'negativeSaving', 'discount', 'depositReturn', 'saving'],
  ['negative', 'discount', 'depositReturn'],
  ['negative'],
  ['salePrice'],
  [],
];

/** Returns the possible selections of the entries that are purchases, most probable first. */
function listEntrySelections(entries, summaries) {
  const purchases = entries.filter(({ kind }) => kind !== 'information');
  const lastAmountMinor = purchases.at(-1)?.amountMinor;
  const withoutLast = purchases.slice(0, -1);
  // A total or a subtotal whose word was misread looks like the last purchase.
  const isLastTotal = summaries.some(
    (summary) =>
      summary.totalMinor === lastAmountMinor || calculateExpectedSum(summary) === lastAmountMinor,
  );
  const selections = isLastTotal && withoutLast.length > 0 ? [withoutLast, purchases] : [purchases];
  // Header text can look like the first purchase, and a purchase can be named like a saving.
  const unclassifiedEntries = entries.map((entry) => ({ ...entry, kind: null }));
  return [...selections, selections[0].slice(1), unclassifiedEntries];
}

function combineReadings(purchases, summary) {
  return {
    lines: [...purchases.lines, ...summary.extraEntries],
    totalMinor: summary.totalMinor,
    addedTaxMinor: summary.addedTaxMinor,
    orderDiscountMinor: purchases.orderDiscountMinor + summary.discountMinor,
    leadingDiscountMinor: purchases.leadingDiscountMinor,
  };
}

/**
 * Returns the lines and amounts of the first reading of `rows` that adds up to a printed total, with
 * `isBalanced` set, or else those of the most probable reading.
 */
export function interpretRows(rows, { currency, decimals }) {
  const { body, summary: summaryRows, footer } = splitSections(rows);
  const summaries = listSummaries(collectEntries(summaryRows, decimals), footer, currency);
  const readings = listEntrySelections(collectEntries(body, decimals), summaries).flatMap(
    (entries) => APPLIED_DISCOUNT_STYLES.map((styles) => applyDiscounts(entries, styles)),
  );

  for (const summary of summaries) {
    const expectedSum = calculateExpectedSum(summary);
    const reading = readings.find(
      ({ lines, orderDiscountMinor }) => sumLineAmounts(lines) - orderDiscountMinor === expectedSum,
    );
    if (reading) {
      return { ...combineReadings(reading, summary), isBalanced: true };
    }
  }
  return { ...combineReadings(readings[0], summaries[0] ?? NO_SUMMARY), isBalanced: false };
}
