import { getDueInstant, isOverdue } from '@tallybag/common';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateLocale } from '../common/useDateLocale.js';
import { useMinute } from '../common/useToday.js';

const DAYS_PER_WEEK = 7;
const KEYS_BY_DAY_OFFSET = { '-1': 'due.yesterday', 0: 'due.today', 1: 'due.tomorrow' };

function createDueLabels({ t, locale, now }) {
  // A due date belongs to no time zone, so it is read and written in UTC.
  const formatDate = (dueDate, options) =>
    new Date(`${dueDate}T00:00Z`).toLocaleDateString(locale, { ...options, timeZone: 'UTC' });

  const formatTime = (dueTime) =>
    new Date(`1970-01-01T${dueTime}Z`).toLocaleTimeString(locale, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: 'UTC',
    });

  const getDayOffset = (dueDate) => differenceInCalendarDays(getDueInstant({ dueDate }), now);

  function formatDay(dueDate) {
    const dayOffset = getDayOffset(dueDate);
    if (dayOffset in KEYS_BY_DAY_OFFSET) {
      return t(KEYS_BY_DAY_OFFSET[dayOffset]);
    }
    if (dayOffset > 0 && dayOffset < DAYS_PER_WEEK) {
      return formatDate(dueDate, { weekday: 'long' });
    }
    const year = isSameYear(getDueInstant({ dueDate }), now) ? undefined : 'numeric';
    return formatDate(dueDate, { weekday: 'short', day: 'numeric', month: 'short', year });
  }

  function formatRepeat({ dueDate, repeat }) {
    const weekday = formatDate(dueDate, { weekday: 'long' });
    return t(`repeat.${repeat.unit}`, { count: repeat.interval, weekday });
  }

  const isItemOverdue = (item) => Boolean(item.dueDate) && !item.checked && isOverdue(item, now);

  /** Returns "Friday, 7:00 PM · every Friday", or '' without a date. A heading can imply today. */
  function describeDue(item, { isTodayImplied = false } = {}) {
    if (!item.dueDate) {
      return '';
    }
    const isDayOmitted = isTodayImplied && !item.checked && getDayOffset(item.dueDate) === 0;
    const day = !isDayOmitted && formatDay(item.dueDate);
    const time = item.dueTime && formatTime(item.dueTime);
    const parts = [
      isItemOverdue(item) && t('due.overdue'),
      day && time ? t('due.dayAndTime', { day, time }) : day || time,
      item.repeat && formatRepeat(item),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  return { describeDue, formatDay, formatRepeat, formatTime, isItemOverdue };
}

/** Returns the functions that word a due date, as of the current minute. */
export function useDueLabels() {
  const { t } = useTranslation('tasks');
  const locale = useDateLocale();
  const now = useMinute();
  return useMemo(() => createDueLabels({ t, locale, now }), [locale, now, t]);
}
