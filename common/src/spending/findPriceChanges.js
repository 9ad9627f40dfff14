/** Purchases with the same key have comparable prices. A total price needs the same quantity. */
function getPriceKey({ normalizedName, unit, priceBasis, quantity }) {
  const pricedQuantity = priceBasis === 'total' ? quantity : 1;
  return `${normalizedName}\n${unit}\n${pricedQuantity}`;
}

/**
 * Returns `{ purchase, previousPriceMinor, percent }` for the last price change of each item from
 * `start` to before `end`, largest first. `purchases` are in one currency, oldest first.
 */
export function findPriceChanges(purchases, { start, end }) {
  // A price of zero has no defined percentage change.
  const paidPurchases = purchases.filter(
    (purchase) => purchase.completedAt < end && purchase.unitPriceMinor > 0,
  );
  const pricesByKey = new Map();
  const changesByName = new Map();
  for (const purchase of paidPurchases) {
    const key = getPriceKey(purchase);
    const previousPriceMinor = pricesByKey.get(key) ?? purchase.unitPriceMinor;
    pricesByKey.set(key, purchase.unitPriceMinor);
    if (purchase.completedAt >= start && purchase.unitPriceMinor !== previousPriceMinor) {
      const percent = ((purchase.unitPriceMinor - previousPriceMinor) * 100) / previousPriceMinor;
      changesByName.set(purchase.normalizedName, { purchase, previousPriceMinor, percent });
    }
  }
  return [...changesByName.values()].sort(
    (first, second) => Math.abs(second.percent) - Math.abs(first.percent),
  );
}
