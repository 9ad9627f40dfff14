import { calculateTotals } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { formatAmountField } from '../../hooks/common/forms/fieldSchemas.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { FormField } from '../common/forms/FormField.js';
import { Text } from '../common/Text.js';
import { AmountLine } from './AmountLine.js';

/** The total of a `useTripForm`, compared with `lines`. While it is blank, it is their sum. */
export function TotalField({ form, lines, currency }) {
  const { t } = useTranslation('trips');
  const locale = useLocale();
  const { formatMoney, formatSignedMoney, getCurrencySymbol } = useFormatters(currency);
  const { totalMinor: linesMinor, unpricedCount } = calculateTotals(lines);
  const differenceMinor = (form.totalMinor ?? linesMinor) - linesMinor;
  const hasPrices = unpricedCount < lines.length;

  function describeLines() {
    const count = t('lines', { count: lines.length });
    if (unpricedCount === 0) {
      return count;
    }
    const key = hasPrices ? 'linesUnpriced' : 'linesAllUnpriced';
    return t(key, { lines: count, count: unpricedCount });
  }

  // A total is lower while its first digits are typed, so that state must not add a line.
  const differenceLabel = t(differenceMinor < 0 ? 'negativeDifference' : 'difference');
  return (
    <>
      <FormField
        control={form.control}
        name="totalMinor"
        label={t('total')}
        prefix={getCurrencySymbol()}
        placeholder={formatAmountField(linesMinor, { currency, locale })}
        inputMode="decimal"
        textVariant="display"
        onSubmitEditing={form.submit}
      />
      <View style={styles.lines}>
        <AmountLine label={describeLines()} amount={hasPrices ? formatMoney(linesMinor) : null} />
        {hasPrices ? (
          <AmountLine label={differenceLabel} amount={formatSignedMoney(differenceMinor)} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('noPricesHint')}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
