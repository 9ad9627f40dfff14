import { createHmac } from 'node:crypto';

/** An unkeyed hash of a six-digit code or an address could be reversed by enumeration. */
export function createKeyedHash(secret, value) {
  return createHmac('sha256', secret).update(value).digest('hex');
}
