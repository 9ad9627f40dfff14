import { useEffect } from 'react';
import { Platform } from 'react-native';

/** While `isEnabled`, a browser asks before it reloads, closes or leaves the page. */
export function useUnloadGuard(isEnabled) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web') {
      return undefined;
    }
    const listener = (event) => event.preventDefault();
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, [isEnabled]);
}
