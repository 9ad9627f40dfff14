import { useAndroidBack } from '../useAndroidBack.js';
import { useBrowserBack } from '../useBrowserBack.js';
import { useBrowserKeys } from '../useBrowserKeys.js';

/** While `isEnabled`, calls `onDismiss` for Android's and a browser's Back, and the Escape key. */
export function useDismissal(isEnabled, onDismiss) {
  useAndroidBack(isEnabled, onDismiss);
  useBrowserBack(isEnabled, onDismiss);
  useBrowserKeys((event) => {
    if (isEnabled && event.key === 'Escape') {
      event.stopImmediatePropagation();
      onDismiss();
    }
  });
}
