import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useDatabaseQuery } from './useDatabaseQuery.js';
import { useToday } from './useToday.js';

/**
 * Returns the result of `read(database, { now })` for the current day, or undefined while loading.
 * A tab stays mounted, so while it is unfocused a commit only marks the result as stale.
 */
export function useTabQuery({ name, tables, read }) {
  const isFocused = useIsFocused();
  const today = useToday();
  return useDatabaseQuery({
    queryKey: [name, today],
    tables,
    read: (database) => read(database, { now: today }),
    enabled: isFocused,
    placeholderData: keepPreviousData,
    // Comparing thousands of purchases costs more than rendering the visible rows again.
    structuralSharing: false,
  }).data;
}
