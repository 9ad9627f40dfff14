import { isShopFinished } from '@tallybag/common';
import { listFinishedItemIds } from '../../database/trips/listTrips.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useToday } from '../common/useToday.js';

/** Returns the result of `isShopFinished` for `list`, whose rows are `items`. */
export function useIsShopFinished(list, items) {
  const today = useToday();
  const { data: finishedItemIds = [] } = useDatabaseQuery({
    queryKey: ['finishedItemIds', list.id],
    tables: ['purchases', 'trips'],
    read: (database) => listFinishedItemIds(database, list.id),
  });
  return isShopFinished({ listType: list.type, items, finishedItemIds, today });
}
