import { mergeHypotheses } from './mergeHypotheses.js';

/** Returns the words of `text`, spread evenly over one second. */
function createWords(text, confidence) {
  const texts = text.split(' ');
  return texts.map((word, index) => ({
    text: word,
    start: index / texts.length,
    end: (index + 1) / texts.length,
    confidence,
  }));
}

test.each([
  ['celery', 'salary', 'celery'],
  ['salmon', 'sam and', 'salmon'],
  ['four apples', 'for apples', 'four apples'],
  ['p m', 'pm', 'p m'],
  ['american out', 'americano', 'americano'],
])('"%s" from the grammar and "%s" merge to "%s"', (grammarText, generalText, expectedText) => {
  const words = mergeHypotheses(createWords(grammarText, 1), createWords(generalText, 1));

  expect(words.map(({ text }) => text).join(' ')).toBe(expectedText);
});

test('a product that the grammar only guessed loses to a confident other word', () => {
  const words = mergeHypotheses(createWords('lager', 0.4), createWords('later', 1));

  expect(words).toMatchObject([{ text: 'later' }]);
});

test('a word that both searches found has the higher confidence', () => {
  const words = mergeHypotheses(createWords('milk', 0.5), createWords('milk', 0.9));

  expect(words).toMatchObject([{ text: 'milk', confidence: 0.9 }]);
});

test('a disputed word that is not a product has a low confidence', () => {
  const [word] = mergeHypotheses(createWords('with', 1), createWords('width', 1));

  expect(word.confidence).toBeLessThan(0.6);
});
