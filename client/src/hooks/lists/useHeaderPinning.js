import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_PINNED_HEIGHT_FRACTION = 0.2;

/**
 * Decides whether a header stays above its list. At large text it would leave no room for rows, so
 * it scrolls with them. Pass `handleLayout` to the header in either position.
 */
export function useHeaderPinning() {
  const { height: windowHeight } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const handleLayout = useCallback(({ nativeEvent }) => {
    // A covered screen is measured as empty in the browser.
    setHeaderHeight((height) => nativeEvent.layout.height || height);
  }, []);
  return { isPinned: headerHeight <= windowHeight * MAX_PINNED_HEIGHT_FRACTION, handleLayout };
}
