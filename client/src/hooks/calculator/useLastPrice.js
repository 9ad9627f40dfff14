import { selectProductHistories } from '../../database/items/productHistories.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns the last priced purchase of `item`'s product in the list's currency, or null. */
export function useLastPrice(list, item) {
  const { data } = useDatabaseQuery({
    queryKey: ['lastPrice', list.id, item.normalizedName],
    tables: ['lists', 'purchases'],
    async read(database) {
      const histories = await database.read((reader) =>
        selectProductHistories(reader, list, [item], []),
      );
      return histories.get(item.normalizedName).lastPrices[0] ?? null;
    },
  });
  return data ?? null;
}
