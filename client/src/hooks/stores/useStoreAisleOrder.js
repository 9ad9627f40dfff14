import { getStoreKey } from '@tallybag/common';
import { listStoreAisleOrders } from '../../database/stores/itemStores.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

export const STORE_AISLE_ORDERS_QUERY_KEY = ['storeAisleOrders'];

/** Returns the aisle order of `storeName`, or null if it has none or `storeName` is null. */
export function useStoreAisleOrder(storeName) {
  // All orders are read at once, so that a chip's rows appear in its order without a second render.
  const { data = [] } = useDatabaseQuery({
    queryKey: STORE_AISLE_ORDERS_QUERY_KEY,
    tables: ['preferences'],
    read: listStoreAisleOrders,
  });
  const storeKey = storeName && getStoreKey(storeName);
  return data.find((order) => order.storeKey === storeKey)?.categoryOrder ?? null;
}
