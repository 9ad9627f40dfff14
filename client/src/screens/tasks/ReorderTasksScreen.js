import { sortUndatedTasks } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { TaskOrderEditor } from '../../components/tasks/TaskOrderEditor.js';
import { useItems } from '../../hooks/items/useItems.js';

export function ReorderTasksScreen({ route }) {
  const { t } = useTranslation('tasks');
  const { listId } = route.params;
  const items = useItems(listId);
  const tasks = items && sortUndatedTasks(items.filter((item) => !item.checked));
  const header = <ScreenHeader title={t('order.title')} />;

  if (tasks && tasks.length < 2) {
    return (
      <Screen header={header}>
        <EmptyState
          emojis={['📚']}
          title={t('order.emptyTitle')}
          message={t('order.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      {tasks && <TaskOrderEditor listId={listId} tasks={tasks} />}
    </Screen>
  );
}
