import { getMonthRange, listSpendingMonths, summarizeMonth } from '@tallybag/common';
import { useMemo, useState } from 'react';
import { getSpending } from '../../database/spending/spending.js';
import { useTabQuery } from '../common/useTabQuery.js';
import { useToday } from '../common/useToday.js';

/** The number of months that each view's chart covers, and by which its arrows move. */
const VIEW_MONTH_COUNTS = { weeks: 1, months: 6 };

/** `pageOffset` is the last month to read, counted from the current one: 0 or less. */
function useSpendingQuery({ view, pageOffset, isOwnOnly }) {
  return useTabQuery({
    name: ['spending', view, pageOffset, isOwnOnly],
    tables: ['purchases', 'trips', 'lists', 'categories'],
    async read(database, { now: today }) {
      const now = getMonthRange(today, pageOffset).start;
      // The first month of the chart is compared with the one before it.
      const monthCount = VIEW_MONTH_COUNTS[view] + 1;
      const spending = await getSpending(database, { now, monthCount, isOwnOnly });
      return { ...spending, view, pageOffset, periods: listSpendingMonths(now, monthCount) };
    },
  });
}

function createEmptyEntry(currency, periods) {
  const months = periods.map((period) => ({ ...period, totalMinor: 0, unpricedCount: 0 }));
  return { currency, months, purchases: [], trips: [] };
}

/** Returns the selected month in the selected currency, or else in the most used one. */
function createReport(spending, { selectedCurrency, monthOffset, today }) {
  const { currencies, periods, firstPurchase } = spending;
  const currency = selectedCurrency ?? currencies[0]?.currency ?? firstPurchase.currency;
  const entry =
    currencies.find((candidate) => candidate.currency === currency) ??
    createEmptyEntry(currency, periods);
  const months = entry.months.slice(1);
  const { start } = getMonthRange(today, monthOffset);
  // Until the selected month has been read, `spending` is still the previous result.
  const month = months.find((candidate) => candidate.start === start) ?? months.at(-1);
  return {
    view: spending.view,
    currency,
    currencyCodes: [...new Set([...currencies.map((other) => other.currency), currency])].sort(),
    months,
    month,
    summary: summarizeMonth({ ...entry, month, now: today }),
    hasEarlierMonths: firstPurchase.completedAt < months[0].start,
    hasLaterMonths: spending.pageOffset < 0,
    listsById: spending.listsById,
    accountId: spending.accountId,
  };
}

/**
 * Holds what Spending shows. `report` is undefined while loading, and null without any history.
 * `isOutdated` is as from `useTabQuery`.
 */
export function useSpending() {
  const today = useToday();
  const [view, selectView] = useState('weeks');
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedCurrency, selectCurrency] = useState(null);
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  const pageLength = VIEW_MONTH_COUNTS[view];
  const pageOffset = monthOffset - (monthOffset % pageLength);
  const { data: spending, isOutdated } = useSpendingQuery({ view, pageOffset, isOwnOnly });
  const report = useMemo(
    () =>
      spending?.firstPurchase && createReport(spending, { selectedCurrency, monthOffset, today }),
    [monthOffset, selectedCurrency, spending, today],
  );

  const actions = useMemo(
    () => ({
      selectView,
      selectCurrency,
      selectMonthIndex: (index) => setMonthOffset(pageOffset - (pageLength - 1 - index)),
      showEarlierMonths: () => setMonthOffset(pageOffset - pageLength),
      showLaterMonths: () => setMonthOffset(Math.min(0, pageOffset + pageLength)),
    }),
    [pageLength, pageOffset],
  );

  return {
    report,
    isOutdated,
    isOwnOnly,
    hasBuyerChoice: isOwnOnly || Boolean(spending?.hasOtherBuyers),
    setIsOwnOnly,
    actions,
  };
}
