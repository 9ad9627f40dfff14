import { getListTraits, showsMoney } from '@tallybag/common';
import { listUnfinishedPurchases } from '../../database/trips/listTrips.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns the purchases that Finish shop would cover: none on a list that shows no money. */
export function useUnfinishedPurchases(list, items) {
  const { data: purchases = [] } = useDatabaseQuery({
    queryKey: ['unfinishedPurchases', list.id, list.currency],
    tables: ['items', 'purchases', 'trips'],
    read: (database) => listUnfinishedPurchases(database, list),
  });
  const hasShops = getListTraits(list.type).checkedRowsAtFinish !== null;
  return hasShops && showsMoney(list, items) ? purchases : [];
}
