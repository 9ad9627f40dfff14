export const HISTORY_ACTIONS = {};
