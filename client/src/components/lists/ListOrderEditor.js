import { useTranslation } from 'react-i18next';
import { moveId } from '../../hooks/common/reorderIds.js';
import { useListOrder } from '../../hooks/lists/useListOrder.js';
import { Text } from '../common/Text.js';
import { ListTypeTile } from './ListTypeTile.js';
import { ReorderableRows } from '../common/controls/ReorderableRows.js';

/** `lists` are list summaries. */
export function ListOrderEditor({ lists }) {
  const { t } = useTranslation('lists');
  const { orderedLists, saveOrder } = useListOrder(lists);
  const rows = orderedLists.map((list) => ({
    id: list.id,
    leading: <ListTypeTile type={list.type} emoji={list.emoji} size={40} />,
    title: list.name,
    subtitle: t('card.counts', { count: list.itemCount, openCount: list.openCount }),
  }));
  const header = (
    <Text variant="paragraph" color="textSecondary">
      {t('order.hint')}
    </Text>
  );
  function moveList(fromIndex, toIndex) {
    const ids = rows.map(({ id }) => id);
    saveOrder(moveId(ids, fromIndex, toIndex));
  }

  return <ReorderableRows label={t('order.title')} header={header} rows={rows} onMove={moveList} />;
}
