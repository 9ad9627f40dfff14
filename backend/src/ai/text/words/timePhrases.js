import { createWordSet } from './createWordSet.js';
import { CARDINAL_VALUES } from './numberWords.js';

const MAX_CLOCK_HOUR = 12;
const DAY_WORDS = createWordSet(
  `monday tuesday wednesday thursday friday saturday sunday tomorrow`,
);
const PERIOD_WORDS = createWordSet(`morning afternoon evening night week weekend month`);
const DURATION_UNITS = createWordSet(`minutes hour hours day days week weeks`);
const SHOPPING_TRIP_PHRASES = [
  'shop',
  'trip',
  'run',
  'shopping trip',
  'grocery run',
  'grocery trip',
];

/** Returns every phrase that has one element of each list, in order. */
function combineWords(firstWords, secondWords) {
  return [...firstWords].flatMap((first) => [...secondWords].map((second) => `${first} ${second}`));
}

const hours = [...CARDINAL_VALUES]
  .filter(([, value]) => value >= 1 && value <= MAX_CLOCK_HOUR)
  .flatMap(([word, value]) => [word, String(value)]);
const clockTimes = [
  'noon',
  ...hours,
  ...hours.flatMap((hour) => [`${hour}am`, `${hour}pm`]),
  ...combineWords(hours, ['am', 'pm', 'a.m', 'p.m', 'oclock']),
];
const dates = [
  'today',
  'tonight',
  ...combineWords(['this', 'next'], [...DAY_WORDS, ...PERIOD_WORDS]),
  ...combineWords(DAY_WORDS, PERIOD_WORDS),
];

/** The time expressions that can end a request: "on friday", "tomorrow morning", "at 6 pm". */
export const TIME_PHRASES = new Set([
  ...dates,
  ...combineWords(['on', 'by', 'for', 'before'], [...DAY_WORDS, ...dates]),
  ...combineWords(['in the', 'for the', 'by the', 'at the', 'before the'], PERIOD_WORDS),
  ...combineWords(['on the next', 'on my next', 'on your next'], SHOPPING_TRIP_PHRASES),
  ...combineWords(['in'], combineWords(['a', 'an', ...hours], DURATION_UNITS)),
  ...combineWords(['at', 'by', 'before'], clockTimes),
]);
