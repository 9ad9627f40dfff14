import { FlashList } from '@shopify/flash-list';
import { formatItemName, getListTraits } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useCategories } from '../../hooks/categories/useCategories.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { useItems } from '../../hooks/items/useItems.js';
import { createReviewCells } from '../../hooks/review/reviewCells.js';
import { predictDuplicate } from '../../hooks/review/reviewRows.js';
import { useDueLabels } from '../../hooks/tasks/useDueLabels.js';
import { absorbSecondTap } from '../../store/useDoubleTapStore.js';
import { GroupHeading } from '../items/GroupHeading.js';
import { AddRowButton, CardCell, ReviewHeading, SkippedRow } from './ReviewCells.js';
import { ReviewRow } from './ReviewRow.js';

/** The grouped rows of `review`, as they would be added to `list`, below a `header` element. */
export function ReviewList({ review, list, header, onEditRow, onAddRow }) {
  const { t } = useTranslation('ai');
  const { getCategory } = useCategories();
  const { describeDue } = useDueLabels();
  const getEmoji = useItemEmoji();
  const { formatShortAmount } = useFormatters(list.currency);
  const today = useToday();
  const listItems = useItems(list.id) ?? [];
  const [chosenExpansion, setChosenExpansion] = useState(null);
  const isSkippedExpanded = chosenExpansion ?? review.itemRows.length === 0;
  const { hasAisles, hasDueDates } = getListTraits(list.type);

  function restoreRow(row) {
    // Another line moves under the finger.
    absorbSecondTap();
    setChosenExpansion(true);
    review.restoreRow(row.id);
  }

  function renderCardContent({ type, row }) {
    switch (type) {
      case 'add':
        return <AddRowButton onPress={onAddRow} />;
      case 'skipped':
        return (
          <SkippedRow row={row} amount={formatShortAmount(row)} onPress={() => restoreRow(row)} />
        );
      default:
        return (
          <ReviewRow
            row={row}
            emoji={hasAisles ? getEmoji(row) : null}
            categoryLabel={hasAisles ? getCategory(row).label : null}
            dueText={hasDueDates ? describeDue(row) : ''}
            currency={list.currency}
            duplicate={predictDuplicate(row, listItems, list)}
            today={today}
            onToggle={review.toggleRow}
            onEdit={onEditRow}
          />
        );
    }
  }

  function renderCell({ item: cell }) {
    switch (cell.type) {
      case 'heading':
        return (
          <ReviewHeading
            title={cell.title ? formatItemName(cell.title) : t('review.items')}
            count={cell.count}
          />
        );
      case 'atHomeHeading':
        return <ReviewHeading title={t('review.atHome')} count={cell.count} />;
      case 'skippedHeading': {
        const lineCount = t('review.skippedCount', { count: cell.count });
        return (
          <GroupHeading
            title={t('review.skipped')}
            label={`${t('review.skipped')}, ${lineCount}`}
            itemCount={lineCount}
            isExpanded={isSkippedExpanded}
            onPress={() => setChosenExpansion(!isSkippedExpanded)}
          />
        );
      }
      default:
        return (
          <CardCell isFirst={cell.isFirst} isLast={cell.isLast}>
            {renderCardContent(cell)}
          </CardCell>
        );
    }
  }

  return (
    <FlashList
      data={createReviewCells(review.rows, { isSkippedExpanded })}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SIZES.topFade, paddingBottom: SPACING.xl },
});
