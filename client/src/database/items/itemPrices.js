import { getDefaultPriceBasis } from '@tallybag/common';

import { JSON_ARRAY_SQL, selectRecordValues } from '../core/recordTables.js';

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

/** Whether one price can cover the summed quantity of two lines in the same unit. */
export function canSharePrice(firstLine, secondLine) {
  const pricedLines = [firstLine, secondLine].filter((line) => line.unitPriceMinor !== null);
  return pricedLines.every(
    (line) => line.priceBasis === 'unit' && line.unitPriceMinor === pricedLines[0].unitPriceMinor,
  );
}

/** Returns each checked, priced item of `lists`, as `calculateTotals` takes it. */
export async function selectCheckedLines(reader, lists) {
  const currenciesByListId = new Map(lists.map(({ id, currency }) => [id, currency]));
  const records = await selectRecordValues(
    reader,
    'item',
    `listId IN ${JSON_ARRAY_SQL} AND deletedAt IS NULL
       AND checkedAt IS NOT NULL AND unitPriceMinor IS NOT NULL`,
    [JSON.stringify([...currenciesByListId.keys()])],
  );
  return records.map((record) => {
    const price = getEffectivePrice(record, currenciesByListId.get(record.listId));
    return Object.assign(record, price, { checked: true });
  });
}
