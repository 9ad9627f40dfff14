import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { usePriceLabels } from '../../hooks/items/usePriceLabels.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';

/** Says what the price of `line` is for. For any quantity but 1, a press switches that. */
export function PriceBasis({ line, onSwitch }) {
  const { t } = useTranslation('calculator');
  const labels = usePriceLabels(line);
  const currentLabel = labels[line.priceBasis].field;
  const otherLabel = labels[line.priceBasis === 'unit' ? 'total' : 'unit'].field;

  if (line.quantity === 1) {
    return (
      <Text variant="caption" color="textSecondary">
        {currentLabel}
      </Text>
    );
  }
  return (
    <Touchable
      aria-label={t('switchBasis', { name: line.name, currentLabel, otherLabel })}
      hitSlop={SPACING.lg}
      onPress={onSwitch}
      style={styles.basis}
    >
      <Text variant="label" color="primary">
        {currentLabel}
      </Text>
      <Icon name="swap-horizontal" size={16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  basis: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
