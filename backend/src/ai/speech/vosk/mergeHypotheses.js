import { findCatalogEntry, SPOKEN_NUMBERS } from '@tallybag/common';
import { calculateMean } from '../../statistics.js';

/** Added to the mean confidence of words that include a product or a number. */
const LIST_WORD_BONUS = 0.25;
/** The share of its confidence that a word keeps when the other search found other words. */
const DISPUTED_LIST_WORD_FACTOR = 0.85;
const DISPUTED_WORD_FACTOR = 0.55;

function joinWords(words) {
  return words.map(({ text }) => text).join(' ');
}

/** The general search outputs "salary" for celery, and "for apples" for four apples. */
function isListWord({ text }) {
  return Boolean(findCatalogEntry(text)) || SPOKEN_NUMBERS.includes(text);
}

/** The general search can output "pm" for the letters "p m". */
function isSpelling(letters, words) {
  return joinWords(letters) === [...joinWords(words)].join(' ');
}

/** The searches' word boundaries differ by a frame or two, so half of the shorter word must overlap. */
function isOverlapping(first, second) {
  const overlapSeconds = Math.min(first.end, second.end) - Math.max(first.start, second.start);
  return overlapSeconds >= Math.min(first.end - first.start, second.end - second.start) / 2;
}

/** Returns the time spans that no word crosses, each with both searches' words. */
function groupByTime(grammarWords, generalWords) {
  const spans = [];
  const words = [...grammarWords, ...generalWords].sort(
    (first, second) => first.start - second.start,
  );
  for (const word of words) {
    if (spans.at(-1)?.some((other) => isOverlapping(word, other))) {
      spans.at(-1).push(word);
    } else {
      spans.push([word]);
    }
  }
  return spans.map((span) => ({
    grammar: span.filter((word) => grammarWords.includes(word)),
    general: span.filter((word) => generalWords.includes(word)),
  }));
}

function scoreWords(words) {
  if (words.length === 0) {
    return 0;
  }
  const bonus = words.some(isListWord) ? LIST_WORD_BONUS : 0;
  return calculateMean(words.map(({ confidence }) => confidence)) + bonus;
}

function mergeSpan({ grammar, general }) {
  if (joinWords(grammar) === joinWords(general)) {
    return grammar.map((word, index) => ({
      ...word,
      confidence: Math.max(word.confidence, general[index].confidence),
    }));
  }
  if (isSpelling(grammar, general)) {
    return grammar;
  }
  const isGrammarBetter = grammar.some(isListWord) && scoreWords(grammar) >= scoreWords(general);
  const words = isGrammarBetter ? grammar : general;
  return words.map((word) => {
    const factor = isListWord(word) ? DISPUTED_LIST_WORD_FACTOR : DISPUTED_WORD_FACTOR;
    return { ...word, confidence: word.confidence * factor };
  });
}

/**
 * Merges two lists of `{ text, start, end, confidence }` for the same audio. The search with the
 * list grammar is better at product names and numbers, and the general one at all other wording.
 */
export function mergeHypotheses(grammarWords, generalWords) {
  return groupByTime(grammarWords, generalWords).flatMap(mergeSpan);
}
