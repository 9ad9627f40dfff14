import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIdleCallback } from '../hooks/common/useIdleCallback.js';
import { useDeferredComponents } from '../hooks/common/useDeferredComponents.js';

/**
 * Mounts the tab `name` before its first tap: at least `delayMs` after the screens have loaded, when
 * the app is idle and no screen covers the tabs.
 */
export function TabPreloader({ navigation, name, delayMs }) {
  const isFocused = useIsFocused();
  const hasScreens = Boolean(useDeferredComponents());
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    if (!hasScreens) {
      return undefined;
    }
    const timer = setTimeout(() => setIsDue(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, hasScreens]);

  function preloadTab() {
    navigation.preload(name);
    setIsDue(false);
  }

  useIdleCallback(preloadTab, { isEnabled: isDue && isFocused });
  return null;
}
