import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { startTransition, useState } from 'react';
import { useDatabaseQuery } from './useDatabaseQuery.js';
import { useIdleCallback } from './useIdleCallback.js';
import { useToday } from './useToday.js';

/**
 * Returns as `data` the result of `read(database, { now })` for the current day, or undefined while
 * loading. A preloaded tab reads once, and while a tab is unfocused a commit only marks the result
 * as stale. With `isOutdated`, such a result is being read again and must not be shown.
 */
export function useTabQuery({ name, tables, read }) {
  const isFocused = useIsFocused();
  const today = useToday();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  const [isCurrentSinceFocus, setIsCurrentSinceFocus] = useState(false);
  const [preloadedData, setPreloadedData] = useState(undefined);
  const { data, isStale } = useDatabaseQuery({
    queryKey: [name, today],
    tables,
    read: (database) => read(database, { now: today }),
    enabled: (query) => isFocused || query.state.data === undefined,
    placeholderData: keepPreviousData,
    // Comparing thousands of purchases costs more than rendering the visible rows again.
    structuralSharing: false,
  });

  const isPreloading = !isFocused && !hasBeenFocused;
  // React renders a transition in short slices, between which it handles taps.
  useIdleCallback(() => startTransition(() => setPreloadedData(data)), {
    isEnabled: isPreloading && preloadedData !== data,
  });

  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  // A result that becomes stale on the focused tab stays visible until its replacement arrives.
  const isCurrent = isFocused && (isCurrentSinceFocus || !isStale);
  if (isCurrent !== isCurrentSinceFocus) {
    setIsCurrentSinceFocus(isCurrent);
  }
  return {
    data: isPreloading ? preloadedData : data,
    isOutdated: isFocused && !isCurrent,
  };
}
