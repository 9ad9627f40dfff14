function hasCheckCount({ checkCount }) {
  return typeof checkCount === 'number';
}

/** The records of one check have the same key. A purchase of version 1.0.0 has its own. */
export function getCheckKey(purchase) {
  return hasCheckCount(purchase) ? `${purchase.itemId} ${purchase.checkCount}` : purchase.id;
}

/** The records of a check differ only if their row left the list before they met. */
function takesPrecedence(purchase, other) {
  const isPriced = purchase.unitPriceMinor !== null;
  const isOtherPriced = other.unitPriceMinor !== null;
  return isPriced === isOtherPriced ? purchase.id < other.id : isPriced;
}

/**
 * Returns one unreversed purchase for each check, in the given order. Devices that check the same
 * open row each store a record with the same `itemId` and `checkCount`. Of those, a priced one
 * counts, and then the lowest id.
 */
export function selectCountedPurchases(purchases) {
  const candidates = purchases.filter((purchase) => !purchase.isReversed);
  const purchasesByCheck = new Map();
  const duplicates = new Set();
  for (const purchase of candidates.filter(hasCheckCount)) {
    const key = getCheckKey(purchase);
    const other = purchasesByCheck.get(key);
    if (other === undefined) {
      purchasesByCheck.set(key, purchase);
    } else if (takesPrecedence(purchase, other)) {
      purchasesByCheck.set(key, purchase);
      duplicates.add(other);
    } else {
      duplicates.add(purchase);
    }
  }
  return candidates.filter((purchase) => !duplicates.has(purchase));
}
