import { isInPeriod } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/common/useToday.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { BarChart } from './BarChart.js';

/** The weeks of the `report`'s month, or its six months. */
export function SpendingChart({ report, onSelectMonthIndex }) {
  const { t } = useTranslation('spending');
  const today = useToday();
  const { formatMonth, formatShortMonth } = useSpendingDates();
  const { view, months, month, summary, currency } = report;

  if (view === 'months') {
    const bars = months.map(({ start, totalMinor }) => ({
      name: formatMonth(start),
      shortName: formatShortMonth(start),
      totalMinor,
      isHighlighted: start === month.start,
    }));
    return (
      <BarChart
        label={t('byMonth')}
        bars={bars}
        currency={currency}
        onSelect={onSelectMonthIndex}
      />
    );
  }

  const isCurrentMonth = isInPeriod(today, month);
  const bars = summary.weeks.map((week) => {
    const days = [...new Set([week.firstDay, week.lastDay])].join('–');
    return {
      name: t('weekName', { days, month: formatShortMonth(month.start) }),
      shortName: days,
      totalMinor: week.totalMinor,
      isHighlighted: !isCurrentMonth || isInPeriod(today, week),
    };
  });
  return <BarChart label={t('byWeek')} bars={bars} currency={currency} />;
}
