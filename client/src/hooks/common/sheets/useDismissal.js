import { useAndroidBack } from '../useAndroidBack.js';
import { useBrowserKeys } from '../useBrowserKeys.js';

/** While `isEnabled`, calls `onDismiss` for Android's back button and a computer's Escape key. */
export function useDismissal(isEnabled, onDismiss) {
  useAndroidBack(isEnabled, onDismiss);
  useBrowserKeys((event) => {
    if (isEnabled && event.key === 'Escape') {
      event.stopImmediatePropagation();
      onDismiss();
    }
  });
}
