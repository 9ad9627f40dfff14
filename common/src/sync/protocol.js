import { RECORD_DEFINITIONS } from '../records/definitions/index.js';

/** The server rejects a record with a timestamp further ahead of its own clock than this. */
export const MAX_CLOCK_AHEAD_MS = 60_000;

/** The default and the greatest `limit` of a pull. */
export const PULL_PAGE_SIZE = 500;

/** The most bytes of records in one pull page. A page's first record is exempt. */
export const PULL_PAGE_BYTES = 1024 * 1024;

/** The most bytes of JSON in one pushed record. */
export const MAX_RECORD_BYTES = 16 * 1024;

/** The WebSocket close code for a missing, unknown or revoked token. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Whether a protocol record is in the private scope of an account, and not in that of a list. */
export function isPrivateRecord({ type, isShared }) {
  const { scopeField, isSharedHistory } = RECORD_DEFINITIONS[type];
  return isSharedHistory ? isShared !== true : scopeField === null;
}

/** Returns the properties that identify a protocol record. `isShared` is either true or absent. */
export function getRecordIdentity({ type, id, scopeId, isShared }) {
  return isShared && RECORD_DEFINITIONS[type].isSharedHistory
    ? { type, id, scopeId, isShared: true }
    : { type, id, scopeId };
}

/** Returns the time of the latest edit or deletion in `record`. */
export function getLatestTimestamp({ deletedAt, timestamps }) {
  return Math.max(deletedAt ?? 0, ...Object.values(timestamps));
}
