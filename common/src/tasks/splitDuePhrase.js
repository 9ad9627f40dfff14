import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { containsLetterOrEmoji } from '../itemText/matchWords.js';
import { LIMITS } from '../limits.js';
import { getListTraits } from '../listTraits.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { dueDateSchema } from '../records/fieldSchemas.js';
import { formatDueDate, formatDueTime, getDueOnDay, isOverdue } from './dueDates.js';
import { findDateMatches } from './findDateMatches.js';
import { rewriteTime, rewriteWeekOffset } from './rewritePhrases.js';
import { splitRepeat, WEEKDAY } from './splitRepeat.js';

const DAYS_PER_WEEK = 7;
const HOURS_PER_HALF_DAY = 12;
/** "At 5" is in the afternoon, and "at 8" in the morning. */
const LAST_IMPLIED_PM_HOUR = 7;
const TIMES_BY_DAY_PART = {
  morning: '09:00',
  afternoon: '14:00',
  evening: '18:00',
  night: '20:00',
};
const DAY_PART = /\b(?:morning|afternoon|evening|night)\b/i;

const DAY_OF_MONTH =
  /\b(?:due )?(?:on|by) the ([12]?\d|3[01])(?:st|nd|rd|th)(?: of the month)?(?=[.!]?$|,| at | \d)/i;
/** A task has one rule, so "every Monday and Thursday" stays text. */
const SEVERAL_WEEKDAYS = new RegExp(
  String.raw`\b${WEEKDAY}s?(?:,| and| or| &) ${WEEKDAY}s?\b`,
  'i',
);

function readTime({ start, text }) {
  if (!start.isCertain('hour')) {
    return TIMES_BY_DAY_PART[DAY_PART.exec(text)?.[0].toLowerCase()];
  }
  const hour = start.get('hour');
  const isMorningStated = start.isCertain('meridiem') || /(?:^| )0\d:|morning|\d ?am/i.test(text);
  const isImpliedPm = !isMorningStated && hour >= 1 && hour <= LAST_IMPLIED_PM_HOUR;
  const fullHour = isImpliedPm ? hour + HOURS_PER_HALF_DAY : hour;
  return formatDueTime(new Date(2000, 0, 1, fullHour, start.get('minute')));
}

/** Returns `date` as a due date, or the one `dayCount` days later if `dueTime` has passed on it. */
function getFutureDue(date, dayCount, { dueTime, now }) {
  const isPast = isOverdue({ dueDate: formatDueDate(date), dueTime }, now);
  return { dueDate: formatDueDate(isPast ? addDays(date, dayCount) : date) };
}

function readDate({ start }, context) {
  const date = new Date(start.get('year'), start.get('month') - 1, start.get('day'));
  const isWeekdayOnly = start.isCertain('weekday') && !start.isCertain('day');
  return getFutureDue(date, isWeekdayOnly ? DAYS_PER_WEEK : 0, context);
}

/** Only a repeating task settles for the last day of a month that lacks `day`. */
function findDayOfMonth(day, { dueTime, repeat, now }) {
  for (let monthCount = 0; ; monthCount += 1) {
    const month = addMonths(now, monthCount);
    const due = getDueOnDay(month, day);
    const isInMonth = repeat || day <= getDaysInMonth(month);
    if (isInMonth && !isOverdue({ ...due, dueTime }, now)) {
      return due;
    }
  }
}

function removeMatches(text, matches) {
  const removedMatches = matches.filter((match) => !match.isKeptInName).reverse();
  const rest = removedMatches.reduce(
    (remaining, { startIndex, endIndex }) =>
      `${remaining.slice(0, startIndex)} ${remaining.slice(endIndex)}`,
    text,
  );
  return normalizeWhitespace(rest.replace(/\(\s*\)/, ''))
    .replace(/ \.$| (?=[,;.!?](?: |$))/g, '')
    .replace(/^[,;:–—-]+ | ?[,;:–—-]+[.!]?$/g, '');
}

/**
 * Reads when `text` is due: "Bins every Tuesday 7pm". Returns null, or `{ text, due }` with the
 * remaining text and `{ dueDate, dueTime?, repeat?, repeatDay? }`. `now` is a Date or epoch
 * milliseconds, and `locale` decides whether 3/5 is in March or in May. A final 3/4 is a fraction
 * if `listType` has amounts.
 */
export function splitDuePhrase(text, { listType, locale, now = Date.now() } = {}) {
  if (text.length > LIMITS.noteLength || SEVERAL_WEEKDAYS.test(text)) {
    return null;
  }
  const digitText = rewriteTime(text);
  const repeated = splitRepeat(digitText);
  const repeat = repeated?.repeat;
  const dateText = normalizeWhitespace(repeated?.text ?? rewriteWeekOffset(digitText));
  const day = Number(DAY_OF_MONTH.exec(dateText)?.[1]);
  const rest = normalizeWhitespace(day ? dateText.replace(DAY_OF_MONTH, '') : dateText);

  const matches = findDateMatches(rest, { listType, locale, now, isRepeating: Boolean(repeat) });
  const dayMatch = day ? undefined : matches.filter((match) => match.hasDay).pop();
  const hasOwnTime = dayMatch && readTime(dayMatch);
  const timeMatch = hasOwnTime ? dayMatch : matches.filter((match) => !match.hasDay).pop();
  const usedMatches = matches.filter((match) => match === dayMatch || match === timeMatch);
  const name = removeMatches(rest, usedMatches);
  if (!(repeat || day || usedMatches.length > 0) || !containsLetterOrEmoji(name)) {
    return null;
  }

  const dueTime = timeMatch && readTime(timeMatch);
  const context = { dueTime, repeat, now };
  let date = getFutureDue(now, 1, context);
  if (dayMatch) {
    date = readDate(dayMatch, context);
  } else if (day) {
    date = findDayOfMonth(day, context);
  }
  const fields = Object.entries({ ...date, dueTime, repeat }).filter(([, value]) => value);
  const isValid = dueDateSchema.safeParse(date.dueDate).success;
  return isValid ? { text: name, due: Object.fromEntries(fields) } : null;
}

/** Returns `{ text, due? }` for `line`, or for each comma part of a line of items that has a date. */
export function splitDatedParts(line, options) {
  const datedLine = splitDuePhrase(line, options);
  if (!getListTraits(options.listType).hasAmounts || !datedLine?.text.includes(', ')) {
    return [datedLine ?? { text: line }];
  }
  return line.split(', ').map((part) => splitDuePhrase(part, options) ?? { text: part });
}
