import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '../ApiError.js';
import { upsertAccount } from '../repositories/accountRepository.js';
import {
  deleteOtherSessions,
  deleteSession,
  findSessionAccount,
  insertSession,
} from '../repositories/sessionRepository.js';
import { createKeyedSemaphore } from './createKeyedSemaphore.js';

const TOKEN_BYTES = 32;

// A burst of requests with one token would otherwise occupy every database connection.
const lookupSemaphore = createKeyedSemaphore({ description: 'Token lookups', concurrency: 1 });

export function createUnauthorizedError() {
  return new ApiError(
    401,
    'unauthorized',
    'The bearer token is missing, unknown, expired or revoked',
  );
}

export function hashToken(token) {
  return hash('sha256', token, 'hex');
}

/** Starts a session for a verified `email`. The first session creates the account. */
export async function createSession(client, email) {
  const accountId = await upsertAccount(client, email);
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await insertSession(client, { tokenHash: hashToken(token), accountId });
  return { token, accountId };
}

/** Returns `{ id, email, isPro }`, or null when `token` is unknown, expired or revoked. */
export function findAccountByToken(pool, token) {
  return lookupSemaphore.runExclusive(token, () => findSessionAccount(pool, hashToken(token)));
}

export async function revokeSession(pool, token) {
  await deleteSession(pool, hashToken(token));
}

/** Revokes every session of the account except that of `token`. */
export async function revokeOtherSessions(pool, { accountId, token }) {
  await deleteOtherSessions(pool, { accountId, tokenHash: hashToken(token) });
}
