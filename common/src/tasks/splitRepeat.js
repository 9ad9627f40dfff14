import { LIMITS } from '../limits.js';

const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|mon|tues?|wed|thu(?:rs?)?|fri|sat|sun)`;

const INTERVAL_WORDS = { other: 2, two: 2, three: 3, four: 4, five: 5, six: 6 };
const INTERVAL = String.raw`(?:(\d+|${Object.keys(INTERVAL_WORDS).join('|')}) )?`;
const REPEATS_BY_ADVERB = {
  daily: { unit: 'day', interval: 1 },
  everyday: { unit: 'day', interval: 1 },
  weekly: { unit: 'week', interval: 1 },
  fortnightly: { unit: 'week', interval: 2 },
  monthly: { unit: 'month', interval: 1 },
  quarterly: { unit: 'month', interval: 3 },
  yearly: { unit: 'year', interval: 1 },
  annually: { unit: 'year', interval: 1 },
};
const ADVERB = `(${Object.keys(REPEATS_BY_ADVERB).join('|')})`;

function createRepeat(unit, intervalText = '1') {
  return { unit, interval: INTERVAL_WORDS[intervalText] ?? Number(intervalText) };
}

/** `read` takes the pattern's groups in lower case. Its `dateText` replaces the matched text. */
const REPEAT_FORMS = [
  {
    pattern: String.raw`(?:(?:on |by )?(?:the )?last day of (?:every|each) month|(?:every month|monthly) on the last day)\b`,
    read: () => ({ repeat: createRepeat('month'), dateText: 'on the 31st' }),
  },
  {
    pattern: String.raw`(?:on |by )?(?:the )?(\d\d?(?:st|nd|rd|th)) of (?:every|each) month\b`,
    read: (day) => ({ repeat: createRepeat('month'), dateText: `on the ${day}` }),
  },
  {
    pattern: String.raw`(?:every|each|once (?:an?|per|every)) ${INTERVAL}(day|week|month|year)s?\b(?!['\u2019])`,
    read: (interval, unit) => ({ repeat: createRepeat(unit, interval) }),
  },
  {
    pattern: String.raw`(?:every|each|once a) fortnight\b`,
    read: () => ({ repeat: REPEATS_BY_ADVERB.fortnightly }),
  },
  {
    pattern: String.raw`(?:every|each) (?:(other) )?weekend\b`,
    read: (interval) => ({ repeat: createRepeat('week', interval), dateText: 'on saturday' }),
  },
  {
    pattern: String.raw`(?:every|each) (?:(other) )?(${WEEKDAY})\b`,
    read: (interval, day) => ({ repeat: createRepeat('week', interval), dateText: `on ${day}` }),
  },
  {
    pattern: String.raw`on (${WEEKDAY})s\b`,
    read: (day) => ({ repeat: createRepeat('week'), dateText: `on ${day}` }),
  },
  {
    pattern: String.raw`(${FULL_WEEKDAY})s(?=[.!]?$| at | \d)`,
    read: (day) => ({ repeat: createRepeat('week'), dateText: `on ${day}` }),
  },
  {
    pattern: String.raw`(?:every|each) (morning|afternoon|evening|night)\b`,
    read: (dayPart) => ({ repeat: createRepeat('day'), dateText: `this ${dayPart}` }),
  },
  {
    pattern: String.raw`every (\d\d?(?:st|nd|rd|th))(?: of the month)?(?=$| at | \d)`,
    read: (day) => ({ repeat: createRepeat('month'), dateText: `on the ${day}` }),
  },
  {
    // Before a noun, as in "weekly report", the word is part of the name.
    pattern: String.raw`${ADVERB}(?=[.!]?$| (?:on|at|from|starting|tomorrow|today|${WEEKDAY})\b| \d)`,
    read: (adverb) => ({ repeat: REPEATS_BY_ADVERB[adverb] }),
  },
].map(({ pattern, read }) => ({ pattern: new RegExp(String.raw`\b${pattern}`, 'i'), read }));

/** Returns `{ repeat, text }`, where `text` lacks the repeat but keeps its day, or null. */
export function splitRepeat(text) {
  for (const { pattern, read } of REPEAT_FORMS) {
    const match = pattern.exec(text);
    if (match) {
      const { repeat, dateText = '' } = read(
        ...match.slice(1).map((group) => group?.toLowerCase()),
      );
      const isValid = repeat.interval >= 1 && repeat.interval <= LIMITS.repeatInterval;
      return isValid ? { repeat, text: text.replace(pattern, dateText) } : null;
    }
  }
  return null;
}
