const MAX_PHRASE_WORD_COUNT = 6;
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}]{1,8}|[^\p{L}\p{N}\p{M}]{1,8}$/gu;
const PLAIN_WORD = /^[a-z\d]*$/i;

/** Returns the words of single-spaced `text`. */
export function splitWords(text) {
  return text.split(' ').filter((word) => word !== '');
}

/**
 * Returns `word` in the form of the word lists: lower case, no apostrophes or outer punctuation.
 */
export function normalizeWord(word) {
  if (PLAIN_WORD.test(word)) {
    return word.toLowerCase();
  }
  if (word === '&') {
    return 'and';
  }
  return word.toLowerCase().replace(/['’]/g, '').replace(EDGE_PUNCTUATION, '');
}

export function normalizeFirstWord(text) {
  const spaceIndex = text.indexOf(' ');
  return normalizeWord(spaceIndex < 0 ? text : text.slice(0, spaceIndex));
}

/** Returns the normalized words of `text`, without those that are only punctuation or emoji. */
export function splitNormalizedWords(text) {
  return splitWords(text)
    .map(normalizeWord)
    .filter((word) => word !== '');
}

/** Returns the length of the longest of `phrases` that starts at `normalizedWords[index]`, or 0. */
export function matchPhrase(normalizedWords, phrases, index = 0) {
  let matchLength = 0;
  let phrase = '';
  const endIndex = Math.min(normalizedWords.length, index + MAX_PHRASE_WORD_COUNT);
  for (let wordIndex = index; wordIndex < endIndex; wordIndex += 1) {
    phrase =
      wordIndex === index ? normalizedWords[wordIndex] : `${phrase} ${normalizedWords[wordIndex]}`;
    if (phrases.has(phrase)) {
      matchLength = wordIndex - index + 1;
    }
  }
  return matchLength;
}

/** Returns the length of the longest of `phrases` that ends before `endIndex`, or 0. */
export function matchPhraseBefore(normalizedWords, phrases, endIndex) {
  for (let length = Math.min(endIndex, MAX_PHRASE_WORD_COUNT); length > 0; length -= 1) {
    if (phrases.has(normalizedWords.slice(endIndex - length, endIndex).join(' '))) {
      return length;
    }
  }
  return 0;
}

/** Returns whether `text` can be a name: it has a letter, in any script, or an emoji. */
export function containsLetterOrEmoji(text) {
  return /[\p{L}\p{Extended_Pictographic}]/u.test(text);
}
