import { FlashList } from '@shopify/flash-list';
import { matchCategory } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { createMissingLine, findTarget, groupLines } from '../../hooks/receipts/receiptDraft.js';
import { CardCell, ReviewHeading } from '../review/ReviewCells.js';
import { MissingItemRow, ReceiptLineRow } from './ReceiptRows.js';

function createCells(draft) {
  return groupLines(draft).flatMap(({ key, values }) => [
    { type: 'heading', key, count: values.length },
    ...values.map((value, index) => ({
      type: key === 'missing' ? 'missing' : 'line',
      key: String(value.id),
      value,
      isFirst: index === 0,
      isLast: index === values.length - 1,
    })),
  ]);
}

/** The grouped lines of `draft` below a `header` element. Each callback takes a line. */
export function ReceiptLineList({ draft, header, onToggle, onAssign, onEdit }) {
  const { t } = useTranslation('receipts');
  const getEmoji = useItemEmoji('shopping');

  function getLineEmoji(line) {
    const { name } = line;
    if (name === null || line.isFee) {
      return '🧾';
    }
    return getEmoji(findTarget(draft, line) ?? { name, categoryId: matchCategory(name) });
  }

  function renderCell({ item: { type, key, count, value, isFirst, isLast } }) {
    if (type === 'heading') {
      return <ReviewHeading title={t(`groups.${key}`)} count={count} />;
    }
    return (
      <CardCell isFirst={isFirst} isLast={isLast}>
        {type === 'missing' ? (
          <MissingItemRow
            target={value}
            emoji={getEmoji(value)}
            currency={draft.currency}
            onPress={() => onEdit(createMissingLine(value))}
          />
        ) : (
          <ReceiptLineRow
            draft={draft}
            line={value}
            emoji={getLineEmoji(value)}
            onToggle={() => onToggle(value)}
            onAssign={() => onAssign(value)}
            onEdit={() => onEdit(value)}
          />
        )}
      </CardCell>
    );
  }

  return (
    <FlashList
      data={createCells(draft)}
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
