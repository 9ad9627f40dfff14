import { calculateTotals } from '@tallybag/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PRICED_LIST_TYPES } from '../../constants/listTypes.js';
import { useBudgetStatus } from './useBudgetStatus.js';
import { useFormatters } from '../common/useFormatters.js';

/** A travel or tasks list shows money only once it has a budget or a price. */
export function isListPriced(list, items) {
  return (
    PRICED_LIST_TYPES.includes(list.type) ||
    list.budgetMinor !== null ||
    items.some((item) => item.unitPriceMinor !== null)
  );
}

/** Returns the values of a list's header: its spending, or its progress when it is unpriced. */
export function useListProgress(list, items) {
  const { t } = useTranslation('lists');
  const { formatMoney } = useFormatters(list.currency);
  const { spentMinor, totalMinor, unpricedCount } = useMemo(() => calculateTotals(items), [items]);
  const budget = useBudgetStatus({ ...list, spentMinor });
  const checkedCount = items.filter((item) => item.checked).length;
  const progressSuffix = t(`budget.progress.${list.type}`, { count: items.length });

  const summary = {
    status: 'normal',
    fraction: items.length === 0 ? 0 : checkedCount / items.length,
    unpricedLabel: unpricedCount > 0 ? t('budget.unpriced', { count: unpricedCount }) : null,
  };

  if (!isListPriced(list, items)) {
    return {
      ...summary,
      caption: null,
      value: String(checkedCount),
      suffix: progressSuffix,
      statusLabel: t('budget.spentAmount', { amount: formatMoney(spentMinor) }),
    };
  }
  const spending = { ...summary, caption: t('budget.spent'), value: formatMoney(spentMinor) };
  if (!budget) {
    return {
      ...spending,
      suffix: null,
      statusLabel: t('budget.allItems', { amount: formatMoney(totalMinor) }),
    };
  }
  return {
    ...spending,
    suffix: t('budget.of', { amount: formatMoney(list.budgetMinor) }),
    status: budget.status,
    fraction: budget.fraction,
    statusLabel: budget.label,
  };
}
