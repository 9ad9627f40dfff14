import { formatItemName } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { CheckMark } from '../common/controls/CheckMark.js';
import { Emoji } from '../common/Emoji.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';
import { describePurchase } from './describePurchase.js';

export function ReactivationRow({ suggestion, emoji, list, isSelected, onToggle }) {
  const { t } = useTranslation('restock');
  const details = describePurchase(suggestion, useFormatters(list.currency));
  const reason = t('reactivation.reason', {
    context: list.type,
    count: suggestion.purchaseCount,
    age: t('age', { count: suggestion.daysSinceLast }),
  });
  return (
    <Touchable
      role="checkbox"
      aria-label={[suggestion.name, reason, details].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckMark isChecked={isSelected} />
      {emoji && <Emoji emoji={emoji} size={26} />}
      <View style={styles.text}>
        <View style={styles.title}>
          <Text>{formatItemName(suggestion.name)}</Text>
          {details !== null && (
            <Text variant="label" color="textSecondary" isNumeric>
              {details}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {reason}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
