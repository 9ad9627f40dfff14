import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { describeBuyer } from '../../hooks/spending/describeBuyer.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { SegmentedControl } from '../common/controls/SegmentedControl.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { Notice } from '../common/Notice.js';
import { Text } from '../common/Text.js';
import { MonthBreakdown } from './MonthBreakdown.js';
import { PurchaseList } from './PurchaseList.js';
import { SpendingHero } from './SpendingHero.js';

/** One month: the chart, the breakdown, and the purchases outside a trip by day. */
export const SpendingReport = memo(function SpendingReport({ report, actions }) {
  const { t } = useTranslation('spending');
  const { currency, currencyCodes, month, summary, listsById, accountId } = report;
  const { formatMoney } = useFormatters(currency);
  const { formatDay, formatMonth } = useSpendingDates();
  const hasTrips = summary.trips.length > 0;
  const hasDays = summary.days.length > 0;

  function describeOrigin(purchase) {
    const buyer = describeBuyer(purchase, { accountId, t });
    return [listsById.get(purchase.listId)?.name, buyer].filter(Boolean).join(' · ');
  }

  const header = (
    <View style={styles.header}>
      {currencyCodes.length > 1 && (
        <SegmentedControl
          label={t('currency')}
          options={currencyCodes.map((code) => ({ value: code, label: code }))}
          value={currency}
          onChange={actions.selectCurrency}
        />
      )}
      <SpendingHero report={report} actions={actions} />
      {!hasTrips && !hasDays && (
        <Notice
          emoji="🧾"
          title={t('emptyMonthTitle', { month: formatMonth(month.start) })}
          message={t('emptyMonthMessage')}
        />
      )}
      <MonthBreakdown report={report} />
      {hasDays && (
        <Text role="heading" variant="title" style={styles.purchasesTitle}>
          {t(hasTrips ? 'otherPurchases' : 'purchases')}
        </Text>
      )}
    </View>
  );

  const renderDayHeading = ({ day }) => (
    <View style={styles.dayHeading}>
      <SectionHeading title={formatDay(day.dayStart)} />
      <Text variant="label" color="textSecondary" isNumeric style={styles.dayTotal}>
        {formatMoney(day.totalMinor)}
      </Text>
    </View>
  );

  return (
    <PurchaseList
      header={header}
      sections={summary.days.map((day) => ({ key: day.dayStart, values: day.purchases, day }))}
      renderHeading={renderDayHeading}
      describeOrigin={describeOrigin}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  purchasesTitle: { paddingTop: SPACING.md, paddingHorizontal: 6, marginBottom: -SPACING.sm },
  dayHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  dayTotal: { paddingHorizontal: 6 },
});
