import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../constants/theme.js';
import { isListPriced } from '../../hooks/lists/useListProgress.js';
import { useListRows } from '../../hooks/items/useListRows.js';
import { usePinnedItems } from '../../hooks/items/usePinnedItems.js';
import { setSwipedItem } from '../../store/useSwipedItemStore.js';
import { Notice } from '../common/Notice.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { BudgetHeader, CompactBudgetHeader } from '../lists/BudgetHeader.js';
import { DoneHeading } from './DoneHeading.js';
import { ItemRow } from './ItemRow.js';

// Past this scroll offset the compact header covers the visible part of the full one.
const COMPACT_HEADER_OFFSET = 72;

/** The budget header and the grouped rows. It scrolls to `scrollTargetItemId` once it is a row. */
export const ItemList = memo(function ItemList({
  list,
  items,
  scrollTargetItemId,
  onToggle,
  onEdit,
  onDelete,
  onOpenCalculator,
}) {
  const { t } = useTranslation('items');
  const listRef = useRef(null);
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const [isHeaderCompact, setIsHeaderCompact] = useState(false);
  const { pinnedCheckedAt, pinItem, touchHandlers } = usePinnedItems();
  const rows = useListRows({ list, items, pinnedCheckedAt, isDoneExpanded });
  const hasPrices = isListPriced(list, items);
  useScrollToRow(listRef, rows, scrollTargetItemId);

  const toggleItem = useCallback(
    (item) => {
      setSwipedItem(null);
      pinItem(item);
      onToggle(item);
    },
    [onToggle, pinItem],
  );

  function renderRow({ item: row }) {
    switch (row.type) {
      case 'category':
        return (
          <SectionHeading
            emoji={row.section.icon}
            title={row.section.label}
            style={styles.heading}
          />
        );
      case 'allDone':
        return (
          <Notice
            emoji="🎉"
            title={t('list.allDoneTitle')}
            message={t('list.allDoneMessage')}
            style={styles.allDone}
          />
        );
      case 'doneHeading':
        return (
          <DoneHeading
            doneCount={row.doneCount}
            isExpanded={isDoneExpanded}
            onPress={() => setIsDoneExpanded(!isDoneExpanded)}
          />
        );
      default:
        return (
          <ItemRow
            item={row.item}
            isFirst={row.isFirst}
            isLast={row.isLast}
            currency={list.currency}
            hasPrices={hasPrices}
            onToggle={toggleItem}
            onEdit={onEdit}
            onDelete={onDelete}
            onOpenCalculator={onOpenCalculator}
          />
        );
    }
  }

  return (
    <View style={styles.container} {...touchHandlers}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        // Anchoring would follow a checked row to its new position in Done.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScrollBeginDrag={() => setSwipedItem(null)}
        onScroll={({ nativeEvent }) =>
          setIsHeaderCompact(nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET)
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <BudgetHeader list={list} items={items} onOpenCalculator={onOpenCalculator} />
        }
      />
      {isHeaderCompact && (
        <CompactBudgetHeader
          list={list}
          items={items}
          onOpenCalculator={onOpenCalculator}
          style={styles.compactHeader}
        />
      )}
    </View>
  );
});

function useScrollToRow(listRef, rows, rowKey) {
  const isMotionReduced = useReducedMotion();
  const scrolledRowKey = useRef(null);
  useEffect(() => {
    if (rowKey === scrolledRowKey.current) {
      return;
    }
    const index = rows.findIndex((row) => row.key === rowKey);
    if (index >= 0) {
      scrolledRowKey.current = rowKey;
      listRef.current.scrollToIndex({ index, viewPosition: 0.7, animated: !isMotionReduced });
    }
  }, [isMotionReduced, listRef, rowKey, rows]);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The bottom padding keeps the last row clear of a toast.
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxxl + SPACING.xl },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  allDone: { marginTop: SPACING.md },
  compactHeader: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg },
});
