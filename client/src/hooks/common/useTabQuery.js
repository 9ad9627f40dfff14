import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';
import { createDatabaseQueryOptions, useDatabaseQuery } from './useDatabaseQuery.js';
import { useIdleCallback } from './useIdleCallback.js';
import { useServices } from './useServices.js';
import { useToday } from './useToday.js';

/** Reads a stale `query` when the app is idle after the screens over the tabs have closed. */
function usePrefetchOnReturn(query) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const [isDue, setIsDue] = useState(false);

  useEffect(() => navigation.getParent().addListener('focus', () => setIsDue(true)), [navigation]);
  useEffect(() => navigation.getParent().addListener('blur', () => setIsDue(false)), [navigation]);

  function prefetchQuery() {
    queryClient.prefetchQuery(createDatabaseQueryOptions(database, query));
    setIsDue(false);
  }

  useIdleCallback(prefetchQuery, { isEnabled: isDue });
}

/**
 * Returns as `data` the result of `read(database, { now })` for the current day, or undefined while
 * loading. While a tab is unfocused a commit only marks the result as stale. With `isOutdated`,
 * such a result is being read again and must not be shown.
 */
export function useTabQuery({ name, tables, read }) {
  const isFocused = useIsFocused();
  const today = useToday();
  const [isCurrentSinceFocus, setIsCurrentSinceFocus] = useState(false);
  const [hiddenData, setHiddenData] = useState(undefined);
  const query = {
    queryKey: [name, today],
    tables,
    read: (database) => read(database, { now: today }),
    // Comparing thousands of purchases costs more than rendering the visible rows again.
    structuralSharing: false,
  };
  const { data, isStale } = useDatabaseQuery({
    ...query,
    enabled: ({ state }) => isFocused || state.data === undefined,
    placeholderData: keepPreviousData,
  });
  usePrefetchOnReturn(query);

  // React renders a transition in short slices, between which it handles taps.
  useIdleCallback(() => startTransition(() => setHiddenData(data)), {
    isEnabled: !isFocused && hiddenData !== data,
  });

  if (isFocused && hiddenData !== data) {
    setHiddenData(data);
  }
  // A result that becomes stale on the focused tab stays visible until its replacement arrives.
  const isCurrent = isFocused && (isCurrentSinceFocus || !isStale);
  if (isCurrent !== isCurrentSinceFocus) {
    setIsCurrentSinceFocus(isCurrent);
  }
  return {
    data: isFocused ? data : hiddenData,
    isOutdated: isFocused && !isCurrent,
  };
}
