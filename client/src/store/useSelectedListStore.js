import { create } from 'zustand';

/** The list that the two-pane layout shows beside Home. */
export const useSelectedListStore = create(() => ({ selectedListId: null }));
