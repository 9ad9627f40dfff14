import { groupTrips } from '@tallybag/common';

import { JSON_ARRAY_SQL, selectRecordValues } from '../core/recordTables.js';
import { selectPurchaseRows } from '../spending/selectPurchaseRows.js';

/** Follows each id to the other records of its check, to its trips and to their purchases. */
function createRelatedIdsSql(seedSql) {
  return `
    WITH RECURSIVE related (id) AS (
      ${seedSql}
      UNION SELECT other.id FROM related JOIN purchases USING (id)
        JOIN purchases AS other INDEXED BY purchases_by_check USING (itemId, checkCount)
        WHERE other.rowid != purchases.rowid
      UNION SELECT tripId FROM related JOIN trip_lines ON purchaseId = related.id
      UNION SELECT purchaseId FROM related JOIN trip_lines ON tripId = related.id
    )
    SELECT json_group_array(id) AS idsJson FROM related`;
}

/**
 * Returns the `purchases` and `tripRecords` whose ids `seedSql` selects, with all the records that
 * decide how those count.
 */
export async function selectHistory(reader, seedSql, parameters) {
  const { idsJson } = await reader.getFirst(createRelatedIdsSql(seedSql), parameters);
  const condition = `id IN ${JSON_ARRAY_SQL}`;
  // Selecting by rowid gives the order of insertion without sorting the whole rows.
  const purchaseCondition = `rowid IN (SELECT rowid FROM purchases WHERE ${condition}) ORDER BY rowid`;
  return {
    purchases: await selectPurchaseRows(reader, purchaseCondition, [idsJson]),
    tripRecords: await selectRecordValues(reader, 'trip', `${condition} AND deletedAt IS NULL`, [
      idsJson,
    ]),
  };
}

/** Returns the trips, as from `groupTrips`, that hold the trip records or purchases `ids`. */
export async function selectTrips(reader, ids) {
  const { tripRecords, purchases } = await selectHistory(reader, 'SELECT value FROM json_each(?)', [
    JSON.stringify(ids),
  ]);
  return groupTrips(tripRecords, purchases);
}
