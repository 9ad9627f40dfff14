import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { HeroCard } from '../common/layout/Card.js';
import { Text } from '../common/Text.js';
import { MonthChart } from './MonthChart.js';

function getComparisonKey(differenceMinor) {
  if (differenceMinor === 0) {
    return 'same';
  }
  return differenceMinor > 0 ? 'more' : 'less';
}

export function SpendingHero({ months, month, currency, onSelectMonth }) {
  const { t } = useTranslation('spending');
  const { formatMoney } = useFormatters(currency);
  const { formatMonth } = useSpendingDates();
  const previousMonth = months.find(({ end }) => end === month.start);
  const captionParts = [
    formatMonth(month.start),
    month.unpricedCount > 0 && t('lists:budget.unpriced', { count: month.unpricedCount }),
  ];

  function describeDifference() {
    const differenceMinor = month.totalMinor - previousMonth.totalMinor;
    return t(getComparisonKey(differenceMinor), {
      amount: formatMoney(Math.abs(differenceMinor)),
      month: formatMonth(previousMonth.start),
    });
  }

  return (
    <HeroCard>
      <View accessible>
        <Text variant="caption" color="onHeroSecondary">
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
        <View style={styles.total}>
          <Text variant="display" color="onHero" isNumeric>
            {formatMoney(month.totalMinor)}
          </Text>
          {previousMonth?.totalMinor > 0 && (
            <Text variant="caption" color="onHeroSecondary">
              {describeDifference()}
            </Text>
          )}
        </View>
      </View>
      <MonthChart
        months={months}
        selectedMonth={month}
        currency={currency}
        onSelect={onSelectMonth}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
