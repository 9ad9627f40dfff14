import { createContext, useContext } from 'react';

export const IsTextLargeContext = createContext(false);

/**
 * True when a long word needs almost the window's whole width. Rows then omit their decorative
 * pictures, and move figures and controls below their text.
 */
export function useIsTextLarge() {
  return useContext(IsTextLargeContext);
}
