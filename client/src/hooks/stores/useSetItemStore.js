import { formatItemName } from '@tallybag/common';
import { setItemStore } from '../../database/items/items.js';
import { useDatabaseAction } from '../common/useDatabaseMutation.js';
import { useEventTranslation } from '../common/useEventTranslation.js';
import { useUndoToast } from '../common/useUndoToast.js';

/** Returns `setItemStore({ itemId, store })`, which offers Undo. `store` is a name or null. */
export function useSetItemStore() {
  const t = useEventTranslation('stores');
  const showUndoToast = useUndoToast();
  return useDatabaseAction((database, { itemId, store }) => setItemStore(database, itemId, store), {
    onSuccess({ item, undoToken }, { store }) {
      const values = { name: formatItemName(item.name), store };
      showUndoToast(t(store ? 'moved' : 'movedToAny', values), undoToken);
    },
  });
}
