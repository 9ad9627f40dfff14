import { listRememberedStores } from '../../database/stores/itemStores.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns the name of the store that is remembered for each product. */
export function useRememberedStores() {
  const { data = [] } = useDatabaseQuery({
    queryKey: ['rememberedStores'],
    tables: ['preferences'],
    read: listRememberedStores,
  });
  return data;
}
