const SMALL_NUMBER_WORDS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Every number below 100 that is written as one word, including "twenty-five". */
export const CARDINAL_VALUES = new Map([
  ...SMALL_NUMBER_WORDS.map((word, value) => [word, value]),
  ...TENS_WORDS.flatMap((tensWord, index) => {
    const tensValue = (index + 2) * 10;
    const compounds = SMALL_NUMBER_WORDS.slice(1, 10).map((onesWord, onesIndex) => [
      `${tensWord}-${onesWord}`,
      tensValue + onesIndex + 1,
    ]);
    return [[tensWord, tensValue], ...compounds];
  }),
]);

export const SCALE_VALUES = new Map([
  ['hundred', 100],
  ['thousand', 1000],
]);

/** Phrases that are a whole amount by themselves. */
export const PHRASE_VALUES = new Map([
  ['half', 0.5],
  ['a half', 0.5],
  ['one half', 0.5],
  ['one-half', 0.5],
  ['a third', 0.333],
  ['one third', 0.333],
  ['two thirds', 0.667],
  ['quarter of', 0.25],
  ['a quarter', 0.25],
  ['one quarter', 0.25],
  ['three quarters', 0.75],
  ['couple', 2],
  ['a couple', 2],
]);
