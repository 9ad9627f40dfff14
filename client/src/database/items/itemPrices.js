import { getDefaultPriceBasis } from '@tallybag/common';

/** Returns the price group of an item record: the price and what it was entered for. */
export function createPriceFields({ unitPriceMinor, priceBasis, unit }, currency) {
  const hasPrice = unitPriceMinor !== null;
  return {
    unitPriceMinor,
    priceBasis,
    priceUnit: hasPrice ? unit : null,
    priceCurrency: hasPrice ? currency : null,
  };
}

/**
 * Returns the price of an item record in a list with `currency`. A merge can pair a price with
 * another device's unit or currency; the item then reads as unpriced.
 */
export function getEffectivePrice(record, currency) {
  if (record.priceUnit === record.unit && record.priceCurrency === currency) {
    return { unitPriceMinor: record.unitPriceMinor, priceBasis: record.priceBasis };
  }
  return { unitPriceMinor: null, priceBasis: getDefaultPriceBasis(record.unit) };
}

/** Whether the price of `source` applies to `amount`. A total price needs the same quantity. */
export function isPriceReusable(source, amount) {
  if (source.unitPriceMinor === null || source.unit !== amount.unit) {
    return false;
  }
  return source.priceBasis === 'unit' || source.quantity === amount.quantity;
}

export function hasTotalPrice({ unitPriceMinor, priceBasis }) {
  return unitPriceMinor !== null && priceBasis === 'total';
}

/** Returns `{ listId, ...line }` for each checked, priced item, as `calculateTotals` takes it. */
export async function selectCheckedLines(reader, condition, parameters = []) {
  const rows = await reader.getAll(
    `SELECT listId, quantity, unit, unitPriceMinor, priceBasis, priceUnit, priceCurrency, currency
     FROM items JOIN lists ON lists.id = items.listId
     WHERE ${condition} AND items.deletedAt IS NULL
       AND checkedAt IS NOT NULL AND unitPriceMinor IS NOT NULL`,
    parameters,
  );
  return rows.map((row) => ({
    listId: row.listId,
    quantity: row.quantity,
    checked: true,
    ...getEffectivePrice(row, row.currency),
  }));
}
