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
