import { isForbiddenError, isUnauthorizedError } from '../../services/api/ApiError.js';
import { useAccount } from './useAccount.js';
import { useSession } from './useSession.js';

/**
 * Returns `handleRequestError(error, retry)` for a request that the user has started. A 401 calls
 * `beforeSignIn()`, opens sign-in, and calls `retry()` once that succeeds. Any other error goes to
 * `onError(error)`, and a 403 also refreshes the entitlement.
 */
export function useRequestErrorHandler({ beforeSignIn, onError } = {}) {
  const session = useSession();
  const { requireSignIn } = useAccount();

  return async function handleRequestError(error, retry) {
    if (isUnauthorizedError(error)) {
      beforeSignIn?.();
      requireSignIn(retry);
      return;
    }
    onError?.(error);
    if (isForbiddenError(error)) {
      await session.refreshEntitlement();
    }
  };
}
