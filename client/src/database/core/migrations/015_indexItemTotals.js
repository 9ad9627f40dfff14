// Home sums every item, and an item's row is mostly sync timestamps. `items_by_name` holds all the
// columns of that sum, so that it reads no row.
export const INDEX_ITEM_TOTALS_SQL = `
  DROP INDEX items_by_name;
  CREATE INDEX items_by_name ON items (
    listId, normalizedName,
    deletedAt, checkedAt, quantity, unit, unitPriceMinor, priceBasis, priceUnit, priceCurrency
  );
  CREATE INDEX items_by_check ON items (listId, deletedAt, checkedAt, id)
    WHERE checkedAt IS NOT NULL;`;
