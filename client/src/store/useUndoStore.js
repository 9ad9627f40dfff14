import { create } from 'zustand';

/** The token of the latest action that offered Undo. */
export const useUndoStore = create(() => ({ undoToken: null }));
