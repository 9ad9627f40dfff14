import { summarizeMonth } from '@tallybag/common';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePurchase } from '../../database/spending/purchases.js';
import { getSpending } from '../../database/spending/spending.js';
import { updatePurchase } from '../../database/spending/updatePurchase.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useTabQuery } from '../common/useTabQuery.js';
import { useToday } from '../common/useToday.js';
import { useUndoToast } from '../common/useUndoToast.js';

/** Returns the result of `getSpending`, or undefined while loading. */
export function useSpending() {
  return useTabQuery({
    name: 'spending',
    tables: ['purchases', 'lists', 'categories'],
    read: getSpending,
  });
}

/** Holds the selected currency and month of `currencies`, and returns that month's summary. */
export function useSpendingMonth(currencies) {
  const today = useToday();
  const [selectedCurrency, selectCurrency] = useState(null);
  // Null follows the current month when the date changes.
  const [selectedMonthStart, setSelectedMonthStart] = useState(null);
  const { currency, months, purchases, earlierPurchases } =
    currencies.find((entry) => entry.currency === selectedCurrency) ?? currencies[0];
  const currentMonth = months.at(-1);
  const month = months.find(({ start }) => start === selectedMonthStart) ?? currentMonth;
  const summary = useMemo(
    () => summarizeMonth({ purchases, earlierPurchases, month, now: today }),
    [earlierPurchases, month, purchases, today],
  );

  function selectMonth({ start }) {
    setSelectedMonthStart(start === currentMonth.start ? null : start);
  }

  return { currency, months, month, summary, selectCurrency, selectMonth };
}

export function useUpdatePurchase() {
  return useDatabaseMutation((database, { purchaseId, changes }) =>
    updatePurchase(database, purchaseId, changes),
  );
}

/** Returns a function that deletes a purchase by its id and offers Undo. */
export function usePurchaseDeletion() {
  const { t } = useTranslation('spending');
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(deletePurchase, {
    onSuccess: ({ undoToken }) => showUndoToast(t('deleted'), undoToken, { isDeletion: true }),
  }).mutate;
}
