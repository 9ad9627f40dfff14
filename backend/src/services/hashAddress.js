import { createKeyedHash } from './createKeyedHash.js';

/**
 * Returns the keys under which sign-in stores the codes and counters of `email`. A long code has its
 * own row, so that a six-digit code never replaces it. `mailboxHash` ignores a "+tag".
 */
export function hashAddress(authSecret, email) {
  return {
    emailHash: createKeyedHash(authSecret, email),
    longCodeEmailHash: createKeyedHash(authSecret, `long ${email}`),
    mailboxHash: createKeyedHash(authSecret, email.replace(/\+.*@/, '@')),
  };
}
