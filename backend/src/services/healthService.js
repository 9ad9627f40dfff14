import { pingDatabase } from '../repositories/healthRepository.js';

/** Rejects when PostgreSQL is unreachable. */
export async function checkHealth(pool) {
  await pingDatabase(pool);
  return { status: 'ok' };
}
