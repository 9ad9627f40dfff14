import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { useToday } from '../common/useToday.js';
import { formatLocalDate } from './formatLocalDate.js';

/** Returns the date formatters of Spending. Month and day names are in the app's language. */
export function useSpendingDates() {
  const { t, i18n } = useTranslation('spending');
  const today = useToday();
  const relativeDayLabels = [t('today'), t('yesterday')];
  const formatTime = (time, options) => formatLocalDate(time, i18n.language, options);
  const formatDate = (time) => formatTime(time, { weekday: 'long', month: 'long', day: 'numeric' });
  return {
    formatMonth: (time) => formatTime(time, { month: 'long' }),
    formatShortMonth: (time) => formatTime(time, { month: 'short' }),
    formatDate,
    formatDay: (time) =>
      relativeDayLabels[differenceInCalendarDays(today, time)] ?? formatDate(time),
  };
}
