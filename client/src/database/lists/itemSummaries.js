import { calculateListTotals, calculateTotals, sumDifferences } from '@tallybag/common/core';

import { selectRecordValues } from '../core/recordTables.js';
import { isPriceCounted } from '../items/itemPrices.js';
import { convertToItem, convertToRows } from '../items/itemRows.js';
import { filterListTrips, selectAllRowTrips } from '../trips/listTrips.js';

// Only a product with several records on its list can have fewer rows than records.
const REPEATED_PRODUCTS_CONDITION = `
  (listId, normalizedName) IN (
    SELECT listId, normalizedName FROM items GROUP BY listId, normalizedName HAVING COUNT(*) > 1
  ) AND deletedAt IS NULL AND checkedAt IS NULL ORDER BY +createdAt, id`;

// Each list's priced records leave SQLite as one JSON array. `items_by_name` has all these columns.
const LINES_SQL = `
  SELECT listId, COUNT(*) AS recordCount, COUNT(checkedAt) AS checkedCount,
    json_group_array(
      json_object(
        'quantity', quantity, 'unit', unit, 'checked', checkedAt IS NOT NULL,
        'unitPriceMinor', unitPriceMinor, 'priceBasis', priceBasis,
        'priceUnit', priceUnit, 'priceCurrency', priceCurrency
      )
    ) FILTER (WHERE unitPriceMinor IS NOT NULL) AS linesJson
  FROM items WHERE deletedAt IS NULL GROUP BY listId`;

const NO_LINES = { recordCount: 0, checkedCount: 0, linesJson: '[]' };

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
 * Returns `getSummary(list)`, which gives `{ itemCount, openCount, spentMinor, totalMinor }` for the
 * rows of `list`. Reading every row would be several times slower, so it sums the records and
 * corrects for the grouped ones.
 */
export async function readItemSummaries(reader) {
  const [lineRows, repeatedRecords, trips] = await Promise.all([
    reader.getAll(LINES_SQL),
    selectRecordValues(reader, 'item', REPEATED_PRODUCTS_CONDITION),
    selectAllRowTrips(reader),
  ]);
  const linesByListId = new Map(lineRows.map((row) => [row.listId, row]));

  return function getSummary(list) {
    const { recordCount, checkedCount, linesJson } = linesByListId.get(list.id) ?? NO_LINES;
    const { spentMinor, totalMinor } = calculateListTotals(
      { tripDifferenceMinor: sumDifferences(filterListTrips(trips, list)) },
      JSON.parse(linesJson).filter((line) => isPriceCounted(line, list.currency)),
    );
    const listRecords = repeatedRecords.filter(({ listId }) => listId === list.id);
    const change = calculateGroupingChange(listRecords, list);
    const itemCount = recordCount + change.count;
    return {
      itemCount,
      openCount: itemCount - checkedCount,
      spentMinor,
      totalMinor: totalMinor + change.totalMinor,
    };
  };
}
