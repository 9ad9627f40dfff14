import { addEmailBreaks } from './addEmailBreaks.js';

test('a long address can break before each punctuation mark', () => {
  expect(addEmailBreaks('wilhelmina.whitmore@example.com').split('\u200b')).toEqual([
    'wilhelmina',
    '.whitmore',
    '@example',
    '.com',
  ]);
});

test('a short address is unchanged', () => {
  expect(addEmailBreaks('sam@example.com')).toBe('sam@example.com');
});
