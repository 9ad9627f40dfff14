export const ACCOUNT_ACTIONS = {};
