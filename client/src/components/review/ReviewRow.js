import { calculateLineTotal } from '@tallybag/common';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { removeForeignPrice } from '../../hooks/review/reviewRows.js';
import { CheckMark } from '../common/controls/CheckMark.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Emoji } from '../common/Emoji.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { ItemName } from '../items/ItemName.js';

/** A checkbox beside a button that edits the row. `duplicate` is from `predictDuplicate`. */
export const ReviewRow = memo(function ReviewRow({
  row,
  emoji,
  categoryLabel,
  dueText,
  currency,
  duplicate,
  today,
  onToggle,
  onEdit,
}) {
  const { t } = useTranslation('ai');
  const { formatAmount, formatShortAmount, formatMoney } = useFormatters(currency);
  const isTextLarge = useIsTextLarge();
  const pricedRow = removeForeignPrice(row, currency);
  const lineTotalMinor = calculateLineTotal(pricedRow);
  const amount = formatShortAmount(row);
  const hasLastPurchase = row.isAtHome && Boolean(row.lastBoughtAt);
  const details = [
    dueText,
    categoryLabel,
    lineTotalMinor !== null && formatMoney(lineTotalMinor),
    row.foreignPrice && t('review.foreignPrice', { price: row.foreignPrice }),
    duplicate && t(`review.duplicates.${duplicate}`),
    hasLastPurchase &&
      t('review.bought', { count: Math.max(0, differenceInCalendarDays(today, row.lastBoughtAt)) }),
    row.note,
  ].filter(Boolean);
  const warning = row.isUncertain && t('review.uncertain');
  const checkboxLabel = [row.name, formatAmount(row), ...details, warning];
  // Voice control needs the visible text in the label, in its visible order.
  const editLabel = [t('review.editRow', { name: row.name }), amount, details.join(' · '), warning];

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={checkboxLabel.filter(Boolean).join(', ')}
        aria-checked={row.isSelected}
        onPress={() => onToggle(row.id)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={row.isSelected} tone="ai" />
      </Touchable>
      <Touchable
        aria-label={editLabel.filter(Boolean).join(', ')}
        onPress={() => onEdit(pricedRow)}
        style={styles.content}
      >
        {emoji && !isTextLarge && <Emoji emoji={emoji} size={26} />}
        <View style={styles.text}>
          <ItemName name={row.name} amount={amount} />
          {details.length > 0 && (
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {details.join(' · ')}
            </Text>
          )}
          {row.isUncertain && (
            <View style={styles.warning}>
              <Icon name="help-circle" size={16} color="warning" />
              <Text variant="label" color="warning" style={styles.text}>
                {warning}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZES.itemRow, flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: SPACING.lg, paddingRight: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    paddingRight: SPACING.lg,
  },
  text: { flex: 1 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
