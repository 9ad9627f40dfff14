import { stemWord } from '../plurals.js';

/** A shorter word, such as "a" or "of", does not decide which product a name is. */
const MIN_WORD_LENGTH = 3;

function listStems(text) {
  const words = text.toLowerCase().split(/[\s-]+/);
  return words.filter((word) => word.length >= MIN_WORD_LENGTH).map(stemWord);
}

/**
 * Returns the `entries` of a transcript, each with the lowest `confidence` of its own and of the
 * transcript's `words` that are in its name. `words` is an array of `{ text, confidence }`.
 */
export function applyWordConfidences(entries, words) {
  const confidenceByStem = new Map();
  for (const { text, confidence } of words) {
    for (const stem of listStems(text)) {
      confidenceByStem.set(stem, Math.min(confidence, confidenceByStem.get(stem) ?? 1));
    }
  }
  return entries.map((entry) => {
    const confidences = listStems(entry.name).map((stem) => confidenceByStem.get(stem) ?? 1);
    return { ...entry, confidence: Math.min(entry.confidence ?? 1, ...confidences) };
  });
}
