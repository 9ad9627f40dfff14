import { RECORD_DEFINITIONS } from './definitions/index.js';

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS);

/** The types whose records are part of the list `listId`: they are copied and deleted with it. */
export const LIST_CONTENT_TYPES = RECORD_TYPES.filter(
  (type) => RECORD_DEFINITIONS[type].scopeField === 'listId',
);

/** The types whose records are in a list's scope while it is shared, and private after it is gone. */
export const SHARED_HISTORY_TYPES = RECORD_TYPES.filter(
  (type) => RECORD_DEFINITIONS[type].isSharedHistory,
);

/** The types that belong to no list, and so outlive the lists and items that they refer to. */
export const INDEPENDENT_TYPES = RECORD_TYPES.filter(
  (type) => type !== 'list' && !LIST_CONTENT_TYPES.includes(type),
);
