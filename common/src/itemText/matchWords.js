const MAX_PHRASE_WORD_COUNT = 6;
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}]{1,8}|[^\p{L}\p{N}\p{M}]{1,8}$/gu;
const PLAIN_WORD = /^[a-z\d]*$/i;

export function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

/** Returns one phrase for each choice among the alternatives: "can/could you" gives two. */
function expandPhrase(phrase) {
  const alternatives = /\S+\/\S+/.exec(phrase)?.[0];
  if (!alternatives) {
    return [phrase];
  }
  return alternatives
    .split('/')
    .flatMap((word) => expandPhrase(phrase.replace(alternatives, word)));
}

/** Returns the set of the comma-separated phrases in `text`. */
export function createPhraseSet(text) {
  return new Set(text.trim().split(/,\s+/).flatMap(expandPhrase));
}

/** Returns a pattern with `flags` that matches any value of `patterns`, whose keys describe them. */
export function joinPatterns(flags, patterns) {
  const sources = Object.values(patterns).map(({ source }) => source);
  return new RegExp(sources.join('|'), flags);
}

/** Returns `word` as the word sets spell it: lower case, no apostrophes or outer punctuation. */
export function normalizeWord(word) {
  const lowerWord = word === '&' ? 'and' : word.toLowerCase();
  const isPlain = PLAIN_WORD.test(lowerWord);
  return isPlain ? lowerWord : lowerWord.replace(/['’]/g, '').replace(EDGE_PUNCTUATION, '');
}

/** Returns the normalized words of single-spaced `text`, without punctuation and emoji. */
export function splitNormalizedWords(text) {
  return text.split(' ').map(normalizeWord).filter(Boolean);
}

/** Returns the length of the longest of `phrases` that starts at `normalizedWords[index]`, or 0. */
export function matchPhrase(normalizedWords, phrases, index = 0) {
  const words = normalizedWords.slice(index, index + MAX_PHRASE_WORD_COUNT);
  while (words.length > 0 && !phrases.has(words.join(' '))) {
    words.pop();
  }
  return words.length;
}

/** Returns `{ value, endIndex }` for the longest key of the Map `values` at `index`, or null. */
export function readPhrase(normalizedWords, values, index) {
  const endIndex = index + matchPhrase(normalizedWords, values, index);
  const value = values.get(normalizedWords.slice(index, endIndex).join(' '));
  return endIndex > index ? { value, endIndex } : null;
}

/** Returns whether `text` can be a name: it has a letter, in any script, or an emoji. */
export function containsLetterOrEmoji(text) {
  return /[\p{L}\p{So}]/u.test(text);
}

export function trimPunctuation(text) {
  return text.replace(/^[ ,;:*=–—-]{1,8}|[ ,;:.…!?。*=–—-]{1,8}$/g, '');
}

export function joinNotes(notes) {
  return notes.filter(Boolean).map(trimPunctuation).filter(Boolean).join(', ');
}
