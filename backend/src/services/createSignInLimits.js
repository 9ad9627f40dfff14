import { createRateLimit } from './createRateLimit.js';

const QUARTER_HOUR_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

export const OVERFLOW_WINDOW_SECONDS = 5 * 60;

/**
 * Anyone can exhaust a limit that is keyed by an address, so only the limits that are keyed by the
 * caller's network reject a request. The others switch the address to long codes.
 */
export function createSignInLimits(pool, config) {
  return {
    ipLimit: createRateLimit(pool, {
      name: 'sign_in_ip',
      description: 'sign-in requests per IP address',
      limit: config.signInRequestsPerIp,
      windowSeconds: QUARTER_HOUR_SECONDS,
    }),
    // Each plus-address has its own overflow limit, so without this one they could flood a mailbox.
    plusAddressLimit: createRateLimit(pool, {
      name: 'sign_in_plus_address',
      description: "codes for one mailbox's plus-addresses per IP address",
      limit: 5,
      windowSeconds: QUARTER_HOUR_SECONDS,
    }),
    mailboxLimit: createRateLimit(pool, {
      name: 'sign_in_code',
      limit: 5,
      windowSeconds: QUARTER_HOUR_SECONDS,
    }),
    // The long codes that one address is sent while its mailbox is over `mailboxLimit`.
    overflowLimit: createRateLimit(pool, {
      name: 'sign_in_overflow',
      limit: 1,
      windowSeconds: OVERFLOW_WINDOW_SECONDS,
    }),
    // Any 24 hours overlap at most two windows, and so contain at most 100 guesses.
    guessLimit: createRateLimit(pool, {
      name: 'sign_in_failure',
      limit: 50,
      windowSeconds: DAY_SECONDS,
    }),
  };
}
