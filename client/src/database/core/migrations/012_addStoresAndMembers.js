export const ADD_STORES_AND_MEMBERS_SQL = `
  ALTER TABLE lists ADD COLUMN emoji TEXT;
  ALTER TABLE items ADD COLUMN store TEXT;
  ALTER TABLE items ADD COLUMN addedBy TEXT;
  ALTER TABLE purchases ADD COLUMN store TEXT;
  ALTER TABLE purchases ADD COLUMN selectedStore TEXT;

  CREATE INDEX items_by_author ON items (listId, addedBy) WHERE addedBy IS NOT NULL;

  -- The items of other members that this device has shown. The others are new.
  CREATE TABLE seen_items (itemId TEXT PRIMARY KEY) WITHOUT ROWID;
`;
