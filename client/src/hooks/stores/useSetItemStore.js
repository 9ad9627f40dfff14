import { formatItemName } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { setItemStore } from '../../database/items/items.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useUndoToast } from '../common/useUndoToast.js';

/** Returns `setItemStore({ itemId, store })`, which offers Undo. `store` is a name or null. */
export function useSetItemStore() {
  const { t } = useTranslation('stores');
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(
    (database, { itemId, store }) => setItemStore(database, itemId, store),
    {
      onSuccess({ item, undoToken }, { store }) {
        const values = { name: formatItemName(item.name), store };
        showUndoToast(t(store ? 'moved' : 'movedToAny', values), undoToken);
      },
    },
  ).mutate;
}
