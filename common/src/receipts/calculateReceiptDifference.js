/**
 * Returns the printed total minus what the lines, tax and order discount add up to: 0 for a receipt
 * that adds up, positive if something is missing, and null without a total.
 */
export function calculateReceiptDifference({
  lines,
  totalMinor,
  addedTaxMinor,
  orderDiscountMinor,
}) {
  if (totalMinor === null) {
    return null;
  }
  const linesMinor = lines.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
  return totalMinor - (linesMinor + addedTaxMinor - orderDiscountMinor);
}
