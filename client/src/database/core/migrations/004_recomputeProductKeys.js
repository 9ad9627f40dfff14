import { getProductKey } from '@tallybag/common/core';

const KEYED_TABLES = ['items', 'purchases', 'category_choices', 'restock_dismissals'];

/**
 * Replaces each stored lower-case name with its product key. Where a table has one row for each
 * key and two names now share one, one of their rows remains.
 */
export async function recomputeProductKeys(connection) {
  for (const table of KEYED_TABLES) {
    const rows = await connection.getAllAsync(`SELECT DISTINCT normalizedName FROM ${table}`, []);
    const replacements = rows
      .map(({ normalizedName }) => [normalizedName, getProductKey(normalizedName)])
      .filter(([oldKey, newKey]) => oldKey !== newKey);
    await connection.runAsync(
      `WITH replacements AS MATERIALIZED (
         SELECT value ->> 0 AS oldKey, value ->> 1 AS newKey FROM json_each(?)
       )
       UPDATE OR REPLACE ${table} SET normalizedName = newKey
       FROM replacements WHERE normalizedName = oldKey`,
      [JSON.stringify(replacements)],
    );
  }
}
