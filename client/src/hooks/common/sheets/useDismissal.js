import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useBrowserKeys } from '../useBrowserKeys.js';

/** While `isEnabled`, calls `onDismiss` for Android's back button and a computer's Escape key. */
export function useDismissal(isEnabled, onDismiss) {
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);

  useBrowserKeys((event) => {
    if (isEnabled && event.key === 'Escape') {
      event.stopImmediatePropagation();
      onDismiss();
    }
  });
}
