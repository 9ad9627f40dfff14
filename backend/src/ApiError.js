/** An error that reaches the client as `{ code, message }` with `statusCode`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, { retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createDatabaseUnavailableError(cause) {
  return new ApiError(503, 'database_unavailable', 'The database is unreachable', { cause });
}

export function createRequestCancelledError() {
  return new ApiError(499, 'request_cancelled', 'The client closed the connection');
}
