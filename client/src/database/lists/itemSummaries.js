import { calculateListTotals, calculateTotals } from '@tallybag/common/core';

import { selectRecordValues } from '../core/recordTables.js';
import { getEffectivePrice } from '../items/itemPrices.js';
import { convertToItem, convertToRows } from '../items/itemRows.js';
import { selectTripDifferences } from '../trips/listTrips.js';

// Only a product with several records on its list can have fewer rows than records.
const REPEATED_PRODUCTS_CONDITION = `
  (listId, normalizedName) IN (
    SELECT listId, normalizedName FROM items GROUP BY listId, normalizedName HAVING COUNT(*) > 1
  ) AND deletedAt IS NULL AND checkedAt IS NULL ORDER BY +createdAt, id`;

// Each list's records leave SQLite as one JSON array of the few columns that a total needs.
const LINES_SQL = `
  SELECT listId, COUNT(*) AS recordCount, COUNT(checkedAt) AS checkedCount,
    json_group_array(
      json_array(quantity, unit, unitPriceMinor, priceBasis, priceUnit, priceCurrency, checkedAt)
    ) FILTER (WHERE unitPriceMinor IS NOT NULL) AS linesJson
  FROM items WHERE deletedAt IS NULL GROUP BY listId`;

function parseLines(linesJson, currency) {
  return JSON.parse(linesJson).map((columns) => {
    const [quantity, unit, unitPriceMinor, priceBasis, priceUnit, priceCurrency, checkedAt] =
      columns;
    const record = { unit, unitPriceMinor, priceBasis, priceUnit, priceCurrency };
    return { quantity, checked: checkedAt !== null, ...getEffectivePrice(record, currency) };
  });
}

/** Returns by how much grouping `records`, open items of `list`, changes their count and total. */
function calculateGroupingChange(records, list) {
  const items = records.map((record) => convertToItem(record, list.currency));
  const rows = convertToRows(records, list);
  return {
    count: rows.length - items.length,
    totalMinor: calculateTotals(rows).totalMinor - calculateTotals(items).totalMinor,
  };
}

/**
 * Returns `{ itemCount, openCount, spentMinor, totalMinor }` for the rows of each of `lists`. Reading
 * every row would be several times slower, so it sums the records and corrects for the grouped ones.
 */
export async function selectItemSummaries(reader, lists) {
  const [lineRows, repeatedRecords, tripDifferences] = await Promise.all([
    reader.getAll(LINES_SQL),
    selectRecordValues(reader, 'item', REPEATED_PRODUCTS_CONDITION),
    selectTripDifferences(reader, lists),
  ]);
  const linesByListId = new Map(lineRows.map((row) => [row.listId, row]));
  const repeatedRecordsByListId = new Map(lists.map(({ id }) => [id, []]));
  for (const record of repeatedRecords) {
    repeatedRecordsByListId.get(record.listId)?.push(record);
  }

  return lists.map((list, index) => {
    const {
      recordCount = 0,
      checkedCount = 0,
      linesJson = '[]',
    } = linesByListId.get(list.id) ?? {};
    const { spentMinor, totalMinor } = calculateListTotals(
      { tripDifferenceMinor: tripDifferences[index] },
      parseLines(linesJson, list.currency),
    );
    const change = calculateGroupingChange(repeatedRecordsByListId.get(list.id), list);
    const itemCount = recordCount + change.count;
    return {
      itemCount,
      openCount: itemCount - checkedCount,
      spentMinor,
      totalMinor: totalMinor + change.totalMinor,
    };
  });
}
