import { ApiError } from '../ApiError.js';
import { createUnauthorizedError, findAccountByToken } from '../services/sessionService.js';

// Guards are onRequest hooks, so that a rejected request's body is never read.

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? null;
}

/** Responds with 401 without a bearer token. The route's handler must verify the token itself. */
export async function requireBearerToken(request) {
  if (getBearerToken(request) === null) {
    throw createUnauthorizedError();
  }
}

/** Sets `request.account` to `{ id, email, isPro }`, or responds with 401. */
export async function requireAccount(request) {
  const token = getBearerToken(request);
  request.account = token === null ? null : await findAccountByToken(request.server.pool, token);
  if (request.account === null) {
    throw createUnauthorizedError();
  }
}

/** Calls `requireAccount`, then responds with 403 unless the account is Pro. */
export async function requirePro(request) {
  await requireAccount(request);
  if (!request.account.isPro) {
    throw new ApiError(403, 'pro_required', 'This route requires an active Pro subscription');
  }
}
