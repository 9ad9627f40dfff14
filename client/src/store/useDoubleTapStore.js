import { create } from 'zustand';

/** The longest time from the start of the first tap of a double tap to the start of the second. */
export const DOUBLE_TAP_DURATION_MS = 500;

/** `lastTouch` and `guardedTouch` are `{ x, y, startedAt }`, or null. */
export const useDoubleTapStore = create(() => ({ lastTouch: null, guardedTouch: null }));

export function recordTouch({ pageX, pageY }) {
  useDoubleTapStore.setState({ lastTouch: { x: pageX, y: pageY, startedAt: Date.now() } });
}

/**
 * Call when another control is about to appear under the finger. If the last touch is the first tap
 * of a double tap, `DoubleTapGuard` takes the second. Taps elsewhere on the screen are unaffected.
 */
export function absorbSecondTap() {
  const { lastTouch } = useDoubleTapStore.getState();
  if (lastTouch && Date.now() - lastTouch.startedAt < DOUBLE_TAP_DURATION_MS) {
    useDoubleTapStore.setState({ guardedTouch: lastTouch });
  }
}

export function endDoubleTapGuard() {
  useDoubleTapStore.setState({ guardedTouch: null });
}
