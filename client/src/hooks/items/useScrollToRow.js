import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const VIEW_POSITION = 0.7;

/** Scrolls a FlashList once to the row of `itemId`, unless that row is already in view. */
export function useScrollToRow(listRef, rows, itemId) {
  const isMotionReduced = useReducedMotion();
  const scrolledItemId = useRef(null);

  useEffect(() => {
    if (itemId === scrolledItemId.current) {
      return;
    }
    const flashList = listRef.current;
    const index = rows.findIndex((row) => row.item?.id === itemId);
    const layout = index >= 0 && flashList.getLayout(index);
    if (!layout) {
      return;
    }
    scrolledItemId.current = itemId;
    const { height } = flashList.getWindowSize();
    const rowOffset = flashList.getFirstItemOffset() + layout.y;
    const visibleOffset = rowOffset - flashList.getAbsoluteLastScrollOffset();
    if (visibleOffset < 0 || visibleOffset + layout.height > height) {
      // Not an animated `scrollToIndex`, which renders the rows at five intermediate offsets.
      flashList.scrollToOffset({
        offset: Math.max(0, rowOffset - (height - layout.height) * VIEW_POSITION),
        animated: !isMotionReduced && Math.abs(visibleOffset) < 2 * height,
      });
    }
  }, [isMotionReduced, listRef, itemId, rows]);
}
