/** A failed backend request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** The backend has rejected the request's token. */
export function isUnauthorizedError(error) {
  return error.status === 401;
}

/** The account, or the owner of the list, lacks the entitlement or the role. */
export function isForbiddenError(error) {
  return error.status === 403;
}

/** A rejection handler for a request that is complete if its list is gone. */
export function ignoreMissingList(error) {
  if (error.code !== 'list_not_found') {
    throw error;
  }
}
