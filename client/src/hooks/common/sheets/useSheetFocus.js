import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// A screen reader ignores a view that is still sliding in from below the screen.
const SCREEN_READER_FOCUS_DELAY_MS = 400;

/** Returns the ref of an accessible view, to which a phone's screen reader moves after mounting. */
export function useScreenReaderFocus() {
  const viewRef = useRef(null);

  useEffect(() => {
    if (Platform.OS === 'web') {
      return undefined;
    }
    const timer = setTimeout(
      () => AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus'),
      SCREEN_READER_FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return viewRef;
}

// A browser scrolls even a clipped container to reveal a control that is focused while the sheet
// slides in, which would leave the sheet too high.
function resetClippedScroll({ target }) {
  if (window.getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/**
 * Returns the ref of a dialog. On a computer it takes the keyboard focus while `isActive`, and
 * returns it to the control that opened it once it is neither active nor open.
 */
export function useDialogKeyboardFocus({ isOpen, isActive }) {
  const dialogRef = useRef(null);
  const openerRef = useRef(null);

  useEffect(() => {
    if (Platform.OS !== 'web') {
      return;
    }
    const { activeElement, body } = document;
    const dialog = dialogRef.current;
    const hasFocus = dialog.contains(activeElement);
    openerRef.current ??= activeElement;

    if (isOpen && isActive && !hasFocus) {
      dialog.focus({ preventScroll: true });
    } else if (!isOpen && !isActive && (hasFocus || activeElement === body)) {
      openerRef.current.focus({ preventScroll: true });
    }
  }, [isActive, isOpen]);

  useEffect(() => {
    if (Platform.OS !== 'web') {
      return undefined;
    }
    const dialog = dialogRef.current;
    dialog.addEventListener('scroll', resetClippedScroll, { capture: true });
    return () => dialog.removeEventListener('scroll', resetClippedScroll, { capture: true });
  }, []);

  return dialogRef;
}
