// `dueDate` (YYYY-MM-DD) and `dueTime` (HH:mm) are local calendar values, and compare as strings.

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';

const ADD_BY_UNIT = { day: addDays, week: addWeeks, month: addMonths, year: addYears };

export function formatDueDate(time) {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function formatDueTime(time) {
  return lightFormat(time, 'HH:mm');
}

/**
 * Returns the Date at which the device's clock shows the due time, or the day's start without one.
 * A time that daylight saving skips is an hour later, and one that it repeats is the first.
 */
export function getDueInstant({ dueDate, dueTime }) {
  return parseISO(`${dueDate}T${dueTime ?? '00:00'}`);
}

export function isOverdue({ dueDate, dueTime }, now) {
  const today = formatDueDate(now);
  return dueDate === today ? Boolean(dueTime) && dueTime < formatDueTime(now) : dueDate < today;
}

/** Returns `day` in the month of `date`. A shorter month gives its last day and a `repeatDay`. */
export function getDueOnDay(date, day) {
  const lastDay = getDaysInMonth(date);
  return {
    dueDate: formatDueDate(setDate(date, Math.min(day, lastDay))),
    repeatDay: day > lastDay ? day : null,
  };
}

/** Returns `{ dueDate, repeatDay }` of the first occurrence after both `dueDate` and today. */
export function getNextDue({ dueDate, repeat, repeatDay }, now) {
  const start = parseISO(dueDate);
  const today = formatDueDate(now);
  const isMonthBased = repeat.unit === 'month' || repeat.unit === 'year';
  // A date that the user has moved off the month's last day replaces `repeatDay`.
  const day = Math.max(start.getDate(), isLastDayOfMonth(start) ? (repeatDay ?? 0) : 0);

  for (let count = repeat.interval; ; count += repeat.interval) {
    const date = ADD_BY_UNIT[repeat.unit](start, count);
    const next = getDueOnDay(date, isMonthBased ? day : date.getDate());
    if (next.dueDate > today) {
      return next;
    }
  }
}
