import { useEffect } from 'react';

// A sheet dismisses the keyboard as it opens, which would blur a field with `autoFocus`.
const FOCUS_DELAY_MS = 250;

/** Focuses the field `name` with react-hook-form's `setFocus`, once the form's sheet has opened. */
export function useSheetAutoFocus(setFocus, name) {
  useEffect(() => {
    const timer = setTimeout(() => setFocus(name), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [name, setFocus]);
}
