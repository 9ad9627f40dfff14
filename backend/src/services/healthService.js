import { ApiError } from '../ApiError.js';
import { isDatabaseReadOnly } from '../repositories/healthRepository.js';

/** Rejects when PostgreSQL is unreachable or read-only. */
export async function checkHealth(pool) {
  if (await isDatabaseReadOnly(pool)) {
    throw new ApiError(503, 'database_read_only', 'The database is read-only');
  }
  return { status: 'ok' };
}
