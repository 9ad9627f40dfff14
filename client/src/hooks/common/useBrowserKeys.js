import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** On a computer, calls `onKeyDown(event)` for every key pressed while the component is mounted. */
export function useBrowserKeys(onKeyDown) {
  const handleKeyDown = useEffectEvent(onKeyDown);

  useEffect(() => {
    if (Platform.OS !== 'web') {
      return undefined;
    }
    const listener = (event) => handleKeyDown(event);
    document.addEventListener('keydown', listener, { capture: true });
    return () => document.removeEventListener('keydown', listener, { capture: true });
  }, []);
}
