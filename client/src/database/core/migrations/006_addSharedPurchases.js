export const ADD_SHARED_PURCHASES_SQL = `
  ALTER TABLE items ADD COLUMN checkCount INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE purchases ADD COLUMN sharedListId TEXT;
  ALTER TABLE purchases ADD COLUMN checkCount INTEGER;
  ALTER TABLE purchases ADD COLUMN note TEXT;
  ALTER TABLE purchases ADD COLUMN categoryLabel TEXT;
  ALTER TABLE purchases ADD COLUMN categoryIcon TEXT;
  ALTER TABLE purchases ADD COLUMN buyerId TEXT;
  ALTER TABLE purchases ADD COLUMN buyerName TEXT;

  DROP INDEX purchases_by_item;
  CREATE INDEX purchases_by_item ON purchases (itemId, completedAt);
  CREATE INDEX purchases_by_check ON purchases (itemId, checkCount);
  CREATE INDEX purchases_by_shared_list ON purchases (sharedListId) WHERE sharedListId IS NOT NULL;
`;
