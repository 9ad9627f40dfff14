import { create } from 'zustand';

/**
 * The list that the two-pane layout shows beside Home. `isListPaneActive` is whether the user last
 * used that pane rather than Home; a window that narrows keeps the active pane.
 */
export const useSelectedListStore = create(() => ({
  selectedListId: null,
  isListPaneActive: false,
}));

export function activateListPane(listId) {
  useSelectedListStore.setState({ selectedListId: listId, isListPaneActive: true });
}

export function activateHomePane() {
  useSelectedListStore.setState({ isListPaneActive: false });
}
