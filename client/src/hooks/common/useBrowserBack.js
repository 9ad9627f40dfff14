import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * While `isEnabled`, the browser's Back button calls `onBack` instead of navigating. It needs the
 * Navigation API, which lets a page cancel one Back after each interaction, within its own history.
 */
export function useBrowserBack(isEnabled, onBack) {
  const handleNavigate = useEffectEvent((event) => {
    const isBack =
      event.navigationType === 'traverse' &&
      event.destination.index < window.navigation.currentEntry.index;
    // React Navigation also traverses the history, when the app itself closes a screen.
    if (isBack && event.userInitiated && event.cancelable) {
      event.preventDefault();
      onBack();
    }
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web' || !window.navigation) {
      return undefined;
    }
    const listener = (event) => handleNavigate(event);
    window.navigation.addEventListener('navigate', listener);
    return () => window.navigation.removeEventListener('navigate', listener);
  }, [isEnabled]);
}
