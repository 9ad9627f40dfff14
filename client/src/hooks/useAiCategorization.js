import { applyAiCategory } from '../database/items.js';
import { useDatabaseMutation } from './useDatabaseMutation.js';
import { useLocale } from './useLocale.js';
import { readIsPro } from './useProAccess.js';
import { useServices } from './useServices.js';

/** Returns `categorizeItem(item)`, which refines a new item's category when Pro and online. */
export function useAiCategorization(list) {
  const { apiClient, networkStatus } = useServices();
  const locale = useLocale();

  async function categorizeItem(database, item) {
    if (!networkStatus.isOnline() || !(await readIsPro(database))) {
      return;
    }
    const [entry] = await apiClient.ai.categorize([item.name], { listType: list.type, locale });
    await applyAiCategory(database, item, entry.categoryId);
  }

  // A failure is silent, because the item already has its keyword category.
  return useDatabaseMutation(categorizeItem, { onError: undefined }).mutate;
}
