import { getList } from '../../database/lists/lists.js';
import { useDefaultCurrency } from '../lists/useDefaultCurrency.js';
import { useLocale } from '../common/useLocale.js';
import { useServices } from '../common/useServices.js';

/** Returns `readAiOptions()`, which resolves to the `{ listType, locale, currency }` of a request. */
export function useAiOptions(listId) {
  const { database } = useServices();
  const locale = useLocale();
  const defaultCurrency = useDefaultCurrency();

  return async function readAiOptions() {
    const list = listId ? await getList(database, listId) : null;
    return { listType: list?.type, locale, currency: list?.currency ?? defaultCurrency };
  };
}
