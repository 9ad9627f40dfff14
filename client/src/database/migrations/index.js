import { CREATE_TABLES_SQL } from './001_createTables.js';

/** The SQL of each migration. `PRAGMA user_version` is the number of migrations applied. */
export const MIGRATIONS = [CREATE_TABLES_SQL];
