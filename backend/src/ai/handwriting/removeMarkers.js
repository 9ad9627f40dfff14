import { BULLET } from './alphabet.js';

const LEADING_MARKS = new RegExp(`^(?:[${BULLET}.,:/)&+='!?#@ -]|\\( ?[x/]? ?\\))+`);
// A checkbox or a round bullet is often read as one of these characters.
const MARKER_LOOKALIKE = /^[o0dqv] (?=\S)/i;
const LEADING_NUMBER = /^\(?(\d{1,2})(?:[.):] ?|(?!\d) ?)/;
const MIN_CONSECUTIVE_PAIR_COUNT = 2;

function removeBullet(text) {
  return text.replace(LEADING_MARKS, '').replace(MARKER_LOOKALIKE, '').replaceAll(BULLET, ' ');
}

/** The period after a row's number is easily lost, so only the sequence tells it from a quantity. */
function isNumbered(texts) {
  const numbers = texts.map((text) => Number(LEADING_NUMBER.exec(text)?.[1]));
  const pairCount = numbers.filter((number, index) => number === numbers[index - 1] + 1).length;
  const numberCount = numbers.filter((number) => !Number.isNaN(number)).length;
  return pairCount >= MIN_CONSECUTIVE_PAIR_COUNT && pairCount >= numberCount / 2;
}

/** Returns the `texts` of a page's rows without bullets, checkboxes and row numbers. */
export function removeMarkers(texts) {
  const unmarkedTexts = texts.map(removeBullet);
  if (!isNumbered(unmarkedTexts)) {
    return unmarkedTexts;
  }
  return unmarkedTexts.map((text) => removeBullet(text.replace(LEADING_NUMBER, '')));
}
