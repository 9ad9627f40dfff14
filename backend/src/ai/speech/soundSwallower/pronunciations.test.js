import { getPronunciations, parseDictionary } from './pronunciations.js';

const DICTIONARY = parseDictionary(`;; A comment
berry B EH R IY
bud B AH D
ear IY R
peach P IY CH
sauce S AO S
soup S UW P
tomato T AH M EY T OW
tomato(2) T AH M AA T OW`);

test.each([
  ['a word with two pronunciations', 'tomato', ['T AH M EY T OW', 'T AH M AA T OW']],
  ['a phrase', 'tomato soup', ['T AH M EY T OW S UW P', 'T AH M AA T OW S UW P']],
  ['a plural after a vowel', 'berries', ['B EH R IY Z']],
  ['a plural after a voiceless consonant', 'soups', ['S UW P S']],
  ['a plural after a sibilant', 'peaches', ['P IY CH IH Z']],
  ['a word with the cot-caught merger', 'sauce', ['S AO S', 'S AA S']],
  ['a compound', 'earbuds', ['IY R B AH D Z']],
  ['a phrase with an unknown word', 'xyzzy soup', []],
])('returns the pronunciations of %s', (_, phrase, expectedPronunciations) => {
  expect(getPronunciations(phrase, DICTIONARY)).toEqual(expectedPronunciations);
});
