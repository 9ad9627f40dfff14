// A period is `{ start, end }` in local time. `end` is exclusive.

import { getDayRange } from './getDayRange.js';

const WEEK_LENGTH_DAYS = 7;
const MONDAY = 1;

/** Returns the month that is `offset` months after the one of `time`. */
export function getMonthRange(time, offset = 0) {
  const date = new Date(time);
  const createMonthStart = (month) => new Date(date.getFullYear(), month, 1).getTime();
  const month = date.getMonth() + offset;
  return { start: createMonthStart(month), end: createMonthStart(month + 1) };
}

/** Returns the `monthCount` months up to the one of `now`, oldest first. */
export function listSpendingMonths(now, monthCount = 6) {
  return Array.from({ length: monthCount }, (_, index) =>
    getMonthRange(now, index + 1 - monthCount),
  );
}

/** Returns the weeks, from Monday, that divide `month`. Each has its `firstDay` and `lastDay`. */
export function listWeeks(month) {
  const date = new Date(month.start);
  const dayCount = new Date(month.end - 1).getDate();
  const createDayStart = (day) => new Date(date.getFullYear(), date.getMonth(), day).getTime();
  const daysSinceMonday = (date.getDay() - MONDAY + WEEK_LENGTH_DAYS) % WEEK_LENGTH_DAYS;
  const weeks = [];
  for (let monday = 1 - daysSinceMonday; monday <= dayCount; monday += WEEK_LENGTH_DAYS) {
    const firstDay = Math.max(monday, 1);
    const lastDay = Math.min(monday + WEEK_LENGTH_DAYS - 1, dayCount);
    weeks.push({
      firstDay,
      lastDay,
      start: createDayStart(firstDay),
      end: createDayStart(lastDay + 1),
    });
  }
  return weeks;
}

/** Returns the month before `month`: while `month` is current, only up to the day of `now`. */
export function getComparisonPeriod(month, now) {
  const previousMonth = getMonthRange(month.start, -1);
  if (now >= month.end) {
    return previousMonth;
  }
  const sameDay = new Date(previousMonth.start).setDate(new Date(now).getDate());
  return { ...previousMonth, end: Math.min(getDayRange(sameDay).end, previousMonth.end) };
}

export function isInPeriod(time, { start, end }) {
  return time >= start && time < end;
}
