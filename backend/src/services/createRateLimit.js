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
 * `description` names what is counted in the 429 message of `consume`.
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

  /** Counts one use. Returns the limiter's result if that use exceeds the limit, or else null. */
  async function countUse(key) {
    try {
      await limiter.consume(hashKey(key));
      return null;
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      return rejection;
    }
  }

  /** Counts one use, and throws a 429 error if it exceeds the limit. */
  async function consume(key) {
    const rejection = await countUse(key);
    if (rejection) {
      const message = `Exceeded the limit of ${limit} ${description} in ${windowSeconds} seconds`;
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds });
    }
  }

  /** Counts one use, and returns whether it is within the limit. */
  async function tryConsume(key) {
    return (await countUse(key)) === null;
  }

  async function isExhausted(key) {
    const usage = await limiter.get(hashKey(key));
    return usage?.remainingPoints === 0;
  }

  async function decrement(key) {
    await limiter.reward(hashKey(key));
  }

  async function reset(key) {
    await limiter.delete(hashKey(key));
  }

  return { consume, tryConsume, isExhausted, decrement, reset };
}
