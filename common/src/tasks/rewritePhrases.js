// Rewrites the phrases that chrono misses or misreads into ones that it knows.

import { WEEKDAY } from './splitRepeat.js';

const HOUR_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const HOUR_WORD = HOUR_WORDS.join('|');
const MINUTES_BY_WORD = { fifteen: ':15', thirty: ':30', 'forty five': ':45' };
const MINUTES_BY_FRACTION = {
  half: ':30',
  'half past': ':30',
  'quarter past': ':15',
  'quarter to': ':45',
};
const TIME_END = String.raw`(?=[.!]?$| (?:on|today|tomorrow|tonight|every|${WEEKDAY})\b)`;

const SPOKEN_TIME = new RegExp(
  String.raw`\bat (${HOUR_WORD})(?: (fifteen|thirty|forty five))?(?: ([ap]) ?m\b| o.?clock|${TIME_END})`,
  'i',
);
const FRACTIONAL_TIME = new RegExp(
  String.raw`\b(?:at |(?!half (?!past)))(?:a )?(${Object.keys(MINUTES_BY_FRACTION).join('|')}) (${HOUR_WORD}|1[0-2]|[1-9])${TIME_END}`,
  'i',
);
const AT_SIGN_TIME = new RegExp(String.raw` @ ?(\d\d?)${TIME_END}`, 'i');
const HOUR_AFTER_DAY = new RegExp(
  String.raw`(?<=\b(?:today|tonight|tomorrow|(?!sun )${WEEKDAY})) (1[0-2]|[1-9])(?=[.!]?$|, )`,
  'i',
);
const WEEK_OFFSET = new RegExp(
  String.raw`(?<!(?:twice|times|for) )\b(a|one|two|three|\d) (weeks?) (?:on )?(?=(?:today|tomorrow|${WEEKDAY})\b)`,
  'i',
);

function parseHour(text) {
  return Number(text) || HOUR_WORDS.indexOf(text.toLowerCase()) + 1;
}

function formatSpokenTime(phrase, hourText, minuteWord, meridiem) {
  const minutes = MINUTES_BY_WORD[minuteWord?.toLowerCase()] ?? '';
  return `at ${parseHour(hourText)}${minutes}${meridiem ? `${meridiem}m` : ''}`;
}

function formatFractionalTime(phrase, fractionText, hourText) {
  const fraction = fractionText.toLowerCase();
  const hour = parseHour(hourText);
  const startHour = fraction === 'quarter to' ? hour - 1 || HOUR_WORDS.length : hour;
  return `at ${startHour}${MINUTES_BY_FRACTION[fraction]}`;
}

/** "at seven thirty" and "half past 7" become "at 7:30", and "@ 7" and "Friday 7" gain "at". */
export function rewriteTime(text) {
  return text
    .replace(SPOKEN_TIME, formatSpokenTime)
    .replace(FRACTIONAL_TIME, formatFractionalTime)
    .replace(AT_SIGN_TIME, ' at $1')
    .replace(HOUR_AFTER_DAY, ' at $1');
}

/** "a week on Friday" becomes "a week from Friday". */
export function rewriteWeekOffset(text) {
  return text.replace(WEEK_OFFSET, '$1 $2 from ');
}
