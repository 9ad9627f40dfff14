import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';

const CELL_ICON_SIZE = 26;

/** The frame of a cell. Consecutive cells form one card. */
export function CardCell({ isFirst, isLast, children }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface, borderColor: colors.cardBorder },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      {children}
    </View>
  );
}

export function ReviewHeading({ title, count }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.text}>
        {title}
      </Text>
      <Text variant="label" color="textSecondary" isNumeric>
        {count}
      </Text>
    </View>
  );
}

export function AddRowButton({ onPress }) {
  const { t } = useTranslation('ai');
  return (
    <Touchable aria-label={t('review.addRow')} onPress={onPress} style={styles.button}>
      <Icon name="add" size={CELL_ICON_SIZE} color="primary" />
      <Text color="primary" style={styles.text}>
        {t('review.addRow')}
      </Text>
    </Touchable>
  );
}

/** A line that was not taken as an item. Pressing it makes it one. */
export function SkippedRow({ row, amount, onPress }) {
  const { t } = useTranslation('ai');
  const text = [row.name, amount].filter(Boolean).join(' ');
  const reason = t(`review.skipReasons.${row.skipReason}`, { defaultValue: '' });
  const details = [reason, row.note].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={t('review.restore', { text: [text, details].filter(Boolean).join(', ') })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="add-circle-outline" size={CELL_ICON_SIZE} color="ai" />
      <View style={styles.text}>
        <Text variant="paragraph">{text}</Text>
        {Boolean(details) && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {details}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.group,
    borderBottomRightRadius: RADIUS.group,
  },
  divider: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg, height: 1 },
  heading: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: 10,
    paddingBottom: SPACING.xs,
    paddingHorizontal: 6,
  },
  button: {
    minHeight: SIZES.itemRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
