export const CREATE_UNSENT_CHANGES_SQL = `
  -- The lists and items with a local change that no complete pull has followed since its push.
  -- isEdit is 1 for an item that the user edited, and 0 for any other change, such as a check.
  CREATE TABLE unsent_changes (
    id TEXT PRIMARY KEY NOT NULL,
    isEdit INTEGER NOT NULL
  );

  -- snapshot is the JSON of an item with an unsent edit, as it was when its tombstone arrived.
  CREATE TABLE removed_items (
    id TEXT PRIMARY KEY NOT NULL,
    listId TEXT NOT NULL,
    snapshot TEXT NOT NULL
  );
`;
