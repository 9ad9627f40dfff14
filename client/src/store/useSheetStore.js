import { create } from 'zustand';

/** The ids of the open sheets, from bottom to top. */
export const useSheetStore = create(() => ({ sheetIds: [] }));

/** Registers an open sheet and returns the function that removes it. */
export function registerSheet(sheetId) {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}
