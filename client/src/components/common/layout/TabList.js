import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';

// The first layout renders and measures rows in passes of this size, by default 2.
const OVERRIDE_PROPS = { initialDrawBatchSize: 6 };
// FlashList's default on a phone, which it does not restore once the prop has been set.
const DRAW_DISTANCE = 250;

/**
 * The FlashList of a tab. Its first frame has only the visible rows: under a header that fills the
 * screen, FlashList would also render all rows within its draw distance.
 * With `isPartial`, `data` is still growing, and no row is rendered beyond the visible ones.
 */
export function TabList({ isPartial = false, ...props }) {
  const [isLoaded, setIsLoaded] = useState(false);
  const wasPartial = useDeferredValue(isPartial);
  return (
    <FlashList
      drawDistance={isLoaded && !wasPartial ? DRAW_DISTANCE : 0}
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={OVERRIDE_PROPS}
      onLoad={() => setIsLoaded(true)}
      {...props}
    />
  );
}
