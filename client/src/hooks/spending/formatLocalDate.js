/**
 * Formats the calendar day that `Date` gives for `time`. After a change of time zone, Hermes keeps
 * the previous offset in `Date` while Intl uses the new one, so Intl receives the day in UTC.
 */
export function formatLocalDate(time, language, options) {
  const date = new Date(time);
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toLocaleDateString(language, { ...options, timeZone: 'UTC' });
}
