import { calculateListTotals, getListTraits, showsMoney } from '@tallybag/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters.js';
import { getPlanStatus } from './getPlanStatus.js';
import { useBudgetStatus } from './useBudgetStatus.js';

function getFraction(part, whole) {
  return whole === 0 ? Math.sign(part) : part / whole;
}

/**
 * Returns the values of a list's header. The main figure is Spent, or the progress on a travel or
 * tasks list. `plan` describes Planned, and is null on a list that shows no money.
 * With `isNarrow` the suffix is always the short one.
 */
export function useListProgress(list, items, { isNarrow }) {
  const { t } = useTranslation('lists');
  const { formatMoney, formatShortMoney } = useFormatters(list.currency);
  const { spentMinor, totalMinor, unpricedCount } = useMemo(
    () => calculateListTotals(list, items),
    [items, list],
  );
  const budget = useBudgetStatus({ ...list, spentMinor });
  const status = budget?.status ?? 'normal';
  const checkedCount = items.filter((item) => item.checked).length;
  const progressSuffix = t(`budget.progress.${list.type}`, { count: items.length });

  const { scaleMinor, isPlanOver, showsExcess } = getPlanStatus({
    ...list,
    spentMinor,
    totalMinor,
  });
  const plan = {
    isOver: isPlanOver,
    label: t(showsExcess ? 'budget.plannedOver' : 'budget.planned', {
      amount: formatMoney(totalMinor),
      excess: formatMoney(totalMinor - scaleMinor),
    }),
    unpricedLabel: unpricedCount > 0 ? t('budget.unpriced', { count: unpricedCount }) : null,
  };

  if (!getListTraits(list.type).tracksSpending) {
    const isPriced = showsMoney(list, items);
    const spentLabel = t('budget.spentAmount', { amount: formatMoney(spentMinor) });
    return {
      value: String(checkedCount),
      suffix: progressSuffix,
      statusLabel: isPriced ? [spentLabel, budget?.label].filter(Boolean).join(' · ') : null,
      status,
      fraction: getFraction(checkedCount, items.length),
      plannedFraction: 0,
      // Most of what is packed or done is not bought, so a missing price is no omission.
      plan: isPriced ? { ...plan, unpricedLabel: null } : null,
    };
  }
  // A warning's label is longer, and a shorter suffix keeps both on one line.
  const budgetSuffix = t(status === 'normal' && !isNarrow ? 'budget.spentOf' : 'budget.of', {
    amount: formatShortMoney(scaleMinor),
  });
  return {
    value: formatMoney(spentMinor),
    suffix: budget ? budgetSuffix : t('budget.spent'),
    statusLabel: budget?.label ?? `${checkedCount} ${progressSuffix}`,
    status,
    fraction: getFraction(spentMinor, scaleMinor),
    plannedFraction: getFraction(totalMinor, scaleMinor),
    plan,
  };
}
