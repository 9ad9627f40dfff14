import { useCallback, useEffect, useRef, useState } from 'react';

const PIN_DURATION_MS = 1000;
const NO_PINNED_ITEMS = new Map();

/**
 * Keeps toggled rows in position until a second after the last touch, so that the rows do not
 * move during a tap. Spread `touchHandlers` on the view that contains the rows.
 */
export function usePinnedItems() {
  const [pinnedCheckedAt, setPinnedCheckedAt] = useState(NO_PINNED_ITEMS);
  const timerRef = useRef(null);

  const cancelRelease = useCallback(() => clearTimeout(timerRef.current), []);

  const scheduleRelease = useCallback(() => {
    cancelRelease();
    timerRef.current = setTimeout(() => setPinnedCheckedAt(NO_PINNED_ITEMS), PIN_DURATION_MS);
  }, [cancelRelease]);

  const pinItem = useCallback(
    (item) => {
      setPinnedCheckedAt((pinned) =>
        pinned.has(item.id) ? pinned : new Map(pinned).set(item.id, item.checkedAt),
      );
      scheduleRelease();
    },
    [scheduleRelease],
  );

  useEffect(() => cancelRelease, [cancelRelease]);

  return {
    pinnedCheckedAt,
    pinItem,
    touchHandlers: {
      onTouchStart: cancelRelease,
      onTouchEnd: scheduleRelease,
      onTouchCancel: scheduleRelease,
    },
  };
}
