import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { SPACING } from '../../../constants/theme.js';

// The height of the field's frame and one line of its error.
const INPUT_MARGIN = SPACING.xxl;

/**
 * Keeps the focused input visible while the keyboard shrinks a scroll view, which only Android and
 * browsers do by themselves. Pass `scrollRef` and `handleLayout` to the scroll view, and attach
 * `contentRef` to its content.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const previousHeightRef = useRef(0);

  function handleLayout({ nativeEvent }) {
    const viewportHeight = nativeEvent.layout.height;
    const isShrinking = viewportHeight < previousHeightRef.current;
    previousHeightRef.current = viewportHeight;
    if (Platform.OS !== 'ios' || !isShrinking) {
      return;
    }
    // The callback does not run for an input outside the content, such as one in a footer.
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (left, top, width, height) => {
      const bottomAlignedOffset = top + height + INPUT_MARGIN - viewportHeight;
      const offset = Math.min(bottomAlignedOffset, top - INPUT_MARGIN);
      if (offset > 0) {
        scrollRef.current.scrollTo({ y: offset, animated: false });
      }
    });
  }

  return { scrollRef, contentRef, handleLayout };
}
