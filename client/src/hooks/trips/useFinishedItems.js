import { selectFinishedItems } from '@tallybag/common';
import { clearFinishedItems } from '../../database/trips/finishTrip.js';
import { listFinishedItemIds } from '../../database/trips/listTrips.js';
import { useDatabaseAction } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useEventTranslation } from '../common/useEventTranslation.js';
import { useMinute } from '../common/useToday.js';
import { useUndoToast } from '../common/useUndoToast.js';

/** Returns the `finishedItems` among a list's `items`, and `clearItems()`, which offers Undo. */
export function useFinishedItems(list, items) {
  const t = useEventTranslation('lists');
  const showUndoToast = useUndoToast();
  const now = useMinute();
  const { data: finishedItemIds = [] } = useDatabaseQuery({
    queryKey: ['finishedItemIds', list.id],
    tables: ['purchases', 'trips'],
    read: (database) => listFinishedItemIds(database, list.id),
  });
  const finishedItems = selectFinishedItems({ listType: list.type, items, finishedItemIds, now });
  const clearItems = useDatabaseAction(
    (database, itemIds) => clearFinishedItems(database, list.id, itemIds),
    {
      onSuccess: ({ itemCount, undoToken }) =>
        showUndoToast(t('actions.clearDone.done', { count: itemCount }), undoToken),
    },
  );
  return { finishedItems, clearItems: () => clearItems(finishedItems.map(({ id }) => id)) };
}
