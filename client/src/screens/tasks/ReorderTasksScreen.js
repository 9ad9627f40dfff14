import { sortUndatedTasks } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { ReorderScreen } from '../../components/common/layout/ReorderScreen.js';
import { TaskOrderEditor } from '../../components/tasks/TaskOrderEditor.js';
import { useItems } from '../../hooks/items/useItems.js';

export function ReorderTasksScreen({ route }) {
  const { t } = useTranslation('tasks');
  const { listId } = route.params;
  const items = useItems(listId);
  const tasks = items && sortUndatedTasks(items.filter((item) => !item.checked));

  return (
    <ReorderScreen
      title={t('order.title')}
      emptyTitle={t('order.emptyTitle')}
      emptyMessage={t('order.emptyMessage')}
      rows={tasks}
    >
      <TaskOrderEditor listId={listId} tasks={tasks} />
    </ReorderScreen>
  );
}
