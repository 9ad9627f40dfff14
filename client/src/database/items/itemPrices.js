import {
  getDefaultPriceBasis,
  hasWholeAmountPrice,
  isPackPriceForPieces,
  isPortionUnit,
  isSameStore,
  LIMITS,
} from '@tallybag/common/core';

/**
 * Returns the fields that store the price of `item`, and what it was entered for. A recalled price
 * is stored twice, so that an edit by an app that knows only the price makes it a typed one.
 */
export function createPriceFields(item, listCurrency) {
  const isMismatched = item.unitPriceMinor === null && Boolean(item.mismatchedPrice);
  const price = isMismatched ? item.mismatchedPrice : { ...item, currency: listCurrency };
  const hasPrice = price.unitPriceMinor !== null;
  return {
    unitPriceMinor: price.unitPriceMinor,
    priceBasis: price.priceBasis,
    priceUnit: hasPrice ? price.unit : null,
    priceCurrency: hasPrice ? price.currency : null,
    recalledPriceMinor: item.isPriceRecalled ? item.unitPriceMinor : null,
  };
}

/**
 * Returns whether the price of an item record counts in a list with `currency`. A merge can pair a
 * price with another device's unit or currency; the item then reads as unpriced.
 */
export function isPriceCounted(record, currency) {
  return record.priceUnit === record.unit && record.priceCurrency === currency;
}

export function getEffectivePrice(record, currency) {
  if (isPriceCounted(record, currency)) {
    return { unitPriceMinor: record.unitPriceMinor, priceBasis: record.priceBasis };
  }
  return { unitPriceMinor: null, priceBasis: getDefaultPriceBasis(record.unit) };
}

function getEnteredPrice({ unitPriceMinor, priceBasis, priceUnit, priceCurrency }) {
  return { unitPriceMinor, priceBasis, unit: priceUnit, currency: priceCurrency };
}

/** Returns the effective price, with `mismatchedPrice`: what was entered, if it does not count. */
export function readPrice(record, currency) {
  const { unitPriceMinor, priceBasis } = getEffectivePrice(record, currency);
  const isEntered = record.unitPriceMinor !== null && record.priceCurrency !== null;
  const isMismatched = isEntered && unitPriceMinor === null;
  return {
    unitPriceMinor,
    priceBasis,
    isPriceRecalled: unitPriceMinor !== null && unitPriceMinor === record.recalledPriceMinor,
    mismatchedPrice: isMismatched ? getEnteredPrice(record) : null,
  };
}

/** Whether `amount` is bought as one pack: it is a portion such as 9 cloves, or a plain 1. */
function isOnePack({ quantity, unit }) {
  return isPortionUnit(unit) || (unit === null && quantity === 1);
}

/** Whether the price of `line` is that of one pack, and not a price per clove or per slice. */
function hasPackPrice(line) {
  return isOnePack(line) && (line.unit === null || line.priceBasis === 'total');
}

/** Returns the price of `source` as it applies to `amount`, or null if it does not apply. */
export function findReusablePrice(source, amount) {
  const { unitPriceMinor, priceBasis } = source;
  if (unitPriceMinor === null || isPackPriceForPieces(source, amount)) {
    return null;
  }
  if (
    source.unit === amount.unit &&
    (priceBasis === 'unit' || source.quantity === amount.quantity)
  ) {
    return { unitPriceMinor, priceBasis };
  }
  if (hasPackPrice(source) && isOnePack(amount)) {
    return { unitPriceMinor, priceBasis: getDefaultPriceBasis(amount.unit) };
  }
  return null;
}

/**
 * Returns `row` at `quantity` and the same rate, if its price is for the whole amount, as in
 * "3 for 5.00". Any other row is returned unchanged.
 */
export function prorateRow(row, quantity) {
  const unitPriceMinor = Math.round((row.unitPriceMinor * quantity) / row.quantity);
  const isProrated = hasWholeAmountPrice(row) && unitPriceMinor <= LIMITS.amountMinor;
  return isProrated ? { ...row, quantity, unitPriceMinor } : row;
}

/** Returns the first of `lastPrices` that was paid at `store` and applies to `amount`, or null. */
export function findStorePrice(lastPrices, store, amount) {
  const storeLines = lastPrices.filter((line) => isSameStore(line.store, store));
  return storeLines.map((line) => findReusablePrice(line, amount)).find(Boolean) ?? null;
}

/** Whether one of `lastPrices` gives the price of `item`. */
export function hasPaidPrice(item, lastPrices) {
  return lastPrices.some((line) => {
    const price = findReusablePrice(line, item);
    return price?.unitPriceMinor === item.unitPriceMinor && price.priceBasis === item.priceBasis;
  });
}
