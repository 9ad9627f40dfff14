/** Returns "2 × $1.20", "250 g · $3.40" or "2", or null for a single unpriced item. */
export function describePurchase(purchase, { formatAmount, formatMoney, formatPricedAmount }) {
  if (purchase.unitPriceMinor === null) {
    return purchase.quantity === 1 && purchase.unit === null ? null : formatAmount(purchase);
  }
  if (purchase.priceBasis === 'total') {
    return `${formatAmount(purchase)} · ${formatMoney(purchase.unitPriceMinor)}`;
  }
  return formatPricedAmount(purchase);
}
