import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { ListOrderEditor } from '../../components/lists/ListOrderEditor.js';
import { useListSummaries } from '../../hooks/lists/useLists.js';

export function ReorderListsScreen() {
  const { t } = useTranslation('lists');
  const lists = useListSummaries();
  const header = <ScreenHeader title={t('order.title')} />;

  if (lists && lists.length < 2) {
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
      {lists && <ListOrderEditor lists={lists} />}
    </Screen>
  );
}
