import { getList } from '../../database/lists.js';
import { useDefaultCurrency } from '../useDefaultCurrency.js';
import { useLocale } from '../useLocale.js';
import { useServices } from '../useServices.js';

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
