import { formatItemName, restrictPriceToCurrency } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { createListWithItems, deleteList } from '../../database/lists/lists.js';
import { showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useListCreation } from '../lists/useListLimit.js';

function createRestockList(database, { name, suggestions }, options) {
  const { currency } = suggestions[0];
  const entries = suggestions.map((suggestion) => ({
    ...restrictPriceToCurrency(suggestion, currency),
    source: 'reactivation',
  }));
  const fields = { name, type: 'shopping', currency, budgetMinor: null };
  return createListWithItems(database, fields, entries, options);
}

/** Returns `addToNewList(suggestions)`, which creates the list and its items in one write. */
export function useRestockListCreation() {
  const { t } = useTranslation('restock');
  const { mutate: undoCreation } = useDatabaseMutation(deleteList);
  const creation = useListCreation(createRestockList, {
    onSuccess(list, { suggestions }) {
      const messageKey = suggestions.length === 1 ? 'addedItem' : 'addedItems';
      const values = {
        name: formatItemName(suggestions[0].name),
        count: suggestions.length,
        listName: list.name,
      };
      showToast({
        message: t(messageKey, values),
        action: { label: t('common:undo'), onPress: () => undoCreation(list.id) },
      });
    },
  });

  return (suggestions) => {
    if (!creation.isPending) {
      creation.mutate({ name: t('newListName'), suggestions });
    }
  };
}
