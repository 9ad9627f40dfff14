import { LIMITS } from '@tallybag/common/core';

/** An expected failure of a repository call. The app maps `code` to its own wording. */
export class RepositoryError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'RepositoryError';
    this.code = code;
  }
}

export class ListLimitError extends RepositoryError {
  constructor() {
    super('list_limit', `the free tier allows at most ${LIMITS.freeListCount} owned lists`);
    this.name = 'ListLimitError';
  }
}

// SQLite's message, and the browser's exception. expo-sqlite passes on only the text of either.
const STORAGE_FULL_PATTERN = /database or disk is full|QuotaExceededError/;

/** Returns the code by which the app chooses its wording for a failed database call, if any. */
export function getErrorCode(error) {
  return STORAGE_FULL_PATTERN.test(error.message) ? 'storage_full' : error.code;
}
