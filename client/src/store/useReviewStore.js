import { create } from 'zustand';

/** `result` is the `{ source, listId, currency, entries }` that Review opens with, or null. */
export const useReviewStore = create(() => ({ result: null }));
