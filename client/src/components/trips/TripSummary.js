import { formatItemName, isInPeriod } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useCategories } from '../../hooks/categories/useCategories.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useToday } from '../../hooks/common/useToday.js';
import { describeBuyer } from '../../hooks/spending/describeBuyer.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { Badge } from '../common/Badge.js';
import { BrandMark } from '../common/BrandMark.js';
import { DisplayAmount } from '../common/DisplayAmount.js';
import { Text } from '../common/Text.js';
import { PriceChangeBadge } from '../spending/PriceChangeRow.js';
import { AmountLine } from './AmountLine.js';
import { DashedDivider, ReceiptCard } from './ReceiptCard.js';

/** With more aisles than this, the last line sums the remaining ones. */
const MAX_CATEGORY_LINE_COUNT = 4;
const SHOWN_PRICE_CHANGE_COUNT = 2;

/** `summary` is from `useTrip`. `finishResult`, from `finishTrip`, adds how the budget stands. */
export function TripSummary({ summary, finishResult }) {
  const { t } = useTranslation('trips');
  const { trip, list, month, priceChanges, accountId } = summary;
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const { formatMoney } = useFormatters(trip.currency);
  const { formatDate, formatMonth } = useSpendingDates();
  const captionParts = [
    trip.storeName ?? list?.name,
    formatDate(trip.completedAt),
    describeBuyer(trip, { accountId, t }),
  ];
  const hasAmount = trip.hasTotal || trip.totalMinor > 0;
  const hasBudget =
    Boolean(finishResult) && list?.currency === trip.currency && list.budgetMinor !== null;
  const monthKey = isInPeriod(today, month) ? 'summary.monthSoFar' : 'summary.monthTotal';

  return (
    <ReceiptCard>
      <View accessible style={styles.heading}>
        {!isTextLarge && <BrandMark size={72} />}
        <Text variant="caption" color="textSecondary" isCentered style={styles.caption}>
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
        <DisplayAmount
          amount={hasAmount ? formatMoney(trip.totalMinor) : t('summary.noTotal')}
          isCentered
        />
        {hasBudget && hasAmount && (
          <BudgetBadge list={list} trip={trip} finishResult={finishResult} />
        )}
      </View>
      <DashedDivider />
      <Breakdown summary={summary} />
      <DashedDivider />
      {priceChanges.slice(0, SHOWN_PRICE_CHANGE_COUNT).map(({ purchase, percent }) => (
        <AmountLine
          key={purchase.id}
          label={t(percent > 0 ? 'summary.priceUp' : 'summary.priceDown', {
            name: formatItemName(purchase.name),
          })}
          trailing={<PriceChangeBadge percent={percent} />}
        />
      ))}
      <AmountLine
        label={t(monthKey, { month: formatMonth(month.start) })}
        amount={formatMoney(month.totalMinor)}
      />
    </ReceiptCard>
  );
}

function BudgetBadge({ list, trip, finishResult }) {
  const { t } = useTranslation('trips');
  const { formatMoney } = useFormatters(list.currency);
  // The cleared rows cannot be summed again, and another device may have changed the total since.
  const spentMinor = finishResult.spentMinor + trip.totalMinor - finishResult.trip.totalMinor;
  const remainingMinor = list.budgetMinor - spentMinor;
  const amount = formatMoney(Math.abs(remainingMinor));
  if (remainingMinor < 0) {
    const label = t('summary.overBudget', { amount });
    return <Badge label={label} color="error" background="errorContainer" />;
  }
  const key = finishResult.clearedItems.length > 0 ? 'summary.underBudget' : 'summary.budgetLeft';
  const label = t(remainingMinor === 0 ? 'summary.onBudget' : key, { amount });
  return <Badge label={label} color="primary" background="primaryContainer" />;
}

/** The lines that add up to the trip's total. */
function Breakdown({ summary: { trip, categoryTotals } }) {
  const { t } = useTranslation('trips');
  const { getCategory } = useCategories();
  const { formatMoney } = useFormatters(trip.currency);
  if (categoryTotals.length === 0) {
    const lines = t('lines', { count: trip.purchases.length });
    return <AmountLine label={t('linesAllUnpriced', { lines })} color="textSecondary" />;
  }

  const shownCount =
    categoryTotals.length > MAX_CATEGORY_LINE_COUNT
      ? MAX_CATEGORY_LINE_COUNT - 1
      : MAX_CATEGORY_LINE_COUNT;
  const otherTotals = categoryTotals.slice(shownCount);
  const taxMinor = trip.addedTaxMinor ?? 0;
  const discountMinor = trip.orderDiscountMinor ?? 0;
  const secondaryLines = [
    {
      label: t('summary.moreAisles', { count: otherTotals.length }),
      amountMinor: otherTotals.reduce((sum, { totalMinor }) => sum + totalMinor, 0),
    },
    { label: t('summary.tax'), amountMinor: taxMinor },
    { label: t('summary.discount'), amountMinor: -discountMinor },
    {
      label: t(trip.receiptFingerprint ? 'receipts:remainder' : 'difference'),
      amountMinor: trip.differenceMinor - taxMinor + discountMinor,
    },
  ].filter(({ amountMinor }) => amountMinor !== 0);

  return (
    <>
      {categoryTotals.slice(0, shownCount).map(({ id, totalMinor, purchase }) => {
        const { icon, label } = getCategory(purchase);
        return <AmountLine key={id} emoji={icon} label={label} amount={formatMoney(totalMinor)} />;
      })}
      {secondaryLines.map(({ label, amountMinor }) => (
        <AmountLine
          key={label}
          label={label}
          amount={formatMoney(amountMinor)}
          color="textSecondary"
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
  caption: { marginTop: SPACING.xs },
});
