import { getListTraits } from '@tallybag/common';
import { applyAiCategory } from '../../database/items/items.js';
import { useDatabaseAction } from '../common/useDatabaseMutation.js';
import { useLocale } from '../common/useLocale.js';
import { useSession } from '../account/useSession.js';
import { useServices } from '../common/useServices.js';

/** Returns `categorizeItem(item)`, which refines a new item's category when Pro and online. */
export function useAiCategorization(list) {
  const { apiClient, networkStatus } = useServices();
  const session = useSession();
  const locale = useLocale();

  async function categorizeItem(database, item) {
    const { hasAisles } = getListTraits(list.type);
    if (!hasAisles || !networkStatus.isOnline() || !session.getState().isPro) {
      return;
    }
    const [entry] = await apiClient.ai.categorize([item.name], { listType: list.type, locale });
    await applyAiCategory(database, item, entry.categoryId);
  }

  // A failure is silent, because the item already has its keyword category.
  return useDatabaseAction(categorizeItem, { onError: undefined });
}
