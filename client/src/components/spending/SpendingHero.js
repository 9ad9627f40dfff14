import { isInPeriod } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useMonthlyBudget } from '../../hooks/spending/useMonthlyBudget.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { Chip } from '../common/controls/Chip.js';
import { RowIconButton } from '../common/controls/RowIconButton.js';
import { Touchable } from '../common/controls/Touchable.js';
import { DisplayAmount } from '../common/DisplayAmount.js';
import { Icon } from '../common/Icon.js';
import { HeroCard } from '../common/layout/Card.js';
import { Text } from '../common/Text.js';
import { MonthlyBudgetSheet } from './MonthlyBudgetSheet.js';
import { SpendingChart } from './SpendingChart.js';

/** `report` and `actions` are from `useSpending`. */
export function SpendingHero({ report, actions }) {
  const { t } = useTranslation('spending');
  const { month, currency, summary } = report;
  const { formatMoney, formatShortMoney } = useFormatters(currency);
  const budgetMinor = useMonthlyBudget(currency);
  const budgetSheet = useSheet();
  const hasBudget = budgetMinor !== null;
  const budgetText = hasBudget
    ? t('budget.of', { amount: formatShortMoney(budgetMinor) })
    : t('budget.set');

  return (
    <HeroCard style={styles.card}>
      <PeriodControls report={report} actions={actions} />
      <View>
        <View style={styles.total}>
          <DisplayAmount amount={formatMoney(month.totalMinor)} color="onHero" />
          <Touchable
            aria-label={hasBudget ? t('budget.editLabel', { budget: budgetText }) : budgetText}
            hitSlop={SPACING.xs}
            onPress={() => budgetSheet.open()}
            style={styles.budget}
          >
            <Caption style={styles.budgetText}>{budgetText}</Caption>
            <Icon name="create-outline" size={16} color="onHeroSecondary" />
          </Touchable>
        </View>
        {hasBudget && month.totalMinor > budgetMinor && (
          <Text variant="label" color="heroWarningFill">
            {t('budget.over', { amount: formatMoney(month.totalMinor - budgetMinor) })}
          </Text>
        )}
        {summary.comparison.totalMinor > 0 && <Comparison report={report} />}
        {month.unpricedCount > 0 && (
          <Caption>{t('lists:budget.unpriced', { count: month.unpricedCount })}</Caption>
        )}
      </View>
      <SpendingChart report={report} onSelectMonthIndex={actions.selectMonthIndex} />
      <MonthlyBudgetSheet
        currency={currency}
        budgetMinor={budgetMinor}
        isOpen={budgetSheet.isOpen}
        onClose={budgetSheet.close}
      />
    </HeroCard>
  );
}

function PeriodControls({ report: { view, month, hasEarlierMonths, hasLaterMonths }, actions }) {
  const { t } = useTranslation('spending');
  const { formatMonth } = useSpendingDates();
  const otherView = view === 'weeks' ? 'months' : 'weeks';
  return (
    <View style={styles.controls}>
      <View style={styles.month}>
        <ArrowButton
          icon="chevron-back"
          label={t(`earlier.${view}`)}
          isDisabled={!hasEarlierMonths}
          onPress={actions.showEarlierMonths}
        />
        <Text role="heading" variant="label" color="onHero" style={styles.monthName}>
          {formatMonth(month.start)}
        </Text>
        <ArrowButton
          icon="chevron-forward"
          label={t(`later.${view}`)}
          isDisabled={!hasLaterMonths}
          onPress={actions.showLaterMonths}
        />
      </View>
      <Chip
        label={t(`views.${otherView}`)}
        color="onHero"
        background="heroControl"
        onPress={() => actions.selectView(otherView)}
      />
    </View>
  );
}

function ArrowButton({ isDisabled, ...props }) {
  const color = isDisabled ? 'heroPlannedFill' : 'onHero';
  return <RowIconButton color={color} iconSize={18} disabled={isDisabled} {...props} />;
}

function getComparisonKey(differenceMinor) {
  if (differenceMinor === 0) {
    return 'same';
  }
  return differenceMinor > 0 ? 'more' : 'less';
}

function Comparison({ report: { month, currency, summary } }) {
  const { t } = useTranslation('spending');
  const today = useToday();
  const { formatMoney } = useFormatters(currency);
  const { formatMonth, formatShortDate } = useSpendingDates();
  const { comparison } = summary;
  const differenceMinor = month.totalMinor - comparison.totalMinor;
  const period = isInPeriod(today, month)
    ? t('byDate', { date: formatShortDate(comparison.end - 1) })
    : formatMonth(comparison.start);
  const amount = formatMoney(Math.abs(differenceMinor));
  return <Caption>{t(getComparisonKey(differenceMinor), { amount, period })}</Caption>;
}

function Caption(props) {
  return <Text variant="caption" color="onHeroSecondary" {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.sm,
  },
  month: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.lg },
  monthName: { flexShrink: 1, marginHorizontal: -SPACING.sm, pointerEvents: 'none' },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  budget: {
    minHeight: 40,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 10,
  },
  budgetText: { flexShrink: 1 },
});
