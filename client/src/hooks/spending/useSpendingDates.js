import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { useTranslation } from 'react-i18next';
import { useToday } from '../common/useToday.js';
import { formatLocalDate } from './formatLocalDate.js';

const MONTHS_WITHOUT_YEAR_COUNT = 6;

/** Returns the date formatters of Spending. Month and day names are in the app's language. */
export function useSpendingDates() {
  const { t, i18n } = useTranslation('spending');
  const today = useToday();
  const relativeDayLabels = [t('today'), t('yesterday')];
  const formatTime = (time, options) => formatLocalDate(time, i18n.language, options);
  const formatDate = (time) => formatTime(time, { weekday: 'long', month: 'long', day: 'numeric' });
  const formatShortDate = (time) => formatTime(time, { month: 'long', day: 'numeric' });
  const findRelativeDay = (time) => relativeDayLabels[differenceInCalendarDays(today, time)];

  /** Adds the year where the name alone could be taken for a more recent month. */
  function formatMonth(time) {
    const isRecent = differenceInCalendarMonths(today, time) < MONTHS_WITHOUT_YEAR_COUNT;
    return formatTime(time, { month: 'long', year: isRecent ? undefined : 'numeric' });
  }

  return {
    formatMonth,
    formatShortMonth: (time) => formatTime(time, { month: 'short' }),
    formatDate,
    formatShortDate,
    formatDateWithYear: (time) =>
      formatTime(time, { year: 'numeric', month: 'long', day: 'numeric' }),
    formatDay: (time) => findRelativeDay(time) ?? formatDate(time),
    formatShortDay: (time) => findRelativeDay(time) ?? formatShortDate(time),
  };
}
