export const AI_ACTIONS = {};
