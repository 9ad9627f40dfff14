import { pauseSharedLists } from '../database/sharing/sharedLists.js';
import { ApiError, isForbiddenError, isUnauthorizedError } from '../services/api/ApiError.js';
import { exchangeChanges } from './exchangeChanges.js';

async function handleFailure({ database, onError }, error) {
  if (!(error instanceof ApiError)) {
    onError(error);
    return { status: 'error' };
  }
  if (isUnauthorizedError(error)) {
    return { status: 'needsSignIn' };
  }
  if (isForbiddenError(error)) {
    await pauseSharedLists(database).catch(onError);
    return { status: 'paused', canPushOwnRecords: false };
  }
  if (error.status === null) {
    return { status: 'offline', isTimeout: error.code === 'timeout' };
  }
  return { status: 'error' };
}

/**
 * Runs `exchangeChanges` once, and never rejects. Resolves to `{ status, isTimeout }`, with
 * `canPushOwnRecords` if the server has reported it.
 */
export async function attemptSync(services, options) {
  if (!services.networkStatus.isOnline()) {
    return { status: 'offline' };
  }
  try {
    return { status: 'idle', ...(await exchangeChanges(services, options)) };
  } catch (error) {
    return options.signal.aborted ? { status: 'off' } : handleFailure(services, error);
  }
}
