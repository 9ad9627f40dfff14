import { ApiError } from '../ApiError.js';
import { findAccountByToken } from '../services/sessionService.js';

// Guards are onRequest hooks, so that a refused request's body is never read.

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? null;
}

/** Sets `request.account` to `{ id, email, isPro }`, or answers 401. */
export async function requireAccount(request) {
  const token = getBearerToken(request);
  request.account = token === null ? null : await findAccountByToken(request.server.pool, token);
  if (request.account === null) {
    throw new ApiError(401, 'unauthorized', 'The bearer token is missing, unknown or revoked');
  }
}

/** Does what `requireAccount` does, then answers 403 unless the account is Pro. */
export async function requirePro(request) {
  await requireAccount(request);
  if (!request.account.isPro) {
    throw new ApiError(403, 'pro_required', 'This route requires an active Pro subscription');
  }
}
