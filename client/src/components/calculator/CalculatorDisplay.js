import { calculateLineTotal, formatItemName, getDecimalSeparator } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { FieldError } from '../common/forms/FieldError.js';
import { Text } from '../common/Text.js';
import { PriceBasis } from './PriceBasis.js';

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
          {draft && (
            <>
              <Text variant="label" numberOfLines={1}>
                {formatItemName(draft.name)}
              </Text>
              <PriceBasis line={draft} onSwitch={switchBasis} />
            </>
          )}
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
});
