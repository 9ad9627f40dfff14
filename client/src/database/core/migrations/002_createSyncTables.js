export const CREATE_SYNC_TABLES_SQL = `
  -- One row.
  CREATE TABLE sync_state (
    epoch TEXT,
    cursor TEXT NOT NULL,
    lastSyncAt INTEGER
  );
  INSERT INTO sync_state (cursor) VALUES ('');

  -- The lists that the server has stored.
  CREATE TABLE uploaded_lists (
    listId TEXT PRIMARY KEY NOT NULL
  );

  -- A rejection holds a record out of the queue until its pendingVersion changes.
  CREATE TABLE rejected_records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    pendingVersion INTEGER NOT NULL,
    name TEXT,
    code TEXT NOT NULL,
    PRIMARY KEY (type, id)
  );

  CREATE TABLE shared_lists (
    listId TEXT PRIMARY KEY NOT NULL,
    role TEXT NOT NULL,
    memberCount INTEGER NOT NULL,
    isPaused INTEGER NOT NULL
  );

  -- snapshot is the JSON of the list and its items when access ended.
  CREATE TABLE lost_lists (
    id TEXT PRIMARY KEY NOT NULL,
    listId TEXT NOT NULL,
    name TEXT NOT NULL,
    reason TEXT NOT NULL,
    unsyncedCount INTEGER NOT NULL,
    snapshot TEXT NOT NULL
  );
`;
