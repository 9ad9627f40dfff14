import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { useListRows } from '../../hooks/items/useListRows.js';
import { usePinnedItems } from '../../hooks/items/usePinnedItems.js';
import { useScrollToRow } from '../../hooks/items/useScrollToRow.js';
import { useTaskDetails } from '../../hooks/tasks/useTaskDetails.js';
import { useRowAuthors } from '../../hooks/sharing/useRowAuthors.js';
import { setSwipedItem } from '../../store/useSwipedItemStore.js';
import { ScrollFade } from '../common/layout/ScrollFade.js';
import { Notice } from '../common/Notice.js';
import { ReorderTasksButton } from '../tasks/ReorderTasksButton.js';
import { GroupHeading } from './GroupHeading.js';
import { ItemRow } from './ItemRow.js';

// The distance on phones. The browser's default is twice that, and a jump renders all of it at once.
const DRAW_DISTANCE = 250;
// By default the first screen is rendered and measured two rows at a time.
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 };
// Anchoring would follow a checked row to its new position in Done.
const NO_ANCHORING = { disabled: true };
const ROW_ACTION_NAMES = ['edit', 'delete'];

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/**
 * The grouped rows, between a `header` and a `footer` element that scroll with them. It scrolls to
 * `scrollTargetItemId` once that is a row. With `isBelowCard`, rows scroll under the card above.
 */
export const ItemList = memo(function ItemList({
  list,
  items,
  hasPrices,
  header,
  footer,
  isBelowCard,
  selectedSection,
  isMineSelected,
  scrollTargetItemId,
  onToggle,
  onEdit,
  onDelete,
  onEditPrice,
}) {
  const { t } = useTranslation('items');
  const getEmoji = useItemEmoji(list.type);
  const getTaskDetails = useTaskDetails(list);
  const { pinnedCheckedAt, pinItem, touchHandlers } = usePinnedItems();
  const { rows, toggleGroup } = useListRows({
    list,
    items,
    pinnedCheckedAt,
    revealedItemId: scrollTargetItemId,
  });
  const getAuthorProps = useRowAuthors(list);
  const overlap = isBelowCard ? RADIUS.group : SPACING.sm;
  const paddingTop = isBelowCard ? overlap : SIZES.topFade;

  const rowActions = useMemo(
    () => ROW_ACTION_NAMES.map((name) => ({ name, label: t(`common:${name}`) })),
    [t],
  );

  const toggleItem = useCallback(
    (item) => {
      onToggle(item);
      pinItem(item);
      setSwipedItem(null);
    },
    [onToggle, pinItem],
  );

  function getAllDoneMessage() {
    if (isMineSelected) {
      return t('tasks:assignee.allDone');
    }
    return list.selectedStore
      ? t('stores:allDone', { store: list.selectedStore })
      : t('list.allDoneMessage', { context: selectedSection ? 'section' : list.type });
  }

  function renderRow({ item: row }) {
    switch (row.type) {
      case 'heading':
        return (
          <OpenGroupHeading
            groupKey={row.key}
            title={row.title}
            itemCount={row.itemCount}
            isExpanded={row.isExpanded}
            onToggle={toggleGroup}
          />
        );
      case 'doneHeading':
        return (
          <GroupHeading
            title={t('list.done', { count: row.itemCount })}
            label={t('list.doneLabel', { count: row.itemCount })}
            isExpanded={row.isExpanded}
            onPress={() => toggleGroup(row.key)}
          />
        );
      case 'reorder':
        return <ReorderTasksButton listId={list.id} />;
      case 'allDone':
        return (
          <Notice
            emoji="🎉"
            title={t('list.allDoneTitle', { context: list.type })}
            message={getAllDoneMessage()}
            style={styles.allDone}
          />
        );
      default:
        return (
          <ItemRow
            item={row.item}
            t={t}
            accessibilityActions={rowActions}
            {...getTaskDetails(row.item)}
            getEmoji={getEmoji}
            isFirst={row.isFirst}
            isLast={row.isLast}
            isInDone={row.isInDone}
            currency={list.currency}
            hasPrices={hasPrices}
            {...getAuthorProps(row.item)}
            onToggle={toggleItem}
            onEdit={onEdit}
            onDelete={onDelete}
            onEditPrice={onEditPrice}
          />
        );
    }
  }

  return (
    <View style={[styles.container, { marginTop: -overlap }]} {...touchHandlers}>
      <ScrollingList
        data={rows}
        scrollTargetItemId={scrollTargetItemId}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        overrideProps={OVERRIDE_PROPS}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        // The browser reports every scroll as a drag, also the one to an added item.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        onScrollBeginDrag={() => setSwipedItem(null)}
        contentContainerStyle={{ ...styles.content, paddingTop }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {!isBelowCard && <ScrollFade edge="top" />}
      <ScrollFade edge="bottom" />
    </View>
  );
});

const OpenGroupHeading = memo(function OpenGroupHeading({ groupKey, onToggle, ...props }) {
  const { t } = useTranslation('items');
  const label = t('list.groupLabel', { title: props.title, count: props.itemCount });
  return <GroupHeading label={label} onPress={() => onToggle(groupKey)} {...props} />;
});

/** Its own component, so that the start and end of a jump keep `renderItem` and render no row. */
function ScrollingList({ scrollTargetItemId, ...props }) {
  const listRef = useRef(null);
  const isJumping = useScrollToRow(listRef, props.data, scrollTargetItemId);
  // A jump replaces every row, so the visible ones are rendered first.
  return <FlashList ref={listRef} drawDistance={isJumping ? 0 : DRAW_DISTANCE} {...props} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The bottom padding keeps the last row clear of a toast.
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxxl + SPACING.xl },
  allDone: { marginTop: SPACING.md },
});
