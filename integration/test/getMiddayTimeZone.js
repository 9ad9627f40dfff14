/**
 * Returns a time zone in which it is now between 12:00 and 13:00. Tests that share the real clock
 * with PostgreSQL run in it, so that none crosses midnight or the end of a month.
 */
export function getMiddayTimeZone() {
  // The sign in these names is positive west of Greenwich.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
