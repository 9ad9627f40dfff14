// chrono finds anything that can be a date. These rules keep what a task's author meant as one.

import { casual, GB } from 'chrono-node/en';
import { startOfDay } from 'date-fns/startOfDay';

import { splitWords } from '../catalog/foldName.js';
import { isTaskPhrase } from '../catalog/matchCategory.js';
import { getListTraits } from '../listTraits.js';
import { memoizeByLocale } from '../money/memoizeByLocale.js';
import { WEEKDAY } from './splitRepeat.js';

const MONTH = String.raw`\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b`;
const ORDINAL_WORD = '(?:twenty|thirty|first|second|third|[a-z]+th)';
const DAY_BEFORE = String.raw`(?:\d(?:st|nd|rd|th)?|${ORDINAL_WORD} of)(?: of)? `;
const DAY_AFTER = String.raw`\.? (?:\d\d?(?:st|nd|rd|th)?\b(?!:| ?[ap]m\b)|${ORDINAL_WORD}\b(?<!with|both))`;

/** Names, nouns, prices and counts, unless the words around them make them a date. */
const NAME_PATTERNS = [
  new RegExp(`(?<!${DAY_BEFORE})${MONTH}(?!${DAY_AFTER})`, 'gi'),
  /(?<!\b(?:on|by|due|this|next) )\b[Ss]un\b/g,
  new RegExp(
    String.raw`(?<=[a-z'\u2019] )(?<!(?:\b(?:this|the|at|today|tomorrow|tmrw?|${WEEKDAY})|${MONTH}|\d[a-z]{2}|\b[ap]m) )(?:morning|afternoon|evening|night)\b`,
    'gi',
  ),
  /\b(?:SAT|SUN)\b/g,
  /[$€£]\d[\d.,]*/g,
  new RegExp(
    String.raw`(?<!\bat |[\d.:/-])\d[\d.,]*(?= (?:on |by )?(?:to(?:day|night|morrow)|${WEEKDAY})\b)`,
    'gi',
  ),
  /(?<=\b(?:the|black|good|cyber) )(?:sat|monday|friday)\b/gi,
];
const PREPOSITION = /(?:^| )(?:due(?: on| by)?|on|by|before|for|at|@|starting(?: on| from)?) $/i;
const REPEAT_START = / from $/i;
const OWN_PREPOSITION = /^(?:on|at|in|by|this|next) /i;
/** "Notes from Monday" says what the task is about. */
const TOPIC_PREPOSITION =
  /\b(?:from|about|of|since|until|after|every(?: \w+(?:st|nd|rd|th))?|each) $/i;
const UNAMBIGUOUS_WORD = /\b(?:today|tonight|tomorrow|tmrw?)\b|\d ?[ap]\.?m\b/i;
const NOT_A_DEADLINE =
  /^(?:for|within|about|around|last|past|now|[+-])|^(?:an? \w+|24\/7)$|\b(?:ago|earlier)$/i;
const FRACTION = /^[1-7]\/[2348]$/;
const CLOCK_TIME = /[ap]\.?m\b|\d\d:\d\d|\d:\d[05]|noon|midday|midnight|o.?clock/i;
const DAY_PART = /^this (?:morning|afternoon|evening|night)$/i;

const getParser = memoizeByLocale(({ locale }) => {
  // In UTC, because after a change of time zone Hermes's `Date` and Intl use different offsets.
  const digits = new Date('2000-11-22T00:00Z').toLocaleDateString(locale, { timeZone: 'UTC' });
  return digits.indexOf('22') < digits.indexOf('11') ? GB : casual;
});

/** Keeps every index, so that a match can be cut from the original text. */
function maskNames(text) {
  return NAME_PATTERNS.reduce(
    (masked, pattern) => masked.replace(pattern, (word) => 'x'.repeat(word.length)),
    text,
  );
}

function describeResult(result, text, isRepeating) {
  const { start, index } = result;
  const endIndex = index + result.text.length;
  const before = text.slice(0, index);
  const prepositionMatch = PREPOSITION.exec(before) ?? (isRepeating && REPEAT_START.exec(before));
  const preposition = prepositionMatch ? prepositionMatch[0] : '';
  const isRelative = result.tags().has('result/relativeDate');
  const isNamedPeriod = isRelative && /^(?:next|in) /i.test(result.text);
  return {
    text: result.text,
    start,
    startIndex: index - preposition.length,
    endIndex,
    before,
    after: text.slice(endIndex),
    hasPreposition: preposition !== '' || OWN_PREPOSITION.test(result.text),
    hasDay: start.isCertain('day') || start.isCertain('weekday') || isNamedPeriod,
    // A task stores neither the end of a range nor a time zone, so their text stays in its name.
    isKeptInName: Boolean(result.end) || (!isRelative && start.isCertain('timezoneOffset')),
  };
}

function isTimeOfDay({ text, start, hasPreposition }, isAtEnd) {
  if (!start.isCertain('hour')) {
    return DAY_PART.test(text);
  }
  // "at 5" is a time, but "at 4.50" is a price and "John 3:16" a reference.
  return CLOCK_TIME.test(text) || (hasPreposition && isAtEnd && !text.includes('.'));
}

function isDeadline(match, { hasAmounts }) {
  const { text, before, after, startIndex, hasPreposition, hasDay } = match;
  const isAtEnd = /^(?: ?[,;:.!?)]|\s*$)/.test(after);
  const isPossessive = /^['’]/.test(after);
  const isDatePosition = isAtEnd && (!hasAmounts || /\b(?:on|by|due) $/i.test(before));
  const isFraction = FRACTION.test(text) && !isDatePosition;
  const isTopic = TOPIC_PREPOSITION.test(before.slice(0, startIndex));
  if (isPossessive || isFraction || isTopic || NOT_A_DEADLINE.test(text)) {
    return false;
  }
  // "Friday call the bank" has a date, and "Sunday roast" has none.
  const isBeforeTask = before === '' && isTaskPhrase(splitWords(after));
  const isDescribingNoun = !isAtEnd && !isBeforeTask && (!hasPreposition || / for $/i.test(before));
  return (
    (hasDay || isTimeOfDay(match, isAtEnd)) && (!isDescribingNoun || UNAMBIGUOUS_WORD.test(text))
  );
}

/** Returns the phrases of `text` that say when it is due. `start` holds chrono's components. */
export function findDateMatches(text, { listType, locale, now, isRepeating }) {
  const maskedText = maskNames(text);
  const parse = (reference) =>
    getParser({ locale }).parse(maskedText, reference, { forwardDate: true });
  // From the start of the day, "Tuesday" is today all through a Tuesday. "In 2 hours" needs the time.
  const results = parse(startOfDay(now));
  const needsTime = results.some((result) => result.tags().has('result/relativeDateAndTime'));
  return (needsTime ? parse(new Date(now)) : results)
    .map((result) => describeResult(result, text, isRepeating))
    .filter((match) => isDeadline(match, getListTraits(listType)));
}
