import { createWordSet } from './createWordSet.js';
import { CARDINAL_VALUES } from './numberWords.js';

const HOURS_ON_CLOCK = 12;
const DAYS = createWordSet(`monday tuesday wednesday thursday friday saturday sunday tomorrow`);
const PERIODS = createWordSet(`morning afternoon evening night week weekend month`);
const DURATION_UNITS = createWordSet(`minutes hour hours day days week weeks`);
const SHOPPING_TRIPS = ['shop', 'trip', 'run', 'shopping trip', 'grocery run', 'grocery trip'];

/** Returns every phrase that has one element of each list, in order. */
function combineWords(firstWords, secondWords) {
  return [...firstWords].flatMap((first) => [...secondWords].map((second) => `${first} ${second}`));
}

const hours = [...CARDINAL_VALUES]
  .filter(([, value]) => value >= 1 && value <= HOURS_ON_CLOCK)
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
  ...combineWords(['this', 'next'], [...DAYS, ...PERIODS]),
  ...combineWords(DAYS, PERIODS),
];

/** When a request is due: "on friday", "tomorrow morning", "at 6 pm". */
export const TIME_PHRASES = new Set([
  ...dates,
  ...combineWords(['on', 'by', 'for', 'before'], [...DAYS, ...dates]),
  ...combineWords(['in the', 'for the', 'by the', 'at the', 'before the'], PERIODS),
  ...combineWords(['on the next', 'on my next', 'on your next'], SHOPPING_TRIPS),
  ...combineWords(['in'], combineWords(['a', 'an', ...hours], DURATION_UNITS)),
  ...combineWords(['at', 'by', 'before'], clockTimes),
]);
