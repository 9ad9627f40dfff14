const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];
const YEAR = String.raw`(?<year>20\d\d|\d\d(?=\D|$|\d\d:))`;
const MONTH_NAME = `(?<monthName>${MONTH_NAMES.join('|')})[a-z]*\\.?`;
const DATE_PATTERNS = [
  String.raw`(?<year>20\d\d)[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<first>\d\d?)(?<separator>[-/.]) ?(?<second>\d\d?)\k<separator> ?${YEAR}`,
  String.raw`(?<day>\d\d?)[-/. ]*${MONTH_NAME}[-/ ]*${YEAR}`,
  String.raw`${MONTH_NAME} ?(?<day>\d\d?)[, ]+${YEAR}`,
].map((source) => new RegExp(String.raw`(?<![\d/]|\d[-.])${source}(?![-/.]\d)`, 'i'));
// The dates of offers and of return periods.
const OTHER_DATE_WORDS = /\b(exp\w*|valid|until|ends?|thru|through|from|by|before|bis|ab|vom)\b/i;

function getMonthAndDay({ month, day, monthName, first, second, separator }, locale) {
  if (monthName) {
    return [MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1, day];
  }
  if (month) {
    return [month, day];
  }
  const { region } = new Intl.Locale(locale).maximize();
  const prefersMonthFirst = separator !== '.' && MONTH_FIRST_REGIONS.includes(region);
  const canBeMonth = (digits) => Number(digits) <= MONTH_NAMES.length;
  const isFirstMonth = !canBeMonth(second) || (prefersMonthFirst && canBeMonth(first));
  return isFirstMonth ? [first, second] : [second, first];
}

/** Returns the purchase date in the `text` of a row as YYYY-MM-DD, or null. */
export function findDate(text, locale = 'en-US') {
  const groups = DATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean)?.groups;
  if (!groups || OTHER_DATE_WORDS.test(text)) {
    return null;
  }
  const [month, day] = getMonthAndDay(groups, locale).map(Number);
  const date = new Date(Date.UTC(2000 + (Number(groups.year) % 100), month - 1, day));
  const isValidDate = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValidDate ? date.toISOString().slice(0, 10) : null;
}
