export function sumLineAmounts(lines) {
  return lines.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

/** Returns what the lines, tax and order discount of a receipt add up to. */
export function calculateReceiptSum({ lines, addedTaxMinor, orderDiscountMinor }) {
  return sumLineAmounts(lines) + addedTaxMinor - orderDiscountMinor;
}

/**
 * Returns the printed total minus `calculateReceiptSum`: 0 for a receipt that adds up, positive if
 * something is missing, and null without a total.
 */
export function calculateReceiptDifference(receipt) {
  return receipt.totalMinor === null ? null : receipt.totalMinor - calculateReceiptSum(receipt);
}
