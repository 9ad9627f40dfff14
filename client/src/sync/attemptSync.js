import { pauseSharedLists } from '../database/sharing/sharedLists.js';
import { ApiError, isForbiddenError, isUnauthorizedError } from '../services/api/ApiError.js';
import { exchangeChanges } from './exchangeChanges.js';
import { refreshOwnSharedLists, sendListDeletions } from './lapsedOwnerRequests.js';

async function pauseSync(services, options) {
  try {
    await pauseSharedLists(services.database);
    await refreshOwnSharedLists(services, options);
    await sendListDeletions(services, options);
  } catch (error) {
    // The next run repeats a failed request.
    if (!(error instanceof ApiError)) {
      services.onError(error);
    }
  }
  return { status: 'paused', canPushOwnRecords: false };
}

async function handleFailure(services, options, error) {
  if (!(error instanceof ApiError)) {
    services.onError(error);
    return { status: 'error' };
  }
  if (isUnauthorizedError(error)) {
    return { status: 'needsSignIn' };
  }
  if (isForbiddenError(error)) {
    return pauseSync(services, options);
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
    const { canPushOwnRecords } = await exchangeChanges(services, options);
    if (!canPushOwnRecords) {
      await sendListDeletions(services, options);
    }
    return { status: 'idle', canPushOwnRecords };
  } catch (error) {
    return options.signal.aborted ? { status: 'off' } : handleFailure(services, options, error);
  }
}
