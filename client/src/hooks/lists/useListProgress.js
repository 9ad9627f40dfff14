import { calculateTotals } from '@tallybag/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PRICED_LIST_TYPES } from '../../constants/listTypes.js';
import { useFormatters } from '../common/useFormatters.js';
import { useBudgetStatus } from './useBudgetStatus.js';

/** A travel or tasks list shows money only once it has a budget or a price. */
export function isListPriced(list, items) {
  return (
    PRICED_LIST_TYPES.includes(list.type) ||
    list.budgetMinor !== null ||
    items.some((item) => item.unitPriceMinor !== null)
  );
}

function getFraction(part, whole) {
  return whole === 0 ? Math.sign(part) : part / whole;
}

/**
 * Returns the values of a list's header. The main figure is Spent, or the progress on a travel or
 * tasks list. `plan` describes Planned, and is null on a list that shows no money.
 */
export function useListProgress(list, items) {
  const { t } = useTranslation('lists');
  const { formatMoney, formatShortMoney } = useFormatters(list.currency);
  const { spentMinor, totalMinor, unpricedCount } = useMemo(() => calculateTotals(items), [items]);
  const budget = useBudgetStatus({ ...list, spentMinor });
  const status = budget?.status ?? 'normal';
  const checkedCount = items.filter((item) => item.checked).length;
  const progressSuffix = t(`budget.progress.${list.type}`, { count: items.length });

  const scaleMinor = list.budgetMinor ?? totalMinor;
  const isPlanOver = totalMinor > scaleMinor;
  const plan = {
    isOver: isPlanOver,
    label: t(isPlanOver ? 'budget.plannedOver' : 'budget.planned', {
      amount: formatMoney(totalMinor),
      excess: formatMoney(totalMinor - scaleMinor),
    }),
    unpricedLabel: unpricedCount > 0 ? t('budget.unpriced', { count: unpricedCount }) : null,
  };

  if (!PRICED_LIST_TYPES.includes(list.type)) {
    const isPriced = isListPriced(list, items);
    const spentLabel = t('budget.spentAmount', { amount: formatMoney(spentMinor) });
    return {
      value: String(checkedCount),
      suffix: progressSuffix,
      statusLabel: isPriced ? [spentLabel, budget?.label].filter(Boolean).join(' · ') : null,
      status,
      fraction: getFraction(checkedCount, items.length),
      plannedFraction: 0,
      plan: isPriced ? plan : null,
    };
  }
  // A warning's label is longer, and a shorter suffix keeps both on one line.
  const budgetSuffix = t(status === 'normal' ? 'budget.spentOf' : 'budget.of', {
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
