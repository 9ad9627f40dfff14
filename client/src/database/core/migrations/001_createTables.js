// `timestamps` is JSON that maps each synchronized field to the time of its last change.
// `pendingVersion` counts the local changes that the server has not acknowledged.
// `deletedAt` and `undoExpiresAt` are set only while a deletion can be undone.
export const RECORD_COLUMNS = `
  timestamps TEXT NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  undoExpiresAt INTEGER,
  pendingVersion INTEGER NOT NULL DEFAULT 0`;

export function createRecordIndexes(table) {
  return `
    CREATE INDEX ${table}_pending ON ${table} (pendingVersion) WHERE pendingVersion > 0;
    CREATE INDEX ${table}_deleted ON ${table} (undoExpiresAt) WHERE undoExpiresAt IS NOT NULL;`;
}

// There are no foreign keys: sync can deliver an item before its list, and history outlives both.
export const CREATE_TABLES_SQL = `
  CREATE TABLE lists (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    budgetMinor INTEGER,
    currency TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    categoryOrder TEXT,
    createdAt INTEGER NOT NULL,
    role TEXT NOT NULL DEFAULT 'owner',
    homePosition INTEGER,
    ${RECORD_COLUMNS}
  );
  ${createRecordIndexes('lists')}

  CREATE TABLE items (
    id TEXT PRIMARY KEY NOT NULL,
    listId TEXT NOT NULL,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    quantity REAL NOT NULL,
    unit TEXT,
    unitPriceMinor INTEGER,
    priceBasis TEXT NOT NULL,
    priceUnit TEXT,
    priceCurrency TEXT,
    categoryId TEXT NOT NULL,
    categoryLabel TEXT,
    categoryIcon TEXT,
    note TEXT,
    checkedAt INTEGER,
    source TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    ${RECORD_COLUMNS}
  );
  CREATE INDEX items_by_name ON items (listId, normalizedName);
  CREATE INDEX items_by_creation ON items (listId, createdAt);
  ${createRecordIndexes('items')}

  CREATE TABLE purchases (
    id TEXT PRIMARY KEY NOT NULL,
    listId TEXT NOT NULL,
    listType TEXT NOT NULL,
    itemId TEXT NOT NULL,
    completedAt INTEGER NOT NULL,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    quantity REAL NOT NULL,
    unit TEXT,
    unitPriceMinor INTEGER,
    priceBasis TEXT NOT NULL,
    currency TEXT NOT NULL,
    categoryId TEXT NOT NULL,
    isReversed INTEGER NOT NULL,
    ${RECORD_COLUMNS}
  );
  CREATE INDEX purchases_by_item ON purchases (itemId);
  CREATE INDEX purchases_by_name ON purchases (normalizedName, completedAt);
  CREATE INDEX purchases_by_time ON purchases (completedAt);
  ${createRecordIndexes('purchases')}

  CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    icon TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    ${RECORD_COLUMNS}
  );
  ${createRecordIndexes('categories')}

  CREATE TABLE tombstones (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    scopeId TEXT,
    deletedAt INTEGER NOT NULL,
    isPending INTEGER NOT NULL,
    PRIMARY KEY (type, id)
  );
  CREATE INDEX tombstones_pending ON tombstones (isPending) WHERE isPending = 1;

  CREATE TABLE restored_records (
    id TEXT PRIMARY KEY NOT NULL
  );

  CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );

  CREATE TABLE category_choices (
    normalizedName TEXT PRIMARY KEY NOT NULL,
    categoryId TEXT NOT NULL
  );

  CREATE TABLE ai_jobs (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    status TEXT NOT NULL,
    inputChars INTEGER NOT NULL,
    error TEXT,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE restock_dismissals (
    normalizedName TEXT PRIMARY KEY NOT NULL,
    dismissedAt INTEGER NOT NULL
  );
`;
