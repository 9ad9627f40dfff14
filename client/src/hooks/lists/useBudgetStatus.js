import { getBudgetStatus } from '@tallybag/common/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters.js';

/** Returns the budget's `status`, the `fraction` spent and a status `label`, or null without one. */
export function useBudgetStatus({ spentMinor, budgetMinor, currency }) {
  const { t } = useTranslation('lists');
  const { formatMoney } = useFormatters(currency);
  if (budgetMinor === null) {
    return null;
  }

  const status = getBudgetStatus({ spentMinor, budgetMinor });
  const remainingMinor = budgetMinor - spentMinor;
  const amount = formatMoney(Math.abs(remainingMinor));
  const labelKeys = {
    normal: 'budget.left',
    warning: remainingMinor === 0 ? 'budget.left' : 'budget.onlyLeft',
    exceeded: 'budget.over',
  };
  return {
    status,
    label: t(labelKeys[status], { amount }),
    fraction: remainingMinor <= 0 ? 1 : spentMinor / budgetMinor,
  };
}
