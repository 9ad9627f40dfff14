import { randomUUID } from 'node:crypto';

import { openDatabase } from '../src/database/core/openDatabase.js';
import { createSqliteConnection } from './createSqliteConnection.js';

/** Opens a migrated in-memory database. Passing a used `connection` simulates a restart. */
export function createTestDatabase({
  connection = createSqliteConnection(),
  createId = randomUUID,
  getNow,
} = {}) {
  return openDatabase(connection, { createId, getNow });
}
