import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { usePurchaseDeletion, useSpendingMonth } from '../../hooks/spending/useSpending.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { ConfirmSheet } from '../common/layout/ConfirmSheet.js';
import { Notice } from '../common/Notice.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { SegmentedControl } from '../common/controls/SegmentedControl.js';
import { Text } from '../common/Text.js';
import { SectionedList } from '../common/layout/SectionedList.js';
import { MonthBreakdown } from './MonthBreakdown.js';
import { PurchaseEditorSheet } from './PurchaseEditorSheet.js';
import { PurchaseRow } from './PurchaseRow.js';
import { SpendingHero } from './SpendingHero.js';

/** One month in one of `currencies`: the chart, the breakdown and the purchases by day. */
export function SpendingReport({ currencies, listsById, accountId }) {
  const { t } = useTranslation('spending');
  const { currency, months, month, summary, selectCurrency, selectMonth } =
    useSpendingMonth(currencies);
  const { formatMoney } = useFormatters(currency);
  const { formatDate, formatDay, formatMonth } = useSpendingDates();
  const deletePurchase = usePurchaseDeletion();
  const deleteSheet = useSheet();
  const editorSheet = useSheet();

  function describeOrigin({ listId, buyerId, buyerName }) {
    const hasOtherBuyer = buyerName !== null && buyerId !== accountId;
    const buyer = hasOtherBuyer && t('boughtBy', { name: buyerName });
    return [listsById.get(listId)?.name, buyer].filter(Boolean).join(' · ');
  }

  const header = (
    <View style={styles.header}>
      {currencies.length > 1 && (
        <SegmentedControl
          label={t('currency')}
          options={currencies.map((entry) => ({ value: entry.currency, label: entry.currency }))}
          value={currency}
          onChange={selectCurrency}
        />
      )}
      <SpendingHero months={months} month={month} currency={currency} onSelectMonth={selectMonth} />
      {summary.days.length === 0 && (
        <Notice
          emoji="🧾"
          title={t('emptyMonthTitle', { month: formatMonth(month.start) })}
          message={t('emptyMonthMessage')}
        />
      )}
      <MonthBreakdown summary={summary} currency={currency} listsById={listsById} />
      {summary.days.length > 0 && (
        <Text role="heading" variant="title" style={styles.purchasesTitle}>
          {t('purchases')}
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
    <>
      <SectionedList
        header={header}
        sections={summary.days.map((day) => ({ key: day.dayStart, values: day.purchases, day }))}
        getValueKey={(purchase) => purchase.id}
        renderHeading={renderDayHeading}
        renderValue={(purchase) => (
          <PurchaseRow
            purchase={purchase}
            origin={describeOrigin(purchase)}
            onEdit={() => editorSheet.open(purchase)}
            onDelete={() => deleteSheet.open(purchase)}
          />
        )}
      />
      {editorSheet.value && (
        <PurchaseEditorSheet
          purchase={editorSheet.value}
          origin={describeOrigin(editorSheet.value)}
          isOpen={editorSheet.isOpen}
          onClose={editorSheet.close}
        />
      )}
      {deleteSheet.value && (
        <ConfirmSheet
          isOpen={deleteSheet.isOpen}
          onClose={deleteSheet.close}
          onConfirm={() => deletePurchase(deleteSheet.value.id)}
          emoji="🧾"
          title={t('deleteTitle')}
          message={t('deleteMessage', {
            context: deleteSheet.value.sharedListId === null ? undefined : 'shared',
            name: deleteSheet.value.name,
            date: formatDate(deleteSheet.value.completedAt),
          })}
          confirmLabel={t('deleteConfirm')}
          isDestructive
        />
      )}
    </>
  );
}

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
