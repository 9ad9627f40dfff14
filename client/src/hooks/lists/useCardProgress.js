import { getListTraits } from '@tallybag/common/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters.js';
import { getPlanStatus } from './getPlanStatus.js';
import { useBudgetStatus } from './useBudgetStatus.js';

const BAR_COLORS = { normal: 'primaryFill', warning: 'warningFill', exceeded: 'error' };

/**
 * Returns the `bar`, props of a `ProgressBar`, and the `money` of the Home card for the summary
 * `list`. Either may be null. Without a budget or a price, the bar shows the checked items.
 */
export function useCardProgress(list) {
  const { t } = useTranslation('lists');
  const { formatMoney } = useFormatters(list.currency);
  const budget = useBudgetStatus(list);
  const { spentMinor, totalMinor, budgetMinor, itemCount, openCount } = list;

  if (!budget && totalMinor <= 0) {
    const color = getListTraits(list.type).tracksSpending ? 'primaryFill' : 'ai';
    const bar = itemCount > 0 ? { fraction: 1 - openCount / itemCount, color } : null;
    return { bar, money: null };
  }

  const { scaleMinor, isPlanOver, showsExcess } = getPlanStatus(list);
  const status = budget?.status ?? 'normal';
  return {
    bar: {
      fraction: budget?.fraction ?? spentMinor / totalMinor,
      color: BAR_COLORS[status],
      paleFraction: totalMinor / Math.max(scaleMinor, 1),
      paleColor: isPlanOver ? 'plannedOverFill' : 'plannedFill',
    },
    money: {
      spent: formatMoney(spentMinor),
      suffix: budget ? t('budget.of', { amount: formatMoney(budgetMinor) }) : t('budget.spent'),
      status,
      statusLabel: budget?.label,
      isPlanOver,
      planLabel: t(showsExcess ? 'card.plannedOver' : 'budget.planned', {
        amount: formatMoney(totalMinor),
        excess: formatMoney(totalMinor - scaleMinor),
      }),
    },
  };
}
