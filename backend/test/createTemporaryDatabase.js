import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/server/databases.js';

/** Creates an empty database on the server at DATABASE_URL. Returns `{ url, drop }`. */
export async function createTemporaryDatabase() {
  const name = `tallybag_test_${randomBytes(8).toString('hex')}`;
  await createDatabaseIfMissing(name);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
