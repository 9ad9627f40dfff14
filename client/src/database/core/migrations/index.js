import { CREATE_TABLES_SQL } from './001_createTables.js';
import { CREATE_SYNC_TABLES_SQL } from './002_createSyncTables.js';
import { REMOVE_UNKNOWN_TIMESTAMPS_SQL } from './003_removeUnknownTimestamps.js';
import { recomputeProductKeys } from './004_recomputeProductKeys.js';
import { createPreferences } from './005_createPreferences.js';
import { ADD_SHARED_PURCHASES_SQL } from './006_addSharedPurchases.js';
import { ADD_ITEM_ORIGINS_SQL } from './007_addItemOrigins.js';
import { CREATE_UNSENT_CHANGES_SQL } from './008_createUnsentChanges.js';
import { ADD_EDIT_TIMES_SQL } from './009_addEditTimes.js';
import { ADD_SECTIONS_SQL } from './010_addSections.js';
import { CREATE_TRIPS_SQL } from './011_createTrips.js';
import { ADD_STORES_AND_MEMBERS_SQL } from './012_addStoresAndMembers.js';
import { ADD_DUE_DATES_SQL } from './013_addDueDates.js';
import { ADD_RETRACTED_CHECKS_SQL } from './014_addRetractedChecks.js';
import { INDEX_ITEM_TOTALS_SQL } from './015_indexItemTotals.js';

/**
 * Each migration is SQL, or an async function of the connection. `PRAGMA user_version` is the number
 * of migrations applied.
 */
export const MIGRATIONS = [
  CREATE_TABLES_SQL,
  CREATE_SYNC_TABLES_SQL,
  REMOVE_UNKNOWN_TIMESTAMPS_SQL,
  recomputeProductKeys,
  createPreferences,
  ADD_SHARED_PURCHASES_SQL,
  ADD_ITEM_ORIGINS_SQL,
  CREATE_UNSENT_CHANGES_SQL,
  ADD_EDIT_TIMES_SQL,
  ADD_SECTIONS_SQL,
  CREATE_TRIPS_SQL,
  ADD_STORES_AND_MEMBERS_SQL,
  ADD_DUE_DATES_SQL,
  ADD_RETRACTED_CHECKS_SQL,
  INDEX_ITEM_TOTALS_SQL,
];
