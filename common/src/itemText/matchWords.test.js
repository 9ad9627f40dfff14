import { createPhraseSet } from './matchWords.js';

test('a slash in a phrase separates the alternatives for one word', () => {
  expect([...createPhraseSet('please, can/could you/we')]).toEqual([
    'please',
    'can you',
    'can we',
    'could you',
    'could we',
  ]);
});
