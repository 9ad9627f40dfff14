import { calculateTotals } from '@tallybag/common';

import { selectRecordValues } from '../core/recordTables.js';
import { convertToRows } from '../items/itemRows.js';

const COUNTS_SQL = `
  SELECT listId, COUNT(*) AS recordCount, COUNT(checkedAt) AS checkedCount FROM items
  WHERE deletedAt IS NULL GROUP BY listId`;

// Any other record is one row that costs nothing, so it is only counted.
const PRICED_OR_REPEATED_CONDITION = `
  deletedAt IS NULL AND (
    unitPriceMinor IS NOT NULL OR (listId, normalizedName) IN (
      SELECT listId, normalizedName FROM items GROUP BY listId, normalizedName HAVING COUNT(*) > 1
    )
  ) ORDER BY listId, createdAt, id`;

/** Returns `{ itemCount, openCount, spentMinor, totalMinor }` for each of `lists`, in two queries. */
export async function selectItemSummaries(reader, lists) {
  const countsByListId = new Map((await reader.getAll(COUNTS_SQL)).map((row) => [row.listId, row]));
  const recordsByListId = new Map(lists.map(({ id }) => [id, []]));
  for (const record of await selectRecordValues(reader, 'item', PRICED_OR_REPEATED_CONDITION)) {
    recordsByListId.get(record.listId)?.push(record);
  }

  return lists.map((list) => {
    const { recordCount = 0, checkedCount = 0 } = countsByListId.get(list.id) ?? {};
    const records = recordsByListId.get(list.id);
    const rows = convertToRows(records, list);
    const itemCount = recordCount - records.length + rows.length;
    const { spentMinor, totalMinor } = calculateTotals(rows);
    return { itemCount, openCount: itemCount - checkedCount, spentMinor, totalMinor };
  });
}
