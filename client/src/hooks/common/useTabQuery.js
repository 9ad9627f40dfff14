import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import { useDatabaseQuery } from './useDatabaseQuery.js';
import { useToday } from './useToday.js';

/**
 * Returns the result of `read(database, { now })` for the current day, or undefined while loading.
 * A preloaded tab reads once. While a tab is unfocused, a commit only marks the result as stale, and
 * a result that became stale before the tab's first focus is withheld until it has been read again.
 */
export function useTabQuery({ name, tables, read }) {
  const isFocused = useIsFocused();
  const today = useToday();
  const [hasShownResult, setHasShownResult] = useState(false);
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

  if (!isFocused) {
    return deferredData;
  }
  if (!hasShownResult) {
    if (isStale) {
      return undefined;
    }
    setHasShownResult(true);
  }
  return data;
}
