import { useTranslation } from 'react-i18next';
import { ReorderScreen } from '../../components/common/layout/ReorderScreen.js';
import { ListOrderEditor } from '../../components/lists/ListOrderEditor.js';
import { useListSummaries } from '../../hooks/lists/useLists.js';

export function ReorderListsScreen() {
  const { t } = useTranslation('lists');
  const lists = useListSummaries();

  return (
    <ReorderScreen
      title={t('order.title')}
      emptyTitle={t('order.emptyTitle')}
      emptyMessage={t('order.emptyMessage')}
      rows={lists}
    >
      <ListOrderEditor lists={lists} />
    </ReorderScreen>
  );
}
