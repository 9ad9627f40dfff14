import { create } from 'zustand';

/** The item whose row shows its swipe actions. Only one row does at a time. */
export const useSwipedItemStore = create(() => ({ itemId: null }));

export function setSwipedItem(itemId) {
  useSwipedItemStore.setState({ itemId });
}

/** Has no effect if another row has been swiped since. */
export function releaseSwipedItem(itemId) {
  if (useSwipedItemStore.getState().itemId === itemId) {
    setSwipedItem(null);
  }
}
