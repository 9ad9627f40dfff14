const MAX_PHRASE_WORD_COUNT = 6;
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}]{1,8}|[^\p{L}\p{N}\p{M}]{1,8}$/gu;
const PLAIN_WORD = /^[a-z\d]*$/i;

/** Returns the words of single-spaced `text`. */
export function splitWords(text) {
  return text.split(' ').filter((word) => word !== '');
}

/** Returns `word` as the word lists spell it: lower case, no apostrophes, no outer punctuation. */
export function foldWord(word) {
  if (PLAIN_WORD.test(word)) {
    return word.toLowerCase();
  }
  if (word === '&') {
    return 'and';
  }
  return word.toLowerCase().replace(/['’]/g, '').replace(EDGE_PUNCTUATION, '');
}

export function getFirstKey(text) {
  const spaceIndex = text.indexOf(' ');
  return foldWord(spaceIndex < 0 ? text : text.slice(0, spaceIndex));
}

/** Returns the folded words of `text`, without those that are only punctuation or emoji. */
export function splitKeys(text) {
  return splitWords(text)
    .map(foldWord)
    .filter((key) => key !== '');
}

/** Returns the length of the longest of `phrases` that starts at `keys[index]`, or 0. */
export function matchPhrase(keys, phrases, index = 0) {
  let matchLength = 0;
  let phrase = '';
  const endIndex = Math.min(keys.length, index + MAX_PHRASE_WORD_COUNT);
  for (let keyIndex = index; keyIndex < endIndex; keyIndex += 1) {
    phrase = keyIndex === index ? keys[keyIndex] : `${phrase} ${keys[keyIndex]}`;
    if (phrases.has(phrase)) {
      matchLength = keyIndex - index + 1;
    }
  }
  return matchLength;
}

/** Returns the length of the longest of `phrases` that ends before `keys[endIndex]`, or 0. */
export function matchPhraseBefore(keys, phrases, endIndex) {
  for (let length = Math.min(endIndex, MAX_PHRASE_WORD_COUNT); length > 0; length -= 1) {
    if (phrases.has(keys.slice(endIndex - length, endIndex).join(' '))) {
      return length;
    }
  }
  return 0;
}

/** Returns whether `text` has a letter, in any script, or an emoji. */
export function hasName(text) {
  return /[\p{L}\p{Extended_Pictographic}]/u.test(text);
}
