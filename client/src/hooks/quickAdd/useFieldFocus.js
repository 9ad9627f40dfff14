import { useEffect, useState } from 'react';

// Longer than a click. A browser blurs a field at the start of a press on another control.
const BLUR_DELAY_MS = 300;

/**
 * Returns `isFocused`, the field's `onFocus` and `onBlur`, and `wasFocusedRecently`, which stays true
 * until the press that blurred the field has ended. A press is lost if its target moves before that.
 */
export function useFieldFocus() {
  const [status, setStatus] = useState('blurred');

  useEffect(() => {
    if (status !== 'blurring') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('blurred'), BLUR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    isFocused: status === 'focused',
    wasFocusedRecently: status !== 'blurred',
    onFocus: () => setStatus('focused'),
    onBlur: () => setStatus('blurring'),
  };
}
