import { LIMITS } from '@tallybag/common';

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
