import { calculateLineTotal } from '@tallybag/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { Badge } from '../common/Badge.js';
import { CheckMark } from '../common/controls/CheckMark.js';
import { Emoji } from '../common/Emoji.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';

/** A checkbox beside a button that edits the row. Consecutive rows form one card. */
export const ReviewRow = memo(function ReviewRow({
  row,
  category,
  currency,
  isDuplicate,
  isFirst,
  isLast,
  onToggle,
  onEdit,
}) {
  const { t } = useTranslation('ai');
  const colors = useColors();
  const { formatAmount, formatMoney } = useFormatters(currency);
  const lineTotalMinor = calculateLineTotal(row);
  const amount = formatAmount(row);
  const details = [
    category.label,
    lineTotalMinor !== null && formatMoney(lineTotalMinor),
    isDuplicate && t('review.duplicate'),
    row.note,
  ].filter(Boolean);
  const warning = row.isUncertain && t('review.uncertain');
  const checkboxLabel = [row.name, amount, ...details, warning];
  // Voice control needs the visible text in the label, in its visible order.
  const editLabel = [t('review.editRow', { name: row.name }), details.join(' · '), warning, amount];

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider bold style={styles.divider} />}
      <Touchable
        role="checkbox"
        aria-label={checkboxLabel.filter(Boolean).join(', ')}
        aria-checked={row.isSelected}
        onPress={() => onToggle(row.id)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={row.isSelected} />
      </Touchable>
      <Touchable
        aria-label={editLabel.filter(Boolean).join(', ')}
        onPress={() => onEdit(row)}
        style={styles.content}
      >
        <View style={styles.text}>
          <Text>{row.name}</Text>
          <View style={styles.detail}>
            <Emoji emoji={category.icon} size={16} />
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {details.join(' · ')}
            </Text>
          </View>
          {row.isUncertain && (
            <View style={styles.detail}>
              <Icon name="help-circle" size={16} color="warning" />
              <Text variant="label" color="warning">
                {warning}
              </Text>
            </View>
          )}
        </View>
        <Badge label={amount} style={styles.amount} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZES.row, flexDirection: 'row' },
  firstRow: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
  lastRow: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
  divider: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg },
  checkbox: { justifyContent: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  text: { flex: 1, gap: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  amount: { minWidth: 30, maxWidth: '40%', justifyContent: 'center' },
});
