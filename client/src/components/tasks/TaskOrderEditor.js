import { formatItemName } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { reorderSubset, moveId } from '../../hooks/common/reorderIds.js';
import { useTaskOrder } from '../../hooks/tasks/useTaskOrder.js';
import { ReorderableRows } from '../common/controls/ReorderableRows.js';
import { Text } from '../common/Text.js';

/** `tasks` are the open, undated rows of a list, in their stored order. */
export function TaskOrderEditor({ listId, tasks }) {
  const { t } = useTranslation('tasks');
  const namesById = new Map(tasks.map(({ id, name }) => [id, formatItemName(name)]));
  const storedOrder = [...namesById.keys()];
  const [order, saveOrder] = useTaskOrder(listId, storedOrder);
  // Sync can add or delete a task while an order is being written.
  const ids = reorderSubset(storedOrder, order);

  return (
    <ReorderableRows
      label={t('order.title')}
      header={
        <Text variant="paragraph" color="textSecondary">
          {t('order.hint')}
        </Text>
      }
      rows={ids.map((id) => ({ id, title: namesById.get(id) }))}
      onMove={(fromIndex, toIndex) => saveOrder(moveId(ids, fromIndex, toIndex))}
    />
  );
}
