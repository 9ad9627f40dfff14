import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import { useDatabaseQuery } from './useDatabaseQuery.js';
import { useToday } from './useToday.js';

/**
 * Returns as `data` the result of `read(database, { now })` for the current day, or undefined while
 * loading. A preloaded tab reads once, and while a tab is unfocused a commit only marks the result
 * as stale. With `isOutdated`, the preloaded result is being read again and must not be shown.
 */
export function useTabQuery({ name, tables, read }) {
  const isFocused = useIsFocused();
  const today = useToday();
  const [hasShownData, setHasShownData] = useState(false);
  const { data, isStale } = useDatabaseQuery({
    queryKey: [name, today],
    tables,
    read: (database) => read(database, { now: today }),
    enabled: (query) => isFocused || query.state.data === undefined,
    placeholderData: keepPreviousData,
    // Comparing thousands of purchases costs more than rendering the visible rows again.
    structuralSharing: false,
  });
  // React renders a deferred value in short slices, between which it handles taps.
  const deferredData = useDeferredValue(data);

  if (isFocused && !isStale && !hasShownData) {
    setHasShownData(true);
  }
  return {
    data: isFocused ? data : deferredData,
    isOutdated: isFocused && isStale && !hasShownData,
  };
}
