import { distance } from 'fastest-levenshtein';

const VOWELS = /[aeiouy]/g;
const MIN_ABBREVIATION_LENGTH = 3;
const LETTERS_PER_MISREADING = 5;
const MIN_COMPOUND_PART_LENGTH = 4;
const MIN_CONSONANT_RATIO = 0.6;
const MIN_COMPOUND_PREFIX_LENGTH = 3;

// The score of each kind of evidence, where an identical stem has 1.
const CONSONANT_PAIR_SCORE = 0.5;
const TRUNCATION_SCORE = { base: 0.55, perLetter: 0.05, max: 0.9 };
const CONTRACTION_SCORE = { base: 0.45, allConsonants: 0.45, misread: 0.7 };
const MISREADING_SCORE = { base: 0.95, perEdit: -0.1 };
const COMPOUND_SCORE = { longSuffix: 0.85, shortSuffix: 0.65, substring: 0.6 };

/** Returns the first letter of `word` and its consonants, with doubled ones once. */
function getConsonants(word) {
  const letters = word.replace(/(.)\1/g, '$1').replace(/(.)ck/g, '$1k');
  return letters[0] + letters.slice(1).replace(VOWELS, '');
}

function isSubsequence(letters, word) {
  let end = 0;
  for (const letter of letters) {
    end = word.indexOf(letter, end) + 1;
    if (end === 0) {
      return false;
    }
  }
  return true;
}

/** "MOZZ" is a truncation, and "CHKN" is a contraction: it omits letters, mostly vowels. */
function scoreAbbreviation(printed, expected) {
  if (printed.word[0] !== expected.word[0]) {
    return 0;
  }
  // Two letters are too few for a match of their own, but they support that of another word.
  if (printed.word.length < MIN_ABBREVIATION_LENGTH) {
    return printed.word === getConsonants(expected.word) ? CONSONANT_PAIR_SCORE : 0;
  }
  if (expected.letters.startsWith(printed.letters)) {
    const { base, perLetter, max } = TRUNCATION_SCORE;
    return Math.min(base + printed.word.length * perLetter, max);
  }
  const expectedConsonants = getConsonants(expected.stem);
  if (!isSubsequence(printed.word, `${expected.word}s`)) {
    const isMisreadAbbreviation =
      printed.word.length > LETTERS_PER_MISREADING &&
      distance(printed.word, expectedConsonants) <= 1;
    return isMisreadAbbreviation ? CONTRACTION_SCORE.misread : 0;
  }
  const consonantRatio = getConsonants(printed.word).length / expectedConsonants.length;
  if (consonantRatio < MIN_CONSONANT_RATIO) {
    return 0;
  }
  return CONTRACTION_SCORE.base + CONTRACTION_SCORE.allConsonants * Math.min(consonantRatio, 1);
}

function scoreMisreading({ stemLetters: printed }, { stemLetters: expected }) {
  const maxEditCount = Math.floor(
    Math.max(printed.length, expected.length) / LETTERS_PER_MISREADING,
  );
  if (Math.abs(printed.length - expected.length) > maxEditCount) {
    return 0;
  }
  const editCount = distance(printed, expected);
  const { base, perEdit } = MISREADING_SCORE;
  return editCount <= maxEditCount ? base + perEdit * editCount : 0;
}

/** A compound, or two words without their space, ends in the word that names the product. */
function scoreCompound(printed, expected) {
  const isLong = expected.word.length >= MIN_COMPOUND_PART_LENGTH;
  const prefixLength = printed.word.length - expected.word.length;
  const hasPrefix = prefixLength >= MIN_COMPOUND_PREFIX_LENGTH;
  if (hasPrefix && printed.stemLetters.endsWith(expected.stemLetters)) {
    return isLong ? COMPOUND_SCORE.longSuffix : COMPOUND_SCORE.shortSuffix;
  }
  return isLong && printed.letters.includes(expected.letters) ? COMPOUND_SCORE.substring : 0;
}

/**
 * Returns the confidence, from 0 to 1, that the `printed` word is the `expected` one. A printed
 * word that `isKnown` to the catalog matches only itself: "ham" is not short for "hamburger".
 */
export function scoreWord(printed, expected) {
  if (printed.stem === expected.stem) {
    return 1;
  }
  if (printed.isKnown) {
    return 0;
  }
  return Math.max(
    scoreAbbreviation(printed, expected),
    scoreMisreading(printed, expected),
    scoreCompound(printed, expected),
  );
}
