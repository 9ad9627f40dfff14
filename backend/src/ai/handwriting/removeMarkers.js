import { BULLET } from './alphabet.js';

const LEADING_MARKS = new RegExp(`^[${BULLET}.,:/)&+='!?#@ -]+`);
const CHECKBOX = /^\( ?[x/]? ?\) ?/i;
const UNCLOSED_BRACKET = /^\((?!.*\))/;
// A checkbox or a round bullet is often recognized as one of these characters.
const MARKER_HOMOGLYPH = /^[o0dqv] (?=\S)/i;

const LEADING_NUMBER = /^\(?(\d{1,2})(?!\d)([.):])? ?/;
const PUNCTUATED_NUMBER = /^\d{1,2}[.)](?!\d)/;
const MAX_SEQUENCE_STEP = 2;
const MIN_PUNCTUATED_SEQUENCE_LENGTH = 3;
const MIN_UNPUNCTUATED_SEQUENCE_LENGTH = 4;
const MIN_UNPUNCTUATED_SEQUENCE_RATIO = 0.75;

function removeBullet(text) {
  return text
    .replace(LEADING_MARKS, '')
    .replace(CHECKBOX, '')
    .replace(UNCLOSED_BRACKET, '')
    .replace(MARKER_HOMOGLYPH, '')
    .replaceAll(BULLET, ' ');
}

/** Returns the `matches` whose numbers ascend from 1 in steps of at most MAX_SEQUENCE_STEP. */
function findSequence(matches) {
  const sequence = [];
  for (const match of matches) {
    const step = match.number - (sequence.at(-1)?.number ?? 0);
    if (step > 0 && step <= MAX_SEQUENCE_STEP) {
      sequence.push(match);
    }
  }
  return sequence;
}

/** A row number's period is often missed, so the sequence distinguishes it from a quantity. */
function findNumberedIndexes(texts) {
  const matches = texts.flatMap((text, index) => {
    const [, digits, punctuation] = LEADING_NUMBER.exec(text) ?? [];
    return digits ? [{ index, number: Number(digits), punctuation }] : [];
  });
  const sequence = findSequence(matches);
  const isPunctuated =
    sequence.filter(({ punctuation }) => punctuation).length > sequence.length / 2;
  const minLength = isPunctuated
    ? MIN_PUNCTUATED_SEQUENCE_LENGTH
    : Math.max(MIN_UNPUNCTUATED_SEQUENCE_LENGTH, matches.length * MIN_UNPUNCTUATED_SEQUENCE_RATIO);
  return sequence.length >= minLength ? sequence.map(({ index }) => index) : [];
}

/** Returns the `texts` of a page's rows without bullets, checkboxes and row numbers. */
export function removeMarkers(texts) {
  const unmarkedTexts = texts.map(removeBullet);
  const numberedIndexes = findNumberedIndexes(unmarkedTexts);
  return unmarkedTexts.map((text, index) => {
    const numberPattern = numberedIndexes.includes(index) ? LEADING_NUMBER : PUNCTUATED_NUMBER;
    return removeBullet(text.replace(numberPattern, ''));
  });
}
