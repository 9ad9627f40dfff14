import { getDefaultPriceBasis, isPortionUnit } from '@tallybag/common';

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
  if (unitPriceMinor === null) {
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

/** Whether one price can cover the summed quantity of two lines in the same unit. */
export function canSharePrice(firstLine, secondLine) {
  const pricedLines = [firstLine, secondLine].filter((line) => line.unitPriceMinor !== null);
  return pricedLines.every(
    ({ unit, unitPriceMinor, priceBasis }) =>
      (priceBasis === 'unit' || isPortionUnit(unit)) &&
      unitPriceMinor === pricedLines[0].unitPriceMinor &&
      priceBasis === pricedLines[0].priceBasis,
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
