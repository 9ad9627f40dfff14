import { useIsFocused } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useState } from 'react';
import { useIdleCallback } from '../hooks/common/useIdleCallback.js';
import { useDeferredComponents } from '../hooks/common/useDeferredComponents.js';

const PRELOADED_TAB_NAMES = ['Restock', 'Spending'];

/**
 * Mounts the tabs that read the purchase history before their first tap: one at a time, while the
 * app is idle and no screen covers the tabs.
 */
export function TabPreloader({ navigation }) {
  const [preloadedCount, setPreloadedCount] = useState(0);
  const tabName = PRELOADED_TAB_NAMES[preloadedCount];

  function preloadTab() {
    navigation.preload(tabName);
    setPreloadedCount(preloadedCount + 1);
  }

  return tabName && <IdleTask onIdle={preloadTab} />;
}

/** Its own component, so that nothing observes the queries after the last preload. */
function IdleTask({ onIdle }) {
  const isFocused = useIsFocused();
  const hasScreens = Boolean(useDeferredComponents());
  // The JavaScript thread is also idle while it waits for SQLite.
  const isFetching = useIsFetching() > 0;
  useIdleCallback(onIdle, { isEnabled: isFocused && hasScreens && !isFetching });
  return null;
}
