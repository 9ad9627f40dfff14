import { sortPricesByStore } from '@tallybag/common';
import { selectProductHistories } from '../../database/items/productHistories.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/**
 * Returns the last priced purchase of `item`'s product in the list's currency, or null.
 * One at the item's store, or else at the selected store, comes first.
 */
export function useLastPrice(list, item) {
  const store = item.store ?? list.selectedStore;
  const { data } = useDatabaseQuery({
    queryKey: ['lastPrice', list.id, item.normalizedName, store],
    tables: ['lists', 'purchases'],
    async read(database) {
      const histories = await database.read((reader) =>
        selectProductHistories(reader, list, [item], []),
      );
      return sortPricesByStore(histories.get(item.normalizedName).lastPrices, store)[0] ?? null;
    },
  });
  return data ?? null;
}
