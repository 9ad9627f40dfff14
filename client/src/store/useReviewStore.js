import { create } from 'zustand';

/**
 * `result` is the `{ listId, input, reading }` that Review opens with, or null. `runAiJob` made
 * `reading` from `input`, and can do so again for another type of list.
 */
export const useReviewStore = create(() => ({ result: null }));
