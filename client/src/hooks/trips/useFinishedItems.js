import { selectFinishedItems } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { clearFinishedItems } from '../../database/trips/finishTrip.js';
import { listFinishedItemIds } from '../../database/trips/listTrips.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useToday } from '../common/useToday.js';
import { useUndoToast } from '../common/useUndoToast.js';

/** Returns the `finishedItems` among a list's `items`, and `clearItems()`, which offers Undo. */
export function useFinishedItems(list, items) {
  const { t } = useTranslation('lists');
  const showUndoToast = useUndoToast();
  const today = useToday();
  const { data: finishedItemIds = [] } = useDatabaseQuery({
    queryKey: ['finishedItemIds', list.id],
    tables: ['purchases', 'trips'],
    read: (database) => listFinishedItemIds(database, list.id),
  });
  const finishedItems = selectFinishedItems({ listType: list.type, items, finishedItemIds, today });
  const { mutate } = useDatabaseMutation(
    (database, itemIds) => clearFinishedItems(database, list.id, itemIds),
    {
      onSuccess: ({ itemCount, undoToken }) =>
        showUndoToast(t('actions.clearDone.done', { count: itemCount }), undoToken),
    },
  );
  return { finishedItems, clearItems: () => mutate(finishedItems.map(({ id }) => id)) };
}
