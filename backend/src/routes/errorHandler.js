import { MediaError } from '../ai/MediaError.js';
import { ApiError, createDatabaseUnavailableError } from '../ApiError.js';
import { isConnectionError } from '../database/pool.js';

const OVERSIZED_MEDIA_CODES = ['media_too_large', 'audio_too_long'];

/** Names the first invalid field, as in "body.names.3: Too small". */
function describeValidationError({ validation, validationContext }) {
  const [{ instancePath, message }] = validation;
  const fieldPath = [validationContext, ...instancePath.split('/').filter(Boolean)].join('.');
  return `${fieldPath}: ${message}`;
}

function convertToApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof MediaError) {
    const statusCode = OVERSIZED_MEDIA_CODES.includes(error.code) ? 413 : 400;
    return new ApiError(statusCode, error.code, error.message);
  }
  if (error.validation) {
    return new ApiError(400, 'invalid_request', describeValidationError(error));
  }
  if (error.statusCode === 413) {
    const { bodyLimit, config } = request.routeOptions;
    const code = config.bodyLimitErrorCode ?? 'body_too_large';
    return new ApiError(413, code, `body must be at most ${bodyLimit} bytes`);
  }
  if (error.statusCode === 415) {
    const message = 'content-type is not one that this route accepts';
    return new ApiError(415, 'unsupported_media_type', message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  if (isConnectionError(error)) {
    return createDatabaseUnavailableError(error);
  }
  return new ApiError(500, 'internal_error', 'Unexpected server error', { cause: error });
}

/** Sends every error as `{ code, message }`. */
export function handleError(error, request, reply) {
  const { statusCode, code, message, retryAfterSeconds, cause } = convertToApiError(error, request);
  if (cause || statusCode >= 500) {
    request.log.error({ err: cause, code }, message);
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  if (statusCode === 413) {
    // Fastify would close the connection, and a client that is still uploading would get a network
    // error instead of this response. Node discards the rest of the body, within the request
    // timeout.
    reply.removeHeader('connection');
  }
  return reply.code(statusCode).send({ code, message, retryAfterSeconds });
}
