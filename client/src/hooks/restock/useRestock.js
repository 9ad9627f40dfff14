import { formatItemName, formatMoney } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { reactivateItems } from '../../database/restock/reactivateItems.js';
import { getRestock } from '../../database/restock/restock.js';
import { dismissRestockItem, setRestockTarget } from '../../database/restock/restockPreferences.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useTabQuery } from '../common/useTabQuery.js';
import { useLocale } from '../common/useLocale.js';
import { useUndoToast } from '../common/useUndoToast.js';
import { formatTargetName } from '../stores/formatTargetName.js';

/** Returns `restock`, the result of `getRestock`, and `isOutdated`, as from `useTabQuery`. */
export function useRestock() {
  const { data: restock, isOutdated } = useTabQuery({
    name: 'restock',
    tables: ['purchases', 'items', 'lists', 'preferences'],
    read: getRestock,
  });
  return { restock, isOutdated };
}

/** Returns the function that makes Restock add to the list with a given id. */
export function useSetRestockTarget() {
  return useDatabaseMutation(setRestockTarget).mutate;
}

/** Returns `addSuggestions({ list, suggestions })` and `dismissSuggestion(suggestion)`. */
export function useRestockActions() {
  const { t } = useTranslation('restock');
  const locale = useLocale();
  const showUndoToast = useUndoToast();

  function describeAddition({ items, spentReductionMinor }, list) {
    const listName = formatTargetName(list);
    const message =
      items.length === 1
        ? t('addedItem', { name: formatItemName(items[0].name), listName })
        : t('addedItems', { count: items.length, listName });
    if (spentReductionMinor === 0) {
      return message;
    }
    const amount = formatMoney(spentReductionMinor, { currency: list.currency, locale });
    return t('spentReduction', { message, amount });
  }

  const { mutate: addSuggestions } = useDatabaseMutation(
    (database, { list, suggestions }) =>
      reactivateItems(database, list.id, suggestions, { selectedStore: list.selectedStore }),
    {
      onSuccess(result, { list }) {
        // The second tap of a double tap adds nothing, and must not replace the first one's Undo.
        if (result.items.length > 0) {
          showUndoToast(describeAddition(result, list), result.undoToken);
        }
      },
    },
  );

  const { mutate: dismissSuggestion } = useDatabaseMutation(
    (database, { normalizedName }) => dismissRestockItem(database, normalizedName),
    {
      onSuccess: ({ undoToken }, { name }) =>
        showUndoToast(t('dismissed', { name: formatItemName(name) }), undoToken),
    },
  );

  return { addSuggestions, dismissSuggestion };
}

/** Returns a function that gives "Usually every 7 days, last 9 days ago" for a suggestion. */
export function useIntervalDescription() {
  const { t } = useTranslation('restock');
  return ({ intervalDays, daysSinceLast }) =>
    t('interval', { count: intervalDays, age: t('age', { count: daysSinceLast }) });
}
