import { calculateLineTotal, getDecimalSeparator } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { usePriceLabels } from '../../hooks/items/usePriceLabels.js';
import { FieldError } from '../common/forms/FieldError.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';

const LONG_EXPRESSION_LENGTH = 9;

export function CalculatorDisplay({ calculator, currency, hasItems }) {
  const { t } = useTranslation('calculator');
  const { formatMoney } = useFormatters(currency);
  const { draft, errorMessage, switchBasis } = calculator;
  const expression = calculator.expression.replaceAll('.', getDecimalSeparator(useLocale()));
  const lineTotalMinor = draft ? calculateLineTotal(draft) : null;
  // iOS ignores `aria-live`.
  useAnnouncement(Platform.OS === 'ios' && calculator.isResult ? expression : null);

  return (
    <View>
      <View style={styles.display}>
        <View style={styles.target}>
          {draft && <PriceTarget draft={draft} onSwitchBasis={switchBasis} />}
          {!draft && hasItems && (
            <Text variant="label" color="textSecondary">
              {t('selectItem')}
            </Text>
          )}
        </View>
        <View style={styles.result}>
          <Text
            aria-live="polite"
            variant={expression.length > LONG_EXPRESSION_LENGTH ? 'title' : 'display'}
            color={expression ? 'text' : 'textSecondary'}
            isNumeric
            style={styles.expression}
          >
            {expression || '0'}
          </Text>
          {lineTotalMinor !== null && (
            <Text variant="caption" color="textSecondary" isNumeric>
              {t('lineTotal', { amount: formatMoney(lineTotalMinor) })}
            </Text>
          )}
        </View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

function PriceTarget({ draft, onSwitchBasis }) {
  const { t } = useTranslation('calculator');
  const labels = usePriceLabels(draft);
  const currentLabel = labels[draft.priceBasis].field;
  const otherLabel = labels[draft.priceBasis === 'unit' ? 'total' : 'unit'].field;
  const name = (
    <Text variant="label" numberOfLines={1}>
      {draft.name}
    </Text>
  );

  if (draft.quantity === 1) {
    return (
      <>
        {name}
        <Text variant="caption" color="textSecondary">
          {currentLabel}
        </Text>
      </>
    );
  }
  return (
    <Touchable
      aria-label={t('switchBasis', { name: draft.name, currentLabel, otherLabel })}
      hitSlop={SPACING.sm}
      onPress={onSwitchBasis}
    >
      {name}
      <View style={styles.basis}>
        <Text variant="label" color="primary">
          {currentLabel}
        </Text>
        <Icon name="swap-horizontal" size={16} color="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  display: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  target: { flex: 1 },
  result: { maxWidth: '60%', alignItems: 'flex-end' },
  expression: { maxWidth: '100%', textAlign: 'right' },
  basis: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
