import { createRecordIndexes, RECORD_COLUMNS } from './001_createTables.js';

const INSERT_LINES_SQL = `
  INSERT INTO trip_lines (tripId, purchaseId)
  SELECT DISTINCT new.id, value FROM json_each(new.purchaseIds);`;

const DELETE_LINES_SQL = 'DELETE FROM trip_lines WHERE tripId = old.id;';

// SQLite cannot index the elements of a JSON array, so triggers copy `purchaseIds` to `trip_lines`.
export const CREATE_TRIPS_SQL = `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    sharedListId TEXT,
    listId TEXT NOT NULL,
    purchaseIds TEXT NOT NULL,
    lineTotalsMinor TEXT NOT NULL,
    totalMinor INTEGER,
    totalSetAt INTEGER NOT NULL,
    currency TEXT NOT NULL,
    storeName TEXT,
    addedTaxMinor INTEGER,
    orderDiscountMinor INTEGER,
    receiptFingerprint TEXT,
    buyerId TEXT,
    buyerName TEXT,
    ${RECORD_COLUMNS}
  );
  ${createRecordIndexes('trips')}
  CREATE INDEX trips_by_shared_list ON trips (sharedListId) WHERE sharedListId IS NOT NULL;

  CREATE TABLE trip_lines (
    tripId TEXT NOT NULL,
    purchaseId TEXT NOT NULL,
    PRIMARY KEY (tripId, purchaseId)
  ) WITHOUT ROWID;
  CREATE INDEX trip_lines_by_purchase ON trip_lines (purchaseId);

  CREATE TRIGGER trips_insert AFTER INSERT ON trips BEGIN ${INSERT_LINES_SQL} END;
  CREATE TRIGGER trips_delete AFTER DELETE ON trips BEGIN ${DELETE_LINES_SQL} END;
  CREATE TRIGGER trips_update AFTER UPDATE OF id, purchaseIds ON trips
  BEGIN ${DELETE_LINES_SQL} ${INSERT_LINES_SQL} END;
`;
