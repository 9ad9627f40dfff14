/**
 * Returns `{ start, end }` of the local calendar day of `time`. `end` is exclusive. Where clocks go
 * back at midnight the last hour repeats, and date-fns's `endOfDay` leaves that repetition out.
 */
export function getDayRange(time) {
  const date = new Date(time);
  const createDayStart = (day) => new Date(date.getFullYear(), date.getMonth(), day).getTime();
  return { start: createDayStart(date.getDate()), end: createDayStart(date.getDate() + 1) };
}
