import { create } from 'zustand';

/** The permission to notify. `isAllowed` is null until it is known, and on a computer. */
export const useReminderStore = create(() => ({ isAllowed: null, canAskAgain: true }));
