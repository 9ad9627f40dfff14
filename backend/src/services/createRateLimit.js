import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../ApiError.js';
import { deleteRateLimitRows } from '../repositories/rateLimitRepository.js';

/** Gives every key the same length, and keeps account ids out of the table. */
function hashKey(key) {
  return createHash('sha256').update(key).digest('base64url');
}

export function deleteRateLimits(client, keys) {
  return deleteRateLimitRows(client, keys.map(hashKey));
}

/**
 * Allows `limit` uses per key in each window, counted in PostgreSQL and so across processes.
 * `description` names what is counted in the 429 message, as in "sign-in codes per address".
 */
export function createRateLimit(pool, { name, description, limit, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  async function consume(key) {
    try {
      await limiter.consume(hashKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const message = `Exceeded the limit of ${limit} ${description} in ${windowSeconds} seconds`;
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds });
    }
  }

  async function decrement(key) {
    await limiter.reward(hashKey(key));
  }

  return { consume, decrement };
}
