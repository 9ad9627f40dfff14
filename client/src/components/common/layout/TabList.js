import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

// The first layout renders and measures rows in passes of this size, by default 2.
const OVERRIDE_PROPS = { initialDrawBatchSize: 6 };
// FlashList's default on a phone, which it does not restore once the prop has been set.
const DRAW_DISTANCE = 250;

/**
 * The FlashList of a tab. Its first frame has only the visible rows: under a header that fills the
 * screen, FlashList would also render all rows within its draw distance.
 */
export function TabList(props) {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <FlashList
      drawDistance={isLoaded ? DRAW_DISTANCE : 0}
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={OVERRIDE_PROPS}
      onLoad={() => setIsLoaded(true)}
      {...props}
    />
  );
}
