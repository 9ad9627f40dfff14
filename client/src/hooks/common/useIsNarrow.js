import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 384;

/** Returns whether the window is narrower than a typical phone, relative to the text size. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width < NARROW_WINDOW_WIDTH * fontScale;
}
