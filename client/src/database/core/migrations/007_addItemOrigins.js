export const ADD_ITEM_ORIGINS_SQL = `
  ALTER TABLE items ADD COLUMN replacesId TEXT;
  ALTER TABLE items ADD COLUMN recalledPriceMinor INTEGER;`;
