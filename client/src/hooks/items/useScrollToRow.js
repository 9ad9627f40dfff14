import { useEffect, useRef, useState } from 'react';
import { useIsMotionReduced } from '../common/useIsMotionReduced.js';

const VIEW_POSITION = 0.7;
const JUMP_DURATION_MS = 100;

/**
 * Scrolls a FlashList once to the row of `itemId`, unless that row is already in view.
 * Returns `isJumping`, which is true for the first frames after a scroll without animation.
 */
export function useScrollToRow(listRef, rows, itemId) {
  const isMotionReduced = useIsMotionReduced();
  const scrolledItemId = useRef(null);
  const [isJumping, setIsJumping] = useState(false);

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
      const isAnimated = !isMotionReduced && Math.abs(visibleOffset) < 2 * height;
      setIsJumping(!isAnimated);
      // Not an animated `scrollToIndex`, which renders the rows at five intermediate offsets.
      flashList.scrollToOffset({
        offset: Math.max(0, rowOffset - (height - layout.height) * VIEW_POSITION),
        animated: isAnimated,
      });
    }
  }, [isMotionReduced, listRef, itemId, rows]);

  useEffect(() => {
    if (!isJumping) {
      return undefined;
    }
    const timer = setTimeout(() => setIsJumping(false), JUMP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isJumping]);

  return isJumping;
}
